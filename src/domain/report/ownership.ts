import { z } from 'zod';

import { compareDates, monthsBetween } from '../calendar';

export const ownerTypeSchema = z.enum([
  'private',
  'company',
  'leasing',
  'rental',
  'dealer',
  'other',
]);
export type OwnerType = z.infer<typeof ownerTypeSchema>;

/** The ministry records only the month of a transfer, so `startDate` is `YYYY-MM`. */
export const ownershipSchema = z.object({
  type: ownerTypeSchema,
  startDate: z.string().nullable(),
});
export type Ownership = z.infer<typeof ownershipSchema>;

/**
 * Oldest first. The ministry's order inside a month is unreliable: a dealer goes before the buyer,
 * except that the vehicle's current type of owner closes the last month.
 */
export function orderOwnerships(ownerships: Ownership[], current: OwnerType | null): Ownership[] {
  const monthOf = (ownership: Ownership) => ownership.startDate ?? '';
  const lastMonth = ownerships.map(monthOf).sort().at(-1);
  const placeInMonth = (ownership: Ownership) => {
    if (monthOf(ownership) === lastMonth && ownership.type === current) return 2;
    return ownership.type === 'dealer' ? 0 : 1;
  };
  return [...ownerships].sort(
    (a, b) => compareDates(monthOf(a), monthOf(b)) || placeInMonth(a) - placeInMonth(b),
  );
}

/** A stop at a dealer does not count as a "hand". */
export function isOwner(ownership: Ownership): boolean {
  return ownership.type !== 'dealer';
}

export function countOwners(ownerships: Ownership[]): number {
  return ownerships.filter(isOwner).length;
}

/** The largest number of owners who took the vehicle over within one span of this length. */
export function mostOwnersWithin(months: number, ownerships: Ownership[]): number {
  const starts = ownerships.filter(isOwner).flatMap(({ startDate }) => startDate ?? []);
  const ownersFrom = (first: string) =>
    starts.filter((start) => start >= first && monthsBetween(first, start) <= months).length;
  return Math.max(0, ...starts.map(ownersFrom));
}
