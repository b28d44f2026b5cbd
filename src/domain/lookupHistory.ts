import { z } from 'zod';

import { registrySeriesSchema } from './plate';

const MAX_ENTRIES = 10;

export const historyEntrySchema = z.object({
  plate: z.string(),
  series: registrySeriesSchema,
  label: z.string(),
  viewedAt: z.iso.datetime(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Newest first, with each vehicle once. */
export function addToHistory(history: HistoryEntry[], entry: HistoryEntry): HistoryEntry[] {
  const others = history.filter(
    ({ plate, series }) => plate !== entry.plate || series !== entry.series,
  );
  return [entry, ...others].slice(0, MAX_ENTRIES);
}
