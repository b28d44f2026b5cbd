import { z } from 'zod';

import { isoDateSchema, type IsoDate } from '../calendar';
import { formatPlate, stripSeparators } from '../plate';
import { makeAndModel, standingSchema, vehicleTableSchema } from '../report/record';
import { seriesOf, vehicleKindSchema } from '../vehicleKind';
import { deadlineSchema, type Deadline, type DeadlineKind } from './deadline';

export const MAX_NICKNAME_LENGTH = 40;

const trackedRecallSchema = z.object({
  code: z.string(),
  description: z.string(),
  /** Whether the owner has been told of it. */
  announced: z.boolean(),
});

/**
 * A vehicle holds its deadlines, so that one write saves both and none is left without the
 * other.
 */
export const vehicleSchema = z.object({
  id: z.guid(),
  kind: vehicleKindSchema,
  plate: z.string().min(1),
  nickname: z.string().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  year: z.int().nullable(),
  /** Null until the registry has listed the vehicle. */
  standing: standingSchema.nullable(),
  testSource: z.enum(['registry', 'manual']),
  testDueDate: isoDateSchema.nullable(),
  /** The table that gave the test date, which the sync asks first. */
  testTable: vehicleTableSchema.nullable(),
  /** The registry now shows an earlier test date, or none. */
  checkRegistry: z.boolean(),
  lastRegistrySync: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  deadlines: z.array(deadlineSchema),
  recalls: z.array(trackedRecallSchema),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export type VehicleNumber = Pick<Vehicle, 'kind' | 'plate'>;

/** Equal for two entries of the same vehicle, however its number was typed. */
export function identityOf({ kind, plate }: VehicleNumber): string {
  const number = kind === 'boat' ? stripSeparators(plate).toUpperCase() : plate;
  return `${seriesOf(kind)}:${number}`;
}

export function findByNumber(vehicles: Vehicle[], number: VehicleNumber): Vehicle | undefined {
  const identity = identityOf(number);
  return vehicles.find((vehicle) => identityOf(vehicle) === identity);
}

export function vehicleName(vehicle: Vehicle): string {
  return (
    vehicle.nickname || makeAndModel(vehicle) || formatPlate(vehicle.plate, seriesOf(vehicle.kind))
  );
}

export function findDeadline(vehicle: Vehicle, kind: DeadlineKind): Deadline | undefined {
  return vehicle.deadlines.find((deadline) => deadline.kind === kind);
}

/**
 * A machine's registry date is often years old while it is in use, so the owner may
 * overrule it.
 */
export function isStaleEquipmentDate(
  kind: Vehicle['kind'],
  date: IsoDate,
  today: IsoDate,
): boolean {
  return kind === 'equipment' && date < today;
}

export function isTestDateLocked(
  { kind, testSource, testDueDate }: Vehicle,
  today: IsoDate,
): boolean {
  return (
    testSource === 'registry' &&
    testDueDate !== null &&
    !isStaleEquipmentDate(kind, testDueDate, today)
  );
}
