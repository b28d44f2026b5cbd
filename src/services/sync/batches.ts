import { PLATES_PER_REQUEST } from '../../api/client';

/** Asks about many plates in few requests. The plates of a failed request are left out. */
export async function askInBatches<Value>(
  plates: string[],
  ask: (batch: string[]) => Promise<Map<string, Value>>,
): Promise<Map<string, Value>> {
  const requests: Promise<Map<string, Value>>[] = [];
  for (let start = 0; start < plates.length; start += PLATES_PER_REQUEST) {
    requests.push(ask(plates.slice(start, start + PLATES_PER_REQUEST)));
  }
  const results = await Promise.allSettled(requests);
  return new Map(
    results.flatMap((result) => (result.status === 'fulfilled' ? [...result.value] : [])),
  );
}
