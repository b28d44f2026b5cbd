import { daysBetween, hasMonth, monthsBetween, type IsoDate, type PartialDate } from '../calendar';

const REGISTRATION_SLACK_MONTHS = 2;
const DAYS_IN_YEAR = 365;

export interface TestDates {
  firstRegistration: PartialDate | null;
  lastTestDate: IsoDate | null;
  isUsedImport: boolean;
}

/**
 * The ministry records a new car's registration as its "last test", though no inspector saw it.
 * A used import is really tested when it is registered.
 */
export function awaitsFirstTest({
  firstRegistration,
  lastTestDate,
  isUsedImport,
}: TestDates): boolean {
  if (isUsedImport || !lastTestDate || !firstRegistration || !hasMonth(firstRegistration)) {
    return false;
  }
  return monthsBetween(firstRegistration, lastTestDate) <= REGISTRATION_SLACK_MONTHS;
}

/** Null when the span is under a year, and for a used import, whose years abroad are unknown. */
export function kmPerYear(odometerKm: number | null, dates: TestDates): number | null {
  const { firstRegistration, lastTestDate, isUsedImport } = dates;
  if (odometerKm === null || isUsedImport) return null;
  if (!lastTestDate || !firstRegistration || !hasMonth(firstRegistration)) return null;
  const years = daysBetween(firstRegistration, lastTestDate) / DAYS_IN_YEAR;
  return years < 1 ? null : Math.round(odometerKm / years);
}
