import { readAmount, readCode, readDate, readPartialDate, readText, readYear } from './cells';
import type { Registry, Row } from './client';
import { readMake } from './makeName';
import { isArchive } from './tables';
import {
  readBackgrounds,
  readFuel,
  readFuelClass,
  readKind,
  readOrigin,
  readOwnerType,
  readTowHook,
} from './terms';
import type { VehicleRecord, VehicleTable, ModelKey, Background } from '../domain/report/record';

type VehicleRow = Row<VehicleTable>;

/** One request. The answer has a record, or null, for each of the plates. */
export async function fetchVehicleRecords(
  registry: Registry,
  table: VehicleTable,
  plates: string[],
): Promise<Map<string, VehicleRecord | null>> {
  const keys = isArchive(table) ? plates.map((plate) => plate.padStart(8, '0')) : plates;
  const rows = await registry.search(table, { plate: keys });
  const records = rows.map((row) => toRecord(table, row));
  return new Map(
    plates.map((plate) => [plate, records.find((record) => record.plate === plate) ?? null]),
  );
}

function toRecord(table: VehicleTable, row: VehicleRow): VehicleRecord {
  const plate = readCode(row.plate);
  if (plate === null) throw new Error(`A row of the ${table} table has no number`);
  const standing = standingOf(table, row);
  const isCancelled = standing === 'cancelled';

  return {
    plate,
    table,
    kind:
      table === 'motorcycle' || table === 'equipment'
        ? table
        : readKind(row.euCategory, row.typeName),
    standing,
    cancelledOn: isCancelled ? readDate(row.cancelledOn) : null,
    cancelReason: isCancelled ? readText(row.cancelReason) : null,
    make: readMake(row.make),
    model: readText(row.tradeName) ?? readText(row.modelName),
    trim: readText(row.trim),
    typeName: readText(row.typeName),
    year: readYear(row.year),
    colour: readText(row.colour),
    fuel: readFuel(row.fuel),
    fuelClass: readFuelClass(row.fuel),
    chassis: readText(row.chassis),
    ownerType: readOwnerType(row.ownerType),
    origin: readOrigin(row.origin),
    backgrounds: backgroundsOf(table, row),
    onRoadSince: readPartialDate(row.onRoadSince),
    lastTestDate: readDate(row.lastTest),
    // A cancelled bus or taxi can keep a future date that no longer holds.
    validUntil: isCancelled ? null : readDate(row.validUntil),
    towHook: readTowHook(row.towHook),
    euCategory: readText(row.euCategory),
    weightKg: readAmount(row.weightKg),
    engineCc: readAmount(row.engineCc),
    modelKey: modelKeyOf(row),
  };
}

function standingOf(table: VehicleTable, row: VehicleRow): VehicleRecord['standing'] {
  if (table === 'inactive' || table === 'inactiveNoModel') return 'inactive';
  if (table === 'cancelled' || isArchive(table)) return 'cancelled';
  const hasCancelCode = Number(readText(row.cancelCode) ?? 0) !== 0;
  return hasCancelCode ? 'cancelled' : 'active';
}

function backgroundsOf(table: VehicleTable, row: VehicleRow): Background[] {
  const stated = [...readBackgrounds(row.origin), ...readBackgrounds(row.typeName)];
  return table === 'personalImport' ? ['personalImport', ...stated] : stated;
}

/** With any of the four missing, the key would match other models too. */
function modelKeyOf(row: VehicleRow): ModelKey | null {
  const makeCode = readCode(row.makeCode);
  const modelCode = readCode(row.modelCode);
  const modelType = readText(row.modelType);
  const year = readCode(row.year);
  return makeCode && modelCode && modelType && year
    ? { makeCode, modelCode, modelType, year }
    : null;
}
