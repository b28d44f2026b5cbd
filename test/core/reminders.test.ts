import { setDateByHand } from '../../src/domain/garage/deadlineEdits';
import { settle, startCore, startWith } from '../support/core';
import { aBoat } from '../support/vehicles';

async function moveExpiry(core, boat, date) {
  await core.garage.edit(boat.id, (vehicle, context) =>
    setDateByHand(vehicle, 'boat_licence', date, context),
  );
  await settle();
}

test('changing one date touches only its two reminders', async () => {
  const boat = aBoat('2027-06-01', { dates: { service: '2027-04-01' } });
  const { core, phone } = await startWith(boat);
  phone.reminders.calls.length = 0;

  await moveExpiry(core, boat, '2027-07-01');
  const [{ id }] = boat.deadlines;
  expect(phone.reminders.calls).toEqual([
    ['schedule', `${id}:lead`],
    ['schedule', `${id}:due`],
  ]);
});

test('a cold start schedules every reminder again, as Android may have lost them', async () => {
  const { phone } = await startWith(aBoat('2027-06-01'));
  phone.reminders.calls.length = 0;
  await startCore(phone);
  expect(phone.reminders.calls.map(([call]) => call)).toEqual(['schedule', 'schedule']);
});

test('a reminder that the phone refused is tried again', async () => {
  const boat = aBoat('2027-06-01');
  const { core, phone } = await startWith(boat);
  phone.reminders.failsToSchedule = true;
  await moveExpiry(core, boat, '2027-07-01');

  phone.reminders.failsToSchedule = false;
  await core.wake();
  expect(phone.reminderTimes()).toEqual(['2027-06-17 09:00', '2027-07-01 09:00']);
});

describe('a reminder that Android is late to deliver', () => {
  const boat = aBoat('2027-01-08');
  const twentyMinutesLate = new Date('2027-01-08T07:20:00Z');

  test('is left pending', async () => {
    const { phone } = await startWith(boat);
    jest.setSystemTime(twentyMinutesLate);
    await startCore(phone);
    expect(phone.reminderTimes()).toEqual(['2027-01-08 09:00']);
  });

  test('is cancelled once its date changes', async () => {
    const { core, phone } = await startWith(boat);
    jest.setSystemTime(twentyMinutesLate);
    await moveExpiry(core, boat, '2027-01-01');
    expect(phone.reminderTimes()).toEqual([]);
  });
});

test("moving the hour to one that has passed keeps tonight's reminder", async () => {
  const { core, phone } = await startWith(aBoat('2027-01-07'));
  for (const reminderHour of [20, 9]) {
    await core.settings.update((settings) => ({ ...settings, reminderHour }));
    await settle();
  }
  expect(phone.reminderTimes()).toEqual(['2027-01-07 20:00']);
});

test.each([
  ['agreed on an earlier phone is', true, 1],
  ['refused is not', false, 0],
])('an owner who %s asked again', async (_, pushOptIn, prompts) => {
  const { core, phone } = await startWith(aBoat('2027-06-01'));
  phone.reminders.status = 'askable';
  await core.settings.update((settings) => ({ ...settings, pushOptIn }));
  await settle();
  await core.reminders.requestPermissionIfFirstDeadline();
  expect(phone.reminders.prompts).toBe(prompts);
});
