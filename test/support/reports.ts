import { FakeMinistry, type TableRow } from '../../dev/registry/fakeMinistry';
import { createInProcessRegistry } from '../../dev/registry/inProcessRegistry';
import { carRows } from '../../dev/registry/rows';
import { lookUp } from '../../src/services/lookup/lookUp';

export const PLATE = 7654321;

/** The report that the app makes of these rows about PLATE. */
export async function reportOf(rows: TableRow[]) {
  const registry = createInProcessRegistry(new FakeMinistry(rows));
  const { matches } = await lookUp(registry, { plate: String(PLATE) });
  return matches[0].report;
}

export function carReport(details?: Parameters<typeof carRows>[1]) {
  return reportOf(carRows(PLATE, details));
}
