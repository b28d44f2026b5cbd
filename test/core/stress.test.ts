import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { carRows } from '../../dev/registry/rows';
import { addDays } from '../../src/domain/calendar';
import { setDateByHand } from '../../src/domain/garage/deadlineEdits';
import { settle, startCore } from '../support/core';
import { draft, NOW, TODAY } from '../support/vehicles';

const PLATES = ['5000001', '5000002', '5000003'];
const HOUR_MS = 3_600_000;

/**
 * Each step acts on the app, and on `saved`: a plain record, by plate, of the dates that the
 * owner has a right to expect. A rejected write skips the change to that record.
 */
const STEPS = {
  async add({ core, saved }, { plate }) {
    const id = randomUUID();
    await core.garage.save(id, draft({ plate }));
    saved[plate] = { id, dates: {} };
  },
  async edit({ core, saved }, { plate, kind, date }) {
    if (!saved[plate]) return;
    await core.garage.edit(saved[plate].id, (vehicle, context) =>
      setDateByHand(vehicle, kind, date, context),
    );
    saved[plate].dates[kind] = date;
  },
  async remove({ core, saved }, { plate }) {
    if (!saved[plate]) return;
    await core.garage.remove(saved[plate].id);
    delete saved[plate];
  },
  async sync({ core, phone, saved }, { date }) {
    phone.ministry.replace(
      PLATES.flatMap((plate) => carRows(Number(plate), { vehicle: { tokef_dt: date } })),
    );
    await core.sync();
    if (phone.ministry.faults.all || phone.storage.failsToWrite) return;
    for (const { dates } of Object.values(saved)) {
      dates.test = dates.test > date ? dates.test : date;
    }
  },
  async outage({ phone }, { isTrouble, fault }) {
    phone.ministry.faults.all = isTrouble ? fault : undefined;
  },
  async fullDisk({ phone }, { isTrouble }) {
    phone.storage.failsToWrite = isTrouble;
  },
  async permission({ core, phone }, { isTrouble }) {
    phone.reminders.status = isTrouble ? 'blocked' : 'granted';
    await core.reminders.refresh();
  },
  async passTime({ phone }, { hours }) {
    jest.setSystemTime(Date.now() + hours * HOUR_MS);
    for (const { id, fireAt } of await phone.reminders.pending()) {
      if (fireAt <= new Date()) phone.reminders.scheduled.delete(id);
    }
  },
  async restart(world) {
    Object.assign(world, await startCore(world.phone));
  },
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'add', 'edit', 'edit'),
  plate: fc.constantFrom(...PLATES),
  kind: fc.constantFrom('compulsory_ins', 'comprehensive_ins', 'service'),
  date: fc.integer({ min: -10, max: 300 }).map((days) => addDays(TODAY, days)),
  hours: fc.integer({ min: 1, max: 1200 }),
  fault: fc.constantFrom('serverError', 'emptied', 'halfFull'),
  isTrouble: fc.constantFrom(false, false, true),
});

function expectNothingLost({ core, phone, saved }) {
  const stored = phone.storedVehicles();
  const datesOf = (deadlines) =>
    Object.fromEntries(deadlines.map(({ kind, dueDate }) => [kind, dueDate]));
  expect(
    Object.fromEntries(
      stored.map(({ plate, id, deadlines }) => [plate, { id, dates: datesOf(deadlines) }]),
    ),
  ).toEqual(saved);
  expect(core.garage.getState().data).toEqual(stored);
}

function expectPhoneInStep({ phone, saved }) {
  const dueDates = Object.values(saved)
    .flatMap(({ dates }) => Object.values(dates))
    .sort();
  const now = new Date().toLocaleString('sv', { timeZone: 'Asia/Jerusalem' });
  const times = dueDates
    .flatMap((date) => [`${addDays(date, -14)} 09:00`, `${date} 09:00`])
    .filter((time) => time > now)
    .sort();

  expect(phone.reminderTimes()).toEqual(phone.reminders.status === 'granted' ? times : []);
  expect(phone.widget.snapshot.items.map(({ dueDate }) => dueDate)).toEqual(dueDates.slice(0, 3));
}

test('whatever happens, nothing saved is lost, and reminders and widget match it', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 40, size: 'max' }), async (steps) => {
      jest.setSystemTime(NOW);
      const world = { ...(await startCore()), saved: {} };
      for (const step of steps) {
        const mayBeRefused =
          world.phone.storage.failsToWrite || (step.name === 'add' && step.plate in world.saved);
        await STEPS[step.name](world, step).catch((error) => {
          if (!mayBeRefused) throw error;
        });
        await settle();
        expectNothingLost(world);
        expectPhoneInStep(world);
      }
    }),
    { numRuns: 150 },
  );
});
