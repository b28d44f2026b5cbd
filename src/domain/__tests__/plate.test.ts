import * as fc from 'fast-check';

import { formatPlate, groupAsTyped, parsePlate } from '../plate';

test.each([
  ['dashes', '76-543-21'],
  ['spaces and a line break', ' 76 543\u00a021\n'],
  ['dots', '76.543.21'],
  ['an en dash and a Hebrew hyphen', '76–543־21'],
  ['direction marks', '\u200f\u202a76-543-21\u202c'],
  ['Arabic digits', '٧٦٥٤٣٢١'],
  ['zero padding', '07654321'],
])('reads a number with %s', (_, text) => {
  expect(parsePlate(text, 'road')).toEqual({ ok: true, plate: '7654321' });
});

test.each([
  ['road', ' - ', 'empty'],
  ['road', '1234', 'tooShort'],
  ['road', '00000', 'tooShort'],
  ['road', '123456789', 'tooLong'],
  ['road', '03-5550142', 'tooLong'],
  ['road', '76-S43-21', 'notDigits'],
  ['equipment', '12', 'tooShort'],
  ['equipment', '1234567', 'tooLong'],
  ['boat', 'א', 'tooShort'],
  ['boat', 'x'.repeat(21), 'tooLong'],
])('refuses the %s number "%s" as %s', (series, text, problem) => {
  expect(parsePlate(text, series)).toEqual({ ok: false, problem });
});

test("keeps a boat's letters and dashes", () => {
  expect(parsePlate('  חי-4471 B ', 'boat')).toEqual({ ok: true, plate: 'חי-4471 B' });
});

test.each([
  ['7654', '7654'],
  ['76543', '76-543'],
  ['76-5432', '765-432'],
  ['765-4321', '76-543-21'],
  ['76-543-210', '765-43-210'],
  ['765-43-2109', '765432109'],
])('groups "%s" as "%s"', (typed, shown) => {
  expect(groupAsTyped(typed, 'road')).toBe(shown);
});

test('leaves an equipment number ungrouped', () => {
  expect(formatPlate('48213', 'equipment')).toBe('48213');
});

const typedText = fc.string({ unit: fc.constantFrom(...'0123456789-. x\u200f'), maxLength: 14 });

test('never adds, drops or changes a typed digit', () => {
  fc.assert(
    fc.property(typedText, (text) => {
      const parsed = parsePlate(text, 'road');
      fc.pre(parsed.ok);
      expect(Number(parsed.plate)).toBe(Number(text.replace(/\D/g, '')));
    }),
  );
});

test('grouping never changes what a text means', () => {
  fc.assert(
    fc.property(fc.oneof(typedText, fc.string({ unit: 'binary' })), (text) => {
      expect(parsePlate(groupAsTyped(text, 'road'), 'road')).toEqual(parsePlate(text, 'road'));
    }),
  );
});
