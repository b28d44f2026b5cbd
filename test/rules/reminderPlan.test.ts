import * as fc from 'fast-check';

import { addDays } from '../../src/domain/calendar';
import { setLeadDays } from '../../src/domain/garage/deadlineEdits';
import { MAX_REMINDERS, planReminders } from '../../src/domain/garage/reminderPlan';
import { aBoat, aVehicle, NOW, TODAY } from '../support/vehicles';

const inJerusalem = (instant) => instant.toLocaleString('sv', { timeZone: 'Asia/Jerusalem' });
const timesOf = (reminders) => reminders.map(({ fireAt }) => inJerusalem(fireAt));

test('a reminder names the vehicle, the deadline and when', () => {
  const vehicle = aVehicle({ nickname: 'הלבנה', dates: { compulsory_ins: '2027-01-27' } });
  expect(planReminders([vehicle], 9, NOW).upcoming).toMatchObject([
    {
      title: expect.stringMatching(/ביטוח חובה.*הלבנה/),
      body: expect.stringMatching(/בעוד 14 ימים.*27\/01\/2027/),
      vehicleId: vehicle.id,
    },
    { body: expect.stringContaining('היום') },
  ]);
});

test('a lead that has passed leaves the reminder on the due date', () => {
  expect(timesOf(planReminders([aBoat('2027-01-12')], 9, NOW).upcoming)).toEqual([
    '2027-01-12 09:00:00',
  ]);
});

test('a reminder that was due this morning is not scheduled again', () => {
  const { upcoming, earlierToday } = planReminders([aBoat(TODAY)], 9, NOW);
  expect(upcoming).toEqual([]);
  expect(earlierToday).toEqual([expect.stringMatching(/:due$/)]);
});

test('a deadline gets just those of its two reminders that are still ahead', () => {
  const hours = fc.integer({ min: 3, max: 23 });
  const instants = fc.date({ min: NOW, max: new Date('2028-01-07'), noInvalidDate: true });
  fc.assert(
    fc.property(
      fc.nat(500),
      fc.constantFrom(30, 14, 7, 1),
      hours,
      instants,
      (days, lead, hour, now) => {
        const dueDate = addDays(TODAY, days);
        const boat = setLeadDays(aBoat(dueDate), 'boat_licence', lead);
        const both = [addDays(dueDate, -lead), dueDate].map(
          (day) => `${day} ${String(hour).padStart(2, '0')}:00:00`,
        );
        expect(timesOf(planReminders([boat], hour, now).upcoming)).toEqual(
          both.filter((time) => time > inJerusalem(now)),
        );
      },
    ),
  );
});

describe('with more reminders than iOS can hold', () => {
  const fleetOf = (daysAhead) => daysAhead.map((days) => aBoat(addDays(TODAY, days)));

  test('the soonest win', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 20, max: 700 }), { minLength: 31, maxLength: 60 }),
        (daysAhead) => {
          const all = daysAhead
            .flatMap((days) => [days - 14, days])
            .map((days) => `${addDays(TODAY, days)} 09:00:00`);
          const { upcoming } = planReminders(fleetOf(daysAhead), 9, NOW);
          expect(timesOf(upcoming.slice(0, -1))).toEqual(all.sort().slice(0, MAX_REMINDERS));
        },
      ),
      { numRuns: 40 },
    );
  });

  test('the last one asks the owner to open the app', () => {
    const { upcoming } = planReminders(fleetOf(Array(31).fill(100)), 9, NOW);
    expect(upcoming.at(-1).body).toContain('פתחו את האפליקציה');
  });
});
