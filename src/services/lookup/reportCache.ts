import { z } from 'zod';

import { compareDates } from '../../domain/calendar';
import type { RegistrySeries } from '../../domain/plate';
import { findingsSchema } from '../../domain/report/findings';
import { createQueue } from '../queue';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { decode, encode, type StoredFormat } from '../storage/storedFormat';

const KEY_PREFIX = 'betokef.report.';
const FRESH_FOR_MS = 24 * 60 * 60 * 1000;
/**
 * With `maxBytes`, this keeps the cache under 1 MB of the 6 MB that it shares with the
 * vehicles.
 */
export const MAX_CACHED_REPORTS = 30;

const entrySchema = z.object({ checkedAt: z.iso.datetime(), findings: findingsSchema.nullable() });
type CacheEntry = z.infer<typeof entrySchema>;

const FORMAT: StoredFormat<CacheEntry> = { version: 1, schema: entrySchema, maxBytes: 32_000 };

export type ReportCache = ReturnType<typeof createReportCache>;

export function isFresh({ checkedAt }: CacheEntry): boolean {
  const age = Date.now() - Date.parse(checkedAt);
  return age >= 0 && age < FRESH_FOR_MS;
}

/** A slow lookup can land after a later one, and a refresh can lose sections that were known. */
function isBetter(saved: CacheEntry, incoming: CacheEntry): boolean {
  const isWhole = ({ findings }: CacheEntry) => !findings?.failed.length;
  return saved.checkedAt > incoming.checkedAt || (isWhole(saved) && !isWhole(incoming));
}

/** A report can be fetched again, so a cache that fails acts as an empty one. */
export function createReportCache(storage: KeyValueStorage) {
  const inTurn = createQueue();
  const keyOf = (series: RegistrySeries, plate: string) => `${KEY_PREFIX}${series}.${plate}`;

  async function cachedKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readEntry(key: string): Promise<CacheEntry | null> {
    const text = await storage.getItem(key).catch(() => null);
    const stored = text === null ? null : decode(FORMAT, text);
    return stored?.status === 'ready' ? stored.data : null;
  }

  async function makeRoomFor(key: string) {
    const others = (await cachedKeys()).filter((other) => other !== key);
    if (others.length < MAX_CACHED_REPORTS) return;
    const dated = await Promise.all(
      others.map(async (other) => ({
        key: other,
        checkedAt: (await readEntry(other))?.checkedAt ?? '',
      })),
    );
    const newestFirst = dated.sort((a, b) => compareDates(b.checkedAt, a.checkedAt));
    for (const old of newestFirst.slice(MAX_CACHED_REPORTS - 1)) await storage.removeItem(old.key);
  }

  async function writeEntry(key: string, entry: CacheEntry) {
    const current = await readEntry(key);
    if (current && isFresh(current) && isBetter(current, entry)) return;
    await makeRoomFor(key);
    await storage.setItem(key, encode(FORMAT, entry));
  }

  return {
    read: (series: RegistrySeries, plate: string) => readEntry(keyOf(series, plate)),
    write: (series: RegistrySeries, plate: string, entry: CacheEntry) =>
      inTurn(() => writeEntry(keyOf(series, plate), entry)).catch(() => {}),
    clear: () =>
      inTurn(async () => {
        for (const key of await cachedKeys()) await storage.removeItem(key);
      }),
  };
}
