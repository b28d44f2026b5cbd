import type { IsoDate } from './calendar';

// Only `format` is used: on Hermes, `formatToParts` and dayjs's timezone plugin give wrong results.
const timeZone = 'Asia/Jerusalem';
const dayFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone,
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});
const hourFormat = new Intl.DateTimeFormat('en-GB', { timeZone, hour: 'numeric' });

const HOUR_MS = 60 * 60 * 1000;
const SUMMER_OFFSET_HOURS = 3;
const WINTER_OFFSET_HOURS = 2;

export function dateInJerusalem(instant: Date): IsoDate {
  const [day, month, year] = dayFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** The instant at which Jerusalem's clocks show this hour, or the next one if they skip it. */
export function instantInJerusalem(date: IsoDate, hour: number): Date {
  const withOffset = (offset: number) => new Date(Date.parse(date) + (hour - offset) * HOUR_MS);
  const ifSummer = withOffset(SUMMER_OFFSET_HOURS);
  // Modulo 12, because a phone's 12-hour setting can override the locale.
  const isSummer = parseInt(hourFormat.format(ifSummer), 10) % 12 === hour % 12;
  return isSummer ? ifSummer : withOffset(WINTER_OFFSET_HOURS);
}
