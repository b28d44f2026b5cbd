import type { IsoDate } from '../calendar';
import { scheduleDeadline, type EditContext } from './deadlineEdits';
import { isStaleEquipmentDate, type Vehicle } from './vehicle';
import type { Recall } from '../report/findings';
import type { VehicleRecord } from '../report/record';

/** What a tracked vehicle takes from its row in the registry. */
export type Listing = Pick<
  VehicleRecord,
  'table' | 'standing' | 'make' | 'model' | 'year' | 'validUntil'
>;

/** A field is absent where the registry could not be believed. An outage is no news. */
export interface RegistryNews {
  /** Null when the vehicle is surely gone from the tables that hold dates. */
  listing?: Listing | null;
  recalls?: Recall[];
  /** When the registry said so, if not just now. */
  asOf?: Date;
}

export function applyNews(
  vehicle: Vehicle,
  { listing, recalls, asOf }: RegistryNews,
  context: EditContext,
): Vehicle {
  const lastRegistrySync = (asOf ?? context.now).toISOString();
  const dated =
    listing === undefined
      ? vehicle
      : applyListing({ ...vehicle, lastRegistrySync }, listing, context);
  return recalls === undefined ? dated : applyRecalls(dated, recalls);
}

function applyListing(vehicle: Vehicle, listing: Listing | null, context: EditContext): Vehicle {
  const synced: Vehicle = {
    ...vehicle,
    make: vehicle.make ?? listing?.make ?? null,
    model: vehicle.model ?? listing?.model ?? null,
    year: vehicle.year ?? listing?.year ?? null,
    standing: listing?.standing ?? vehicle.standing,
  };
  if (!listing?.validUntil || !takesRegistryDate(vehicle, listing.validUntil, context.today)) {
    return { ...synced, checkRegistry: vehicle.testSource === 'registry' };
  }
  const dated = scheduleDeadline(synced, { kind: 'test', dueDate: listing.validUntil }, context);
  return { ...dated, testSource: 'registry', testTable: listing.table, checkRegistry: false };
}

function takesRegistryDate(
  { kind, testSource, testDueDate }: Vehicle,
  date: IsoDate,
  today: IsoDate,
): boolean {
  if (testDueDate === null) return true;
  if (testSource === 'registry') return date >= testDueDate;
  // The record outranks the owner's guess, even when it is earlier.
  return !isStaleEquipmentDate(kind, date, today);
}

function applyRecalls(vehicle: Vehicle, recalls: Recall[]): Vehicle {
  const wasAnnounced = (code: string) =>
    vehicle.recalls.some((known) => known.code === code && known.announced);
  return {
    ...vehicle,
    recalls: recalls.map(({ code, description }) => ({
      code,
      description,
      announced: wasAnnounced(code),
    })),
  };
}

export function markAnnounced(vehicle: Vehicle, told: Pick<Recall, 'code'>[]): Vehicle {
  const recalls = vehicle.recalls.map((recall) =>
    told.some(({ code }) => code === recall.code) ? { ...recall, announced: true } : recall,
  );
  return { ...vehicle, recalls };
}
