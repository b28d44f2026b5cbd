import { readText, type Cell } from './cells';
import type { OwnerType } from '../domain/report/ownership';
import type { Background, TowHook, VehicleRecord } from '../domain/report/record';
import type { VehicleKind } from '../domain/vehicleKind';

/** The ministry's words for a value of ours. */
type Terms<Value> = [RegExp, Value][];

const OWNER_TYPES: Terms<OwnerType> = [
  [/החכר|ליסינג/, 'leasing'],
  [/השכרה/, 'rental'],
  [/סוחר/, 'dealer'],
  [/חברה/, 'company'],
  [/פרטי/, 'private'],
];

const BACKGROUNDS: Terms<Background> = [
  [/החכר|ליסינג/, 'leasing'],
  [/השכרה/, 'rental'],
  [/מונית/, 'taxi'],
  [/נהיגה/, 'drivingSchool'],
  [/יבוא אישי/, 'personalImport'],
  [/יבוא.*משומש/, 'usedImport'],
];

const TOW_HOOKS: Terms<TowHook> = [
  [/^אין/, 'none'],
  [/קבוע/, 'fixed'],
  [/נשלף/, 'detachable'],
  [/^יש/, 'fitted'],
];

const FUEL_CLASSES: Terms<VehicleRecord['fuelClass']> = [
  [/דיזל|סולר/, 'diesel'],
  [/^חשמל$/, 'electric'],
  [/./, 'other'],
];

const EU_CATEGORIES: Terms<VehicleKind> = [
  [/^L/, 'motorcycle'],
  [/^O/, 'trailer'],
  [/^T/, 'offroad'],
  [/^[MN]/, 'car'],
];

const TYPE_NAMES: Terms<VehicleKind> = [
  [/אופנוע|קטנוע/, 'motorcycle'],
  [/גרור|נתמך/, 'trailer'],
  [/טרקטור|רכב שטח/, 'offroad'],
];

function meanings<Value>(terms: Terms<Value>, cell: Cell): Value[] {
  const text = readText(cell) ?? '';
  return terms.filter(([pattern]) => pattern.test(text)).map(([, value]) => value);
}

export function readOwnerType(cell: Cell): OwnerType | null {
  if (readText(cell) === null) return null;
  return meanings(OWNER_TYPES, cell)[0] ?? 'other';
}

export function readBackgrounds(cell: Cell): Background[] {
  return meanings(BACKGROUNDS, cell);
}

export function readTowHook(cell: Cell): TowHook | null {
  return meanings(TOW_HOOKS, cell)[0] ?? null;
}

export function readFuelClass(cell: Cell): VehicleRecord['fuelClass'] {
  return meanings(FUEL_CLASSES, cell)[0] ?? null;
}

export function readKind(euCategory: Cell, typeName: Cell): VehicleKind {
  return meanings(EU_CATEGORIES, euCategory)[0] ?? meanings(TYPE_NAMES, typeName)[0] ?? 'car';
}

export function readFuel(cell: Cell): string | null {
  const fuel = readText(cell);
  return fuel && mendQuoteMarks(fuel);
}

export function readOrigin(cell: Cell): string | null {
  return readText(cell)?.replace('ביס לנהיגה"', 'בית ספר לנהיגה') ?? null;
}

/** The tables put an abbreviation's quote mark after its last letter: `גפמ"` is גפ"מ. */
export function mendQuoteMarks(text: string): string {
  return text.replace(/([א-ת])"(?![א-ת])/g, '"$1');
}
