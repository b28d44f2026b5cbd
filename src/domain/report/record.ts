import { z } from 'zod';

import { isoDateSchema } from '../calendar';
import { vehicleKindSchema } from '../vehicleKind';
import { ownerTypeSchema } from './ownership';

/** The ministry's tables that say a vehicle exists, in order of precedence. */
export const vehicleTableSchema = z.enum([
  'private',
  'motorcycle',
  'heavy',
  'personalImport',
  'publicTransport',
  'inactive',
  'inactiveNoModel',
  'cancelled',
  'cancelled2010',
  'cancelled2000',
  'equipment',
]);
export type VehicleTable = z.infer<typeof vehicleTableSchema>;

export const backgroundSchema = z.enum([
  'leasing',
  'rental',
  'taxi',
  'drivingSchool',
  'personalImport',
  'usedImport',
]);
/** How a vehicle came to Israel, or what it has been used for. */
export type Background = z.infer<typeof backgroundSchema>;

export const standingSchema = z.enum(['active', 'inactive', 'cancelled']);

export const towHookSchema = z.enum(['none', 'fixed', 'detachable', 'fitted']);
export type TowHook = z.infer<typeof towHookSchema>;

const modelKeySchema = z.object({
  makeCode: z.string(),
  modelCode: z.string(),
  modelType: z.string(),
  year: z.string(),
});
export type ModelKey = z.infer<typeof modelKeySchema>;

/** One vehicle's row in one table. */
export const vehicleRecordSchema = z.object({
  plate: z.string(),
  table: vehicleTableSchema,
  kind: vehicleKindSchema,
  standing: standingSchema,
  cancelledOn: isoDateSchema.nullable(),
  cancelReason: z.string().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  trim: z.string().nullable(),
  typeName: z.string().nullable(),
  year: z.int().nullable(),
  colour: z.string().nullable(),
  fuel: z.string().nullable(),
  fuelClass: z.enum(['diesel', 'electric', 'other']).nullable(),
  chassis: z.string().nullable(),
  ownerType: ownerTypeSchema.nullable(),
  origin: z.string().nullable(),
  backgrounds: z.array(backgroundSchema),
  onRoadSince: z.string().nullable(),
  lastTestDate: isoDateSchema.nullable(),
  validUntil: isoDateSchema.nullable(),
  towHook: towHookSchema.nullable(),
  euCategory: z.string().nullable(),
  weightKg: z.number().nullable(),
  engineCc: z.number().nullable(),
  modelKey: modelKeySchema.nullable(),
});
export type VehicleRecord = z.infer<typeof vehicleRecordSchema>;

const FIRST_YEAR_WITH_HISTORY = 2017;

export function yearOnRoad(record: VehicleRecord): number | null {
  return record.onRoadSince ? Number(record.onRoadSince.slice(0, 4)) : record.year;
}

export function mayHaveHistory({ table, kind }: VehicleRecord): boolean {
  return table === 'private' || (table === 'personalImport' && kind === 'car');
}

/** Whether the history and ownership tables are meant to hold this vehicle. */
export function isCoveredByHistory(record: VehicleRecord): boolean {
  const year = yearOnRoad(record);
  return mayHaveHistory(record) && (year === null || year >= FIRST_YEAR_WITH_HISTORY);
}

export function makeAndModel({ make, model }: Pick<VehicleRecord, 'make' | 'model'>): string {
  return [make, model].filter(Boolean).join(' ');
}
