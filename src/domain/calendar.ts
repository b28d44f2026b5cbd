import dayjs from 'dayjs';
import { z } from 'zod';

/** A calendar day as `YYYY-MM-DD`. Days in this form sort and compare as text. */
export type IsoDate = string;
/** As much of a date as the ministry records: `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export type PartialDate = string;

export const isoDateSchema = z.iso.date();

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Stops at the end of a shorter month: 31 January plus a month is the last of February. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  return dayjs(atLocalNoon(date)).add(months, 'month').format('YYYY-MM-DD');
}

export function daysBetween(from: PartialDate, to: PartialDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Counts calendar months and ignores the days. */
export function monthsBetween(from: PartialDate, to: PartialDate): number {
  return monthNumber(to) - monthNumber(from);
}

function monthNumber(date: PartialDate): number {
  const start = new Date(date);
  return start.getUTCFullYear() * 12 + start.getUTCMonth();
}

export function hasMonth(date: PartialDate): boolean {
  return date.includes('-');
}

export function compareDates(a: PartialDate, b: PartialDate): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Noon is on the same day whatever daylight saving does to the phone's own zone. */
export function atLocalNoon(date: IsoDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function localDateOf(instant: Date): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}
