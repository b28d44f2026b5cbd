import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { parseBackup, writeBackup } from '../../src/domain/backup/backupFile';
import { planRestore } from '../../src/domain/backup/restore';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { aBoat, aListedCar, NOW } from '../support/vehicles';

const vehicles = [
  aListedCar('2027-05-30', { nickname: 'ה"לבנה" 🚗', dates: { compulsory_ins: '2027-03-01' } }),
  aBoat('2027-06-01'),
];
const installId = randomUUID();
const file = writeBackup(vehicles, { ...DEFAULT_SETTINGS, installId }, NOW);

test('the file holds no install ID', () => {
  expect(file).not.toContain(installId);
});

test.each([
  ['as written', file],
  ['with a byte order mark', `\ufeff${file}`],
  ['with CRLF', `${file.replaceAll('\n', '\r\n')}\r\n`],
  ['with tabs', JSON.stringify(JSON.parse(file), null, '\t')],
])('the file reads back %s', (_, text) => {
  expect(parseBackup(text).backup.vehicles).toEqual(vehicles);
});

test.each([
  ['empty', ' \n'],
  ['notBackup', '%PDF-1.7'],
  ['notBackup', '[1, 2]'],
  ['newer', '{"format": "betokef-backup", "version": 2}'],
  ['damaged', file.replace('2027-03-01', '2027-02-30')],
  ['damaged', file.replace('7654321', '76x4321')],
  ['damaged', file.replace('compulsory_ins', 'test')],
])('the problem "%s" is named (%#)', (problem, text) => {
  expect(parseBackup(text)).toEqual({ ok: false, problem });
});

test('a file cut anywhere after its first line of content is called cut off', () => {
  fc.assert(
    fc.property(fc.integer({ min: file.indexOf(','), max: file.length - 1 }), (length) => {
      expect(parseBackup(file.slice(0, length))).toEqual({ ok: false, problem: 'cutOff' });
    }),
  );
});

test('a garbled file is refused, or yields only what it holds', () => {
  fc.assert(
    fc.property(fc.nat(file.length - 1), fc.string({ maxLength: 2 }), (position, noise) => {
      const garbled = file.slice(0, position) + noise + file.slice(position + 1);
      const parsed = parseBackup(garbled);
      fc.pre(parsed.ok);
      expect(JSON.parse(garbled)).toMatchObject(parsed.backup);
    }),
  );
});

describe('a restore', () => {
  const restore = (current, backedUp = vehicles) => planRestore(current, backedUp, randomUUID);

  test('adds nothing the second time', () => {
    const once = restore([]).vehicles;
    expect(restore(once)).toEqual({
      vehicles: once,
      added: [],
      addedDeadlines: 0,
      alreadyListed: 2,
    });
  });

  test('keeps vehicles that the file lacks', () => {
    const other = aBoat('2027-09-09', { plate: 'B7' });
    expect(restore([other]).vehicles).toContain(other);
  });

  test('gives a listed vehicle only the deadlines that it lacks', () => {
    const [car] = restore([aListedCar('2028-05-30')]).vehicles;
    expect(car.deadlines).toMatchObject([
      { kind: 'test', dueDate: '2028-05-30' },
      { kind: 'compulsory_ins', vehicleId: car.id },
    ]);
  });

  test('brings back, under a new id, a vehicle whose entry now has another number', () => {
    const renumbered = { ...vehicles[0], plate: '1111111' };
    const [kept, restored] = restore([renumbered], [vehicles[0]]).vehicles;
    expect([kept.plate, restored.plate]).toEqual(['1111111', '7654321']);
    expect(restored.id).not.toBe(kept.id);
  });

  test('takes once a vehicle that the file holds twice', () => {
    expect(restore([], [...vehicles, ...vehicles]).vehicles).toHaveLength(2);
  });
});
