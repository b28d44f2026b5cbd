import { carRows, recallRow } from '../../dev/registry/rows';
import { SAMPLE } from '../../dev/registry/sampleVehicles';
import { settle, startCore, startWith } from '../support/core';
import { aBoat, aListedCar, aVehicle, draft, listing } from '../support/vehicles';

const REGISTRY_DATE = '2027-05-30';
const tablesAsked = (phone) => phone.ministry.requests.map(({ table }) => table).sort();

test('100 cars cost one request for their dates, and two for recalls', async () => {
  const plates = Array.from({ length: 100 }, (_, index) => 5_000_000 + index);
  const { core, phone } = await startWith(
    ...plates.map((plate) => aListedCar('2027-02-01', { plate: String(plate) })),
  );
  phone.ministry.replace(plates.flatMap((plate) => carRows(plate)));

  await core.sync();
  expect(tablesAsked(phone)).toEqual(['openRecalls', 'openRecalls', 'private']);
  expect(new Set(phone.storedVehicles().map(({ testDueDate }) => testDueDate))).toEqual(
    new Set(['2027-03-14']),
  );
});

test("a machine's number goes to the equipment table alone, and a boat's to none", async () => {
  const { core, phone } = await startWith(
    aVehicle({ kind: 'equipment', plate: String(SAMPLE.equipment) }),
    aBoat('2027-06-01'),
  );
  await core.sync();
  expect(tablesAsked(phone)).toEqual(['equipment']);
});

test.each(['serverError', 'htmlWithOk', 'emptied', 'halfFull'])(
  'the fault %s changes and flags nothing',
  async (fault) => {
    const car = aListedCar('2027-02-01');
    const { core, phone } = await startWith(car);
    phone.ministry.faults.all = fault;

    expect(await core.sync()).toBe(false);
    expect(phone.storedVehicles()).toEqual([car]);
    expect(phone.reminderTimes()).toHaveLength(2);
  },
);

test('a car that has left a full table keeps its date, and is flagged', async () => {
  const { core, phone } = await startWith(aListedCar('2027-02-01', { plate: '1111111' }));
  await core.sync();
  expect(phone.storedVehicles()).toMatchObject([
    { testDueDate: '2027-02-01', checkRegistry: true },
  ]);
});

describe('an inactive car that has passed a test', () => {
  const lapsed = { ...listing('2024-01-01'), table: 'inactive', standing: 'inactive' };
  const car = aVehicle({ news: { listing: lapsed } });

  test('gets its new date, even while its old row remains', async () => {
    const { core, phone } = await startWith(car);
    phone.ministry.add([['inactive', { mispar_rechev: SAMPLE.cleanCar, tokef_dt: '2024-01-01' }]]);
    await core.sync();
    expect(phone.storedVehicles()).toMatchObject([
      { testDueDate: REGISTRY_DATE, testTable: 'private', standing: 'active' },
    ]);
  });

  test('is not flagged while its new table is emptied', async () => {
    const { core, phone } = await startWith(car);
    phone.ministry.faults.private = 'emptied';
    await core.sync();
    expect(phone.storedVehicles()).toEqual([car]);
  });
});

test.each([
  ['motorcycle', { make: 'ימאהה', testSource: 'manual', testDueDate: '2027-09-01' }],
  ['inactive', { standing: 'inactive', testSource: 'registry', testDueDate: '2020-02-20' }],
])('the %s sample, saved during an outage, is completed', async (name, expected) => {
  const { core, phone } = await startWith(
    aVehicle({ plate: String(SAMPLE[name]), manualDate: '2027-09-01' }),
  );
  await core.sync();
  expect(phone.storedVehicles()).toMatchObject([expected]);
});

test('a bus saved with no date finds it in the public transport table', async () => {
  const { core, phone } = await startWith(aVehicle({ plate: String(SAMPLE.bus) }));
  await core.sync();
  expect(phone.storedVehicles()).toMatchObject([
    { testSource: 'registry', testTable: 'publicTransport' },
  ]);
});

describe('during a sync', () => {
  const car = aListedCar('2027-02-01');

  async function syncWhile(change) {
    const { core, phone } = await startWith(car);
    phone.ministry.delayMs = 400;
    const sync = core.sync();
    await settle();
    await change(core.garage);
    await jest.advanceTimersByTimeAsync(400);
    await sync;
    return phone.storedVehicles();
  }

  test('a deleted vehicle stays deleted', async () => {
    expect(await syncWhile((garage) => garage.remove(car.id))).toEqual([]);
  });

  test('a renamed vehicle keeps its name, and gets its date', async () => {
    const vehicles = await syncWhile((garage) => garage.save(car.id, draft({ nickname: 'הלבנה' })));
    expect(vehicles).toMatchObject([{ nickname: 'הלבנה', testDueDate: REGISTRY_DATE }]);
  });

  test("a renumbered vehicle does not get the old number's date", async () => {
    const vehicles = await syncWhile((garage) => garage.save(car.id, draft({ plate: '1111111' })));
    expect(vehicles).toMatchObject([{ plate: '1111111', testDueDate: null }]);
  });
});

describe('a new recall', () => {
  async function syncWithRecall(permission = 'granted') {
    const { core, phone } = await startWith(aListedCar(REGISTRY_DATE));
    phone.reminders.status = permission;
    phone.ministry.add([recallRow(SAMPLE.cleanCar, 42)]);
    await core.sync();
    return { core, phone };
  }

  test('is announced once, restarts included', async () => {
    const { phone } = await syncWithRecall();
    await (await startCore(phone)).core.sync();
    expect(phone.reminders.shown).toMatchObject([
      { title: expect.stringMatching(/נמצא ריקול.*COROLLA/) },
    ]);
  });

  test('is neither cleared nor made new again by an emptied table', async () => {
    const { core, phone } = await syncWithRecall();
    phone.ministry.faults.openRecalls = 'emptied';
    await core.sync();
    expect(phone.storedVehicles()[0].recalls).toHaveLength(1);

    phone.ministry.faults = {};
    await core.sync();
    expect(phone.reminders.shown).toHaveLength(1);
  });

  test('goes when the registry drops it', async () => {
    const { core, phone } = await syncWithRecall();
    phone.ministry.replace(carRows(SAMPLE.cleanCar));
    await core.sync();
    expect(phone.storedVehicles()[0].recalls).toEqual([]);
  });

  test('waits for permission', async () => {
    const { core, phone } = await syncWithRecall('blocked');
    expect(phone.reminders.shown).toEqual([]);

    phone.reminders.status = 'granted';
    await core.wake();
    expect(phone.reminders.shown).toHaveLength(1);
  });
});
