import type { IsoDate } from '../calendar';
import type { Report } from '../report/report';
import { tidyText } from '../typedText';
import { licenceKindOf } from './deadline';
import { clearDeadline, setDateByHand, type EditContext } from './deadlineEdits';
import { applyNews, markAnnounced, type RegistryNews } from './registryNews';
import {
  findByNumber,
  identityOf,
  isTestDateLocked,
  type Vehicle,
  type VehicleNumber,
} from './vehicle';

/** A vehicle as the form or a report gives it. */
export interface VehicleDraft extends VehicleNumber {
  nickname: string;
  /** A test date or a boat licence's expiry, entered by hand. */
  manualDate: IsoDate | null;
  news: RegistryNews;
}

export class DuplicateVehicleError extends Error {}

const NOTHING_FROM_REGISTRY = {
  make: null,
  model: null,
  year: null,
  standing: null,
  testSource: 'manual',
  testDueDate: null,
  testTable: null,
  checkRegistry: false,
  lastRegistrySync: null,
  recalls: [],
} satisfies Partial<Vehicle>;

export function draftFromReport(report: Report): VehicleDraft {
  const { kind, plate, make, model, year, standing, recalls } = report;
  const listing = {
    make,
    model,
    year,
    standing,
    table: report.validityTable,
    validUntil: report.registrationValidUntil,
  };
  const news = { listing, recalls, asOf: new Date(report.fetchedAt) };
  return { kind, plate, nickname: '', manualDate: null, news };
}

/** Adds a vehicle under this id, or changes the one that has it. */
export function saveDraft(
  vehicles: Vehicle[],
  id: string,
  draft: VehicleDraft,
  context: EditContext,
): Vehicle[] {
  const others = vehicles.filter((vehicle) => vehicle.id !== id);
  if (findByNumber(others, draft)) throw new DuplicateVehicleError();

  const { kind, plate, manualDate, news } = draft;
  const current = vehicles.find((vehicle) => vehicle.id === id);
  const start = current
    ? keptUnder(draft, current)
    : { id, createdAt: context.now.toISOString(), deadlines: [], ...NOTHING_FROM_REGISTRY };
  const named: Vehicle = { ...start, kind, plate, nickname: tidyText(draft.nickname) || null };
  // The owner has just read these recalls in the report.
  const listed = markAnnounced(applyNews(named, news, context), news.recalls ?? []);

  if (manualDate === null || isTestDateLocked(listed, context.today)) return [...others, listed];
  return [...others, setDateByHand(listed, licenceKindOf(kind), manualDate, context)];
}

/** A new number keeps the owner's insurance and service dates, and drops what the old one gave. */
function keptUnder(number: VehicleNumber, vehicle: Vehicle): Vehicle {
  if (identityOf(number) === identityOf(vehicle)) return vehicle;
  return { ...clearDeadline(vehicle, licenceKindOf(vehicle.kind)), ...NOTHING_FROM_REGISTRY };
}
