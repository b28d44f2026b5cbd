import { readCode, readDate, readText } from './cells';
import type { Registry } from './client';
import type { Recall, RecallNotice } from '../domain/report/findings';
import { firstPhoneNumber } from '../domain/report/phoneNumber';

/** One request. The answer has a list, possibly empty, for each of the plates. */
export async function fetchOpenRecalls(
  registry: Registry,
  plates: string[],
): Promise<Map<string, Recall[]>> {
  const recalls = new Map(plates.map((plate): [string, Recall[]] => [plate, []]));
  for (const row of await registry.search('openRecalls', { plate: plates })) {
    const plate = readCode(row.plate);
    if (plate === null) throw new Error('An open recall has no vehicle number');
    recalls.get(plate)?.push({
      code: readCode(row.code) ?? '',
      description: readText(row.description) ?? '',
      openedDate: readDate(row.opened),
    });
  }
  return recalls;
}

export async function fetchRecallNotices(
  registry: Registry,
  recalls: Recall[],
): Promise<RecallNotice[]> {
  const codes = recalls.map(({ code }) => code).filter(Boolean);
  if (codes.length === 0) return [];
  const rows = await registry.search('recallNotices', { code: codes });
  return rows.map((row) => ({
    code: readCode(row.code) ?? '',
    importer: readText(row.importer),
    phone: firstPhoneNumber(readText(row.phone) ?? ''),
  }));
}
