import { t } from './i18n';

/** `2027-01-07` is 07/01/2027, and `2027-01` is 01/2027. */
export function formatDate(date: string): string {
  return date.split('-').reverse().join('/');
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(number: number): string {
  return numberFormat.format(number);
}

export function formatKm(km: number): string {
  return t('units.km', { km: formatNumber(km) });
}

export function formatShekels(amount: number): string {
  return `₪${formatNumber(amount)}`;
}

const LONGEST_YEAR_DAYS = 366;

/** Every save words some three hundred countdowns for the widget, and plurals are slow. */
const daysLeftWords = new Map<number, string>();

export function formatDaysLeft(days: number): string {
  const words = daysLeftWords.get(days) ?? wordDaysLeft(days);
  daysLeftWords.set(days, words);
  return words;
}

function wordDaysLeft(days: number): string {
  if (days === 0) return t('units.today');
  if (days > 0) return t('units.inDays', { count: days });
  const years = Math.floor(-days / LONGEST_YEAR_DAYS);
  return years > 0 ? t('units.yearsLate', { count: years }) : t('units.daysLate', { count: -days });
}

/** Puts a dash after the area code, or after `1-800` and its like. */
export function formatPhone(digits: string): string {
  return digits.replace(/^(0\d\d?)(\d{7})$/, '$1-$2').replace(/^1(\d{3})/, '1-$1-');
}

export function formatHand(hand: number): string {
  const ordinals: readonly string[] = t('units.handOrdinals', { returnObjects: true });
  return t('units.hand', { ordinal: ordinals[hand - 1] ?? String(hand) });
}

const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_LETTER_ISOLATE = '\u2068';
const END_OF_ISOLATE = '\u2069';

/** Keeps a number or a Latin name from reordering the Hebrew around it. */
export function isolate(text: string): string {
  // Left to its first letter, "BMW של אבא" would be laid out as English.
  const opening = /[א-ת]/.test(text) ? RIGHT_TO_LEFT_ISOLATE : FIRST_LETTER_ISOLATE;
  return opening + text + END_OF_ISOLATE;
}

/** Joins those of the parts that are known into one line. */
export function joinFacts(...parts: (string | number | null | false | undefined)[]): string {
  return parts
    .filter(Boolean)
    .map((part) => isolate(String(part)))
    .join(' · ');
}

/** Android lays a paragraph out by its first letter, which in the ministry's text may be Latin. */
export function asHebrewParagraph(text: string): string {
  return `\u200f${text}`;
}
