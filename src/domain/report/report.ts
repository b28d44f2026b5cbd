import { sourcesOf } from './sources';
import type { IsoDate, PartialDate } from '../calendar';
import type { RegistrySeries } from '../plate';
import type { VehicleKind } from '../vehicleKind';
import { annualFee } from './fee';
import { type Change, type Findings, type Recall, type RecallNotice } from './findings';
import { awaitsFirstTest, kmPerYear, type TestDates } from './odometer';
import { countOwners, orderOwnerships, type Ownership, type OwnerType } from './ownership';
import {
  isCoveredByHistory,
  type Background,
  type TowHook,
  type VehicleRecord,
  type VehicleTable,
} from './record';
import { sectionsOf, type Sections } from './sections';

export type Modification = Change | 'towHook' | 'safetySystem' | 'particleFilter';
export type ReportedRecall = Recall & RecallNotice;

/** What the screens, the shared image and the lookup script show. Null means "not recorded". */
export interface Report {
  plate: string;
  series: RegistrySeries;
  kind: VehicleKind;
  fetchedAt: string;
  /** A null or an empty list is a statement only where its section is loaded. */
  sections: Sections;

  make: string | null;
  model: string | null;
  trim: string | null;
  typeName: string | null;
  year: number | null;
  colour: string | null;
  fuel: string | null;
  engineCc: number | null;
  chassis: string | null;
  firstRegistration: PartialDate | null;
  origin: string | null;
  backgrounds: Background[];

  standing: VehicleRecord['standing'];
  cancelledOn: IsoDate | null;
  cancelReason: string | null;
  registrationValidUntil: IsoDate | null;
  validityTable: VehicleTable;

  awaitsFirstTest: boolean;
  lastTestDate: IsoDate | null;
  lastTestOdometerKm: number | null;
  kmPerYear: number | null;

  currentOwnerType: OwnerType | null;
  ownerCount: number | null;
  dealerStops: number | null;
  ownerships: Ownership[];

  recalls: ReportedRecall[];

  modifications: Modification[];
  areChangesRecorded: boolean;
  towHook: TowHook | null;
  particleFilterFittedOn: IsoDate | null;

  listPriceNewIls: number | null;
  annualFeeIls: number | null;

  /** History is missing because the ministry does not publish it for such a vehicle. */
  isOutsideHistoryCoverage: boolean;
  /** The tables that gave something to this report. */
  rawSources: string[];
}

export function buildReport(findings: Findings): Report {
  const { record, parts, fetchedAt } = findings;
  const { history, datedRecord } = parts;
  const firstRegistration =
    history?.firstRegistration ?? record.onRoadSince ?? datedRecord?.onRoadSince ?? null;
  const backgrounds = [
    ...new Set([record, datedRecord, history].flatMap((source) => source?.backgrounds ?? [])),
  ];

  return {
    plate: record.plate,
    series: record.table === 'equipment' ? 'equipment' : 'road',
    kind: record.kind,
    fetchedAt,
    sections: sectionsOf(findings),
    make: record.make,
    model: record.model,
    trim: record.trim,
    typeName: record.typeName,
    year: record.year,
    colour: record.colour ?? datedRecord?.colour ?? null,
    fuel: record.fuel,
    engineCc: record.engineCc,
    chassis: record.chassis,
    firstRegistration,
    origin: record.origin ?? history?.origin ?? datedRecord?.origin ?? null,
    backgrounds,
    ...licenceFacts(datedRecord ?? record),
    ...testFacts(history?.odometerKm ?? null, {
      firstRegistration,
      lastTestDate: (datedRecord ?? record).lastTestDate,
      isUsedImport: backgrounds.includes('usedImport'),
    }),
    ...ownershipFacts(findings),
    recalls: recallsWithImporters(findings),
    ...changeFacts(findings),
    listPriceNewIls: parts.price ?? null,
    annualFeeIls: annualFee(record, parts.feeBasis ?? null),
    isOutsideHistoryCoverage: history === null && !isCoveredByHistory(record),
    rawSources: sourcesOf(findings),
  };
}

function licenceFacts({ standing, cancelledOn, cancelReason, validUntil, table }: VehicleRecord) {
  return {
    standing,
    cancelledOn,
    cancelReason,
    registrationValidUntil: validUntil,
    validityTable: table,
  };
}

function testFacts(odometerKm: number | null, dates: TestDates) {
  if (awaitsFirstTest(dates)) {
    return { awaitsFirstTest: true, lastTestDate: null, lastTestOdometerKm: null, kmPerYear: null };
  }
  return {
    awaitsFirstTest: false,
    lastTestDate: dates.lastTestDate,
    lastTestOdometerKm: odometerKm,
    kmPerYear: kmPerYear(odometerKm, dates),
  };
}

function ownershipFacts({ record, parts }: Findings) {
  const ownerships = orderOwnerships(parts.ownership ?? [], record.ownerType);
  const owners = countOwners(ownerships);
  const isRecorded = ownerships.length > 0;
  return {
    currentOwnerType: record.ownerType ?? ownerships.at(-1)?.type ?? null,
    ownerCount: isRecorded ? owners : null,
    dealerStops: isRecorded ? ownerships.length - owners : null,
    ownerships,
  };
}

function recallsWithImporters({ parts }: Findings): ReportedRecall[] {
  return (parts.openRecalls ?? []).map((recall) => {
    const notice = parts.recallNotices?.find(({ code }) => code === recall.code);
    return { ...recall, importer: notice?.importer ?? null, phone: notice?.phone ?? null };
  });
}

function changeFacts({ record, parts }: Findings) {
  const changes = parts.history?.changes ?? null;
  const towHook = parts.towHook ?? record.towHook;
  const modifications: Modification[] = [...(changes ?? [])];
  if (towHook && towHook !== 'none') modifications.push('towHook');
  if (parts.safetyRetrofit) modifications.push('safetySystem');
  if (parts.particleFilter) modifications.push('particleFilter');
  return {
    modifications,
    areChangesRecorded: changes !== null,
    towHook,
    particleFilterFittedOn: parts.particleFilter?.fittedOn ?? null,
  };
}
