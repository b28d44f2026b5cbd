import { PLATES_PER_REQUEST } from '../../api/client';

/** Asks about many plates in few requests. A failed request costs only its own plates. */
export async function askInBatches<Value>(
  plates: string[],
  ask: (batch: string[]) => Promise<Map<string, Value>>,
) {
  const answers = new Map<string, Value>();
  const unanswered = new Set<string>();

  const batches = Array.from(
    { length: Math.ceil(plates.length / PLATES_PER_REQUEST) },
    (_, index) => plates.slice(index * PLATES_PER_REQUEST, (index + 1) * PLATES_PER_REQUEST),
  );
  await Promise.all(
    batches.map(async (batch) => {
      try {
        for (const [plate, value] of await ask(batch)) answers.set(plate, value);
      } catch {
        for (const plate of batch) unanswered.add(plate);
      }
    }),
  );
  return { answers, unanswered };
}
