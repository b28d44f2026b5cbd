import * as fc from 'fast-check';

import {
  addDays,
  addMonths,
  atLocalNoon,
  daysBetween,
  localDateOf,
  monthsBetween,
} from '../calendar';
import { dateInJerusalem, instantInJerusalem } from '../jerusalem';

const anyDate = fc.integer({ min: 0, max: 7000 }).map((days) => addDays('2020-01-01', days));

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-11-15', 3, '2028-02-15'],
])('%s plus %i months is %s', (date, months, expected) => {
  expect(addMonths(date, months)).toBe(expected);
});

test('adding months always lands in the intended month', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: 0, max: 36 }), (date, months) => {
      expect(monthsBetween(date, addMonths(date, months))).toBe(months);
    }),
  );
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: -800, max: 800 }), (date, days) => {
      expect(daysBetween(date, addDays(date, days))).toBe(days);
    }),
  );
});

test('a date comes back from the date picker unchanged', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      expect(localDateOf(atLocalNoon(date))).toBe(date);
    }),
  );
});

describe('Jerusalem time', () => {
  test('the day turns at midnight in Jerusalem', () => {
    expect(dateInJerusalem(new Date('2027-01-07T21:59:59Z'))).toBe('2027-01-07');
    expect(dateInJerusalem(new Date('2027-01-07T22:00:00Z'))).toBe('2027-01-08');
  });

  test.each([
    ['the last day of winter time', '2027-03-25', '07:00'],
    ['the first day of summer time', '2027-03-26', '06:00'],
    ['the last day of summer time', '2027-10-30', '06:00'],
    ['the first day of winter time', '2027-10-31', '07:00'],
  ])('09:00 on %s (%s) is %s UTC', (_, date, utc) => {
    expect(instantInJerusalem(date, 9)).toEqual(new Date(`${date}T${utc}Z`));
  });

  test('the hour that the clocks skip becomes the next one', () => {
    expect(instantInJerusalem('2027-03-26', 2)).toEqual(instantInJerusalem('2027-03-26', 3));
  });

  test("Jerusalem's clocks show the chosen day and hour", () => {
    const unskippedHour = fc.integer({ min: 0, max: 23 }).filter((hour) => hour !== 2);
    fc.assert(
      fc.property(anyDate, unskippedHour, (date, hour) => {
        const clock = instantInJerusalem(date, hour).toLocaleString('sv', {
          timeZone: 'Asia/Jerusalem',
        });
        expect(clock).toBe(`${date} ${String(hour).padStart(2, '0')}:00:00`);
      }),
    );
  });
});
