import { randomUUID } from 'node:crypto';

import { parseBackup } from '../../src/domain/backup/backupFile';
import { TooLargeError } from '../../src/services/storage/storedFormat';
import { createAppCore } from '../../src/store/appCore';
import { NotLoadedError } from '../../src/store/savedStore';
import backupV1 from '../fixtures/backup-v1.json';
import storageV1 from '../fixtures/storage-v1.json';
import { startCore, startWith } from '../support/core';
import { createFakePhone } from '../support/fakePhone';
import { aBoat, draft } from '../support/vehicles';

const KEY = 'betokef.vehicles';
const addCar = (core, details?) => core.garage.save(randomUUID(), draft(details));

function phoneHolding(text) {
  const phone = createFakePhone();
  phone.storage.values.set(KEY, text);
  return phone;
}

test('a save before the first load keeps what was stored', async () => {
  const phone = createFakePhone([aBoat('2027-06-01')]);
  await addCar(createAppCore(phone));
  expect(phone.storedVehicles()).toHaveLength(2);
});

test('saves made at the same time all hold', async () => {
  const { core, phone } = await startCore();
  await Promise.all(['11111', '22222', '33333'].map((plate) => addCar(core, { plate })));
  expect(phone.storedVehicles()).toHaveLength(3);
});

test.each([
  ['cut off', '{"version":1,"data":[{"id"'],
  ['of the wrong shape', '{"version":1,"data":[{"id":7}]}'],
  ['from a newer version', '{"version":2,"data":[]}'],
])('a stored list that is %s is never written over', async (_, text) => {
  const { core, phone } = await startCore(phoneHolding(text));
  await expect(addCar(core)).rejects.toThrow(NotLoadedError);
  await core.sync();
  expect(phone.storage.values.get(KEY)).toBe(text);
});

test('a list that cannot be read keeps its reminders and its widget', async () => {
  const { phone } = await startWith(aBoat('2027-06-01'));
  phone.storage.failsToRead = true;
  const { core } = await startCore(phone);
  await core.sync();
  expect(phone.reminderTimes()).toHaveLength(2);
  expect(phone.widget.snapshot.items).toHaveLength(1);
});

test('starting over sets a damaged list aside, and allows saving again', async () => {
  const { core, phone } = await startCore(phoneHolding('{broken'));
  await core.garage.startOver();
  await addCar(core);
  expect([...phone.storage.values.values()]).toContain('{broken');
  expect(phone.storedVehicles()).toHaveLength(1);
});

test('a list too large to read back is refused, counted in bytes', async () => {
  const { core } = await startCore();
  await expect(addCar(core, { nickname: 'א'.repeat(1_000_000) })).rejects.toThrow(TooLargeError);
});

test('the install ID is made once', async () => {
  const first = await startCore();
  const second = await startCore(first.phone);
  expect(first.core.settings.getState().data.installId).toHaveLength(36);
  expect(second.core.settings.getState().data).toEqual(first.core.settings.getState().data);
});

// The fixtures are what released versions wrote. They never change: a new format adds its own.
describe('format version 1', () => {
  test.each([
    ['garage', KEY],
    ['settings', 'betokef.settings'],
    ['history', 'betokef.history'],
  ])('of the %s opens whole', async (store, key) => {
    const phone = createFakePhone();
    phone.storage.values.set(key, JSON.stringify(storageV1[key]));
    const { core } = await startCore(phone);
    expect(core[store].getState()).toEqual({ status: 'ready', data: storageV1[key].data });
  });

  test('of a backup opens whole', () => {
    const { vehicles, preferences } = backupV1;
    expect(parseBackup(JSON.stringify(backupV1))).toEqual({
      ok: true,
      backup: { vehicles, preferences },
    });
  });
});
