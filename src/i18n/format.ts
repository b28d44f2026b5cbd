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

/** Every save words some three hundred countdowns for the widget, and plurals are slow. */
const daysLeftWords = new Map<number, string>();

export function formatDaysLeft(days: number): string {
  const words = daysLeftWords.get(days) ?? wordDaysLeft(days);
  daysLeftWords.set(days, words);
  return words;
}

function wordDaysLeft(days: number): string {
  if (days === 0) return t('units.today');
  return days > 0 ? t('units.inDays', { count: days }) : t('units.daysLate', { count: -days });
}

export function formatHand(hand: number): string {
  const ordinals: readonly string[] = t('units.handOrdinals', { returnObjects: true });
  return t('units.hand', { ordinal: ordinals[hand - 1] ?? String(hand) });
}

/** Keeps a number or a Latin name from reordering the Hebrew around it. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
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
