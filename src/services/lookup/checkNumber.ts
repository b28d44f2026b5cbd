import { createVehicleSearch } from './vehicleSearch';
import type { Registry } from '../../api/client';
import type { RegistrySeries } from '../../domain/plate';
import type { VehicleRecord } from '../../domain/report/record';

export type NumberCheck =
  | { outcome: 'found'; listing: VehicleRecord }
  | { outcome: 'notFound' | 'unreachable'; listing?: undefined };

/**
 * As much of a lookup as adding a vehicle needs: which vehicle it is, and until when it is
 * valid.
 */
export async function checkNumber(
  registry: Registry,
  plate: string,
  series: RegistrySeries,
): Promise<NumberCheck> {
  const search = createVehicleSearch(registry, plate);
  try {
    const record = await search.find(series);
    if (!record) return { outcome: 'notFound' };
    const { table, validUntil, standing } = (await search.findDatedRecord(record)) ?? record;
    return { outcome: 'found', listing: { ...record, table, validUntil, standing } };
  } catch {
    return { outcome: 'unreachable' };
  }
}
