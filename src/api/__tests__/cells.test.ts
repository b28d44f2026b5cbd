import * as fc from 'fast-check';

import { cellSchema, readAmount, readDate, readPartialDate, readText } from '../cells';
import { readMake } from '../makeName';
import { readFuel, readOrigin } from '../terms';

test.each(['2026-03-11', '2026-03-11 00:00:00', '2026-03-11T00:00:00'])(
  'reads the date %p',
  (cell) => {
    expect(readDate(cell)).toBe('2026-03-11');
  },
);

test.each(['0000-00-00', '', null, '2026-02-30', 20260311])('finds no date in %p', (cell) => {
  expect(readDate(cell)).toBeNull();
});

test.each([
  ['2016-3', '2016-03'],
  [201712, '2017-12'],
  [2010, '2010'],
  ['2016-13', null],
  [0, null],
])('reads the partial date %p as %p', (cell, expected) => {
  expect(readPartialDate(cell)).toBe(expected);
});

test.each([' לא ידוע', 'לא ידוע קוד 0', ' ', null])('takes %p for missing text', (cell) => {
  expect(readText(cell)).toBeNull();
});

test.each([0, '0', '', -5, 'abc', null])('takes %p for a missing amount, never zero', (cell) => {
  expect(readAmount(cell)).toBeNull();
});

test.each([
  ['טויוטה יפן', 'טויוטה'],
  ['יונדאי ד. קורי', 'יונדאי'],
  ['פולקסווגן-ספרד', 'פולקסווגן'],
  ['מרצדס בנץ גרמנ', 'מרצדס בנץ'],
  ['ב מ וו ארהב"', 'ב מ וו'],
  ['לינק אנד קו', 'לינק אנד קו'],
  ['דיימלר קרייזלר', 'דיימלר קרייזלר'],
])('reads the make %s as %s', (cell, make) => {
  expect(readMake(cell)).toBe(make);
});

test("puts a fuel's quote mark back inside the word", () => {
  expect(readFuel('גפמ"')).toBe('גפ"מ');
});

test('spells out a driving school', () => {
  expect(readOrigin('ביס לנהיגה"')).toBe('בית ספר לנהיגה');
});

const anyCell = fc
  .oneof(
    fc.jsonValue(),
    fc.stringMatching(/^20\d\d-?[01]?\d(-[0-3]\d)?$/),
    fc.stringMatching(/^[\d.-]{1,8}$/),
  )
  .map((value) => cellSchema.parse(value));

test('a date comes only from a cell that spells it', () => {
  fc.assert(
    fc.property(anyCell, (cell) => {
      expect(String(cell)).toContain(readDate(cell) ?? '');
    }),
  );
});

test('an amount comes only from a cell that holds it', () => {
  fc.assert(
    fc.property(anyCell, (cell) => {
      expect([null, Math.round(Number(cell))]).toContain(readAmount(cell));
    }),
  );
});
