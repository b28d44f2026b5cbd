import type { VehicleSearch } from './vehicleSearch';
import { fetchParticleFilter, fetchSafetyRetrofit, fetchTowHook } from '../../api/addOns';
import { isTableFull, requireFullTable, type Registry } from '../../api/client';
import { fetchHistory, fetchOwnerships } from '../../api/history';
import { fetchListPrice, fetchFeeBasis } from '../../api/models';
import { fetchOpenRecalls, fetchRecallNotices } from '../../api/recalls';
import type { Findings, PartName, Parts } from '../../domain/report/findings';
import { isCoveredByHistory, mayHaveHistory, type VehicleRecord } from '../../domain/report/record';

export type PartLoaders = { [Name in PartName]: (soFar: Findings) => Promise<Parts[Name]> };

/**
 * A table is asked only if it can hold this kind of vehicle. Where a row should be there and is
 * not, the table's size tells a missing value from an outage.
 */
export function createPartLoaders(
  registry: Registry,
  search: VehicleSearch,
  record: VehicleRecord,
): PartLoaders {
  const { plate, modelKey } = record;
  const isPrivate = record.table === 'private';
  const shouldHaveHistory = isCoveredByHistory(record);

  return {
    datedRecord: () => search.findDatedRecord(record),

    async history() {
      const history = mayHaveHistory(record) ? await fetchHistory(registry, plate) : null;
      if (!history && shouldHaveHistory) await requireFullTable(registry, 'history');
      return history;
    },

    async ownership() {
      const ownerships = mayHaveHistory(record) ? await fetchOwnerships(registry, plate) : [];
      if (ownerships.length === 0 && shouldHaveHistory) {
        await requireFullTable(registry, 'ownership');
      }
      return ownerships;
    },

    async openRecalls() {
      if (record.table === 'equipment') return [];
      // Most answers are empty, so the size check goes out with the request and not after it.
      const isFull = isTableFull(registry, 'openRecalls');
      const recalls = (await fetchOpenRecalls(registry, [plate])).get(plate) ?? [];
      if (recalls.length === 0 && !(await isFull)) throw new Error('The recalls table is not full');
      return recalls;
    },

    async recallNotices({ parts }) {
      if (!parts.openRecalls) throw new Error('The recalls did not load');
      return fetchRecallNotices(registry, parts.openRecalls);
    },

    async towHook() {
      if (!isPrivate) return null;
      const towHook = await fetchTowHook(registry, plate);
      if (!towHook) await requireFullTable(registry, 'continuation');
      return towHook;
    },

    safetyRetrofit: async () => isPrivate && fetchSafetyRetrofit(registry, plate),

    async particleFilter() {
      const isRoadDiesel = record.table !== 'equipment' && record.fuelClass === 'diesel';
      return isRoadDiesel ? fetchParticleFilter(registry, plate) : null;
    },

    async price() {
      if (!modelKey) return null;
      const price = await fetchListPrice(registry, modelKey);
      if (!price) await requireFullTable(registry, 'prices');
      return price;
    },

    async feeBasis() {
      if (!modelKey) return null;
      const feeBasis = await fetchFeeBasis(registry, modelKey);
      if (!feeBasis) await requireFullTable(registry, 'models');
      return feeBasis;
    },
  };
}
