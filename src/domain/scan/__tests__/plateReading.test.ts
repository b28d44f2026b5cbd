import * as fc from 'fast-check';

import { formatPlate } from '../../plate';
import { readPlates } from '../plateReading';
import { addFrame, NOTHING_SCANNED } from '../scanProgress';

/** Lines of one height, each under the last. */
const read = (...texts) =>
  readPlates(
    texts.map((text, row) => ({ text, frame: { left: 0, top: row * 50, width: 200, height: 40 } })),
  );

test.each([
  [['76-543-21'], '7654321'],
  [['76:543-21'], '7654321'],
  [['[76 : 543 - 21}'], '7654321'],
  [['IL 76:543°21'], '7654321'],
  [['#876:54:321 B'], '87654321'],
  [['876:54-321-'], '87654321'],
  [['03-5550142', '76:543:21'], '7654321'],
  [['76:543:21', '03-5550142'], '7654321'],
  [['876-54', '321'], '87654321'],
])('is sure that %j is %s', (lines, plate) => {
  expect(read(...lines)).toEqual([{ plate, isSure: true }]);
});

test.each([
  ['7654321', '7654321'],
  ['17654321', '17654321'],
  ['54-321', '54321'],
])('only offers %s', (line, plate) => {
  expect(read(line)).toEqual([{ plate, isSure: false }]);
});

test.each([
  '03-5550142',
  '1-700-555-014',
  '*5550',
  '07.01.2027',
  '176:543-21',
  '1 76-543-21',
  '76:543-215',
  'i76-54-321',
  '03-555-01',
])('finds no plate in %s', (line) => {
  expect(read(line)).toEqual([]);
});

test('does not complete half a plate with other text under it', () => {
  expect(read('54-321', '24/7')).toEqual([{ plate: '54321', isSure: false }]);
});

test('is sure of neither when two plates are in view', () => {
  expect(read('76-543-21', '876-54-321').map(({ isSure }) => isSure)).toEqual([false, false]);
});

test("does not join a plate's row with small print under it", () => {
  const lines = [
    { text: '876-54', frame: { left: 0, top: 0, width: 200, height: 40 } },
    { text: '555', frame: { left: 0, top: 45, width: 60, height: 12 } },
  ];
  expect(readPlates(lines)).toEqual([]);
});

test('a plate with a character lost, added or read as a letter is never surely another', () => {
  const plates = fc.integer({ min: 1_000_000, max: 99_999_999 }).map(String);
  const mishap = fc.constantFrom([1, ''], [1, 'B'], [1, ' '], [0, '1']);
  fc.assert(
    fc.property(plates, fc.nat(10), mishap, (plate, position, [lost, added]) => {
      const characters = [...formatPlate(plate, 'road')];
      characters.splice(position, lost, added);
      const sure = read(characters.join('')).find(({ isSure }) => isSure);
      expect([plate, undefined]).toContain(sure?.plate);
    }),
  );
});

test('a reading holds only digits that were seen, in their order', () => {
  const line = fc.string({ unit: fc.constantFrom(...'0123456789 -:.IL'), maxLength: 14 });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 3 }), (lines) => {
      const seen = lines.join('').replace(/\D/g, '');
      expect(read(...lines).filter(({ plate }) => !seen.includes(plate))).toEqual([]);
    }),
  );
});

describe('across frames', () => {
  const agreedAfter = (...frames) =>
    frames.map((text) => read(text)).reduce(addFrame, NOTHING_SCANNED).agreed;

  test.each([
    ['one frame', ['76-543-21'], null],
    ['two that differ', ['76-543-21', '76-548-21'], null],
    ['two without grouping', ['7654321', '7654321'], null],
    ['two that are far apart', ['76-543-21', '', '', '', '', '76-543-21'], null],
    ['two that agree, around a blurred one', ['76-543-21', '', '76:543-21'], '7654321'],
  ])('%s (%j) give %p', (_, frames, plate) => {
    expect(agreedAfter(...frames)).toBe(plate);
  });
});
