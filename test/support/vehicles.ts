import { randomUUID } from 'node:crypto';

import type { DeadlineKind } from '../../src/domain/garage/deadline';
import { setDateByHand } from '../../src/domain/garage/deadlineEdits';
import type { EditContext } from '../../src/domain/garage/deadlineEdits';
import type { Vehicle } from '../../src/domain/garage/vehicle';
import { saveDraft } from '../../src/domain/garage/vehicleDraft';
import type { VehicleDraft } from '../../src/domain/garage/vehicleDraft';

/** Noon in Jerusalem. */
export const NOW = new Date('2027-01-07T10:00:00Z');
export const TODAY = '2027-01-07';

export const CONTEXT: EditContext = {
  now: NOW,
  today: TODAY,
  defaultLeadDays: 14,
  newId: randomUUID,
};

type Details = Partial<VehicleDraft> & { dates?: Partial<Record<DeadlineKind, string>> };

export function listing(validUntil: string | null) {
  return {
    table: 'private',
    standing: 'active',
    make: 'טויוטה',
    model: 'COROLLA',
    year: 2021,
    validUntil,
  } as const;
}

export function draft(details: Partial<VehicleDraft> = {}): VehicleDraft {
  return { kind: 'car', plate: '7654321', nickname: '', manualDate: null, news: {}, ...details };
}

/** A vehicle that the registry has told nothing about, with these dates set by hand. */
export function aVehicle({ dates = {}, ...details }: Details = {}): Vehicle {
  const [added] = saveDraft([], randomUUID(), draft(details), CONTEXT) as [Vehicle];
  return Object.entries(dates).reduce(
    (vehicle, [kind, date]) => setDateByHand(vehicle, kind as DeadlineKind, date, CONTEXT),
    added,
  );
}

/** A car whose test date came from the registry. */
export function aListedCar(validUntil: string, details: Details = {}): Vehicle {
  return aVehicle({ news: { listing: listing(validUntil) }, ...details });
}

export function aBoat(expiry: string, details: Details = {}): Vehicle {
  return aVehicle({ kind: 'boat', plate: 'IL-4471', manualDate: expiry, ...details });
}
