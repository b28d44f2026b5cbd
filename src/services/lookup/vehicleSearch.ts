import { requireFullTable, type Registry } from '../../api/client';
import { isArchive } from '../../api/tables';
import { fetchVehicleRecords } from '../../api/vehicles';
import type { RegistrySeries } from '../../domain/plate';
import type { VehicleRecord, VehicleTable } from '../../domain/report/record';

const OTHER_ACTIVE_TABLES: VehicleTable[] = [
  'motorcycle',
  'heavy',
  'personalImport',
  'publicTransport',
];
const RETIRED_TABLES: VehicleTable[] = [
  'inactive',
  'inactiveNoModel',
  'cancelled',
  'cancelled2010',
  'cancelled2000',
];
const ROAD_TABLES: VehicleTable[] = ['private', ...OTHER_ACTIVE_TABLES, ...RETIRED_TABLES];

/** Tables without dates, and where an import or a bus of theirs has a second row with them. */
const DATED_TWINS: Partial<Record<VehicleTable, VehicleTable[]>> = {
  motorcycle: ['personalImport'],
  heavy: ['personalImport', 'publicTransport'],
};

export type VehicleSearch = ReturnType<typeof createVehicleSearch>;

/** Looks for one number in the tables that say a vehicle exists, asking each at most once. */
export function createVehicleSearch(registry: Registry, plate: string) {
  const recordIn = oncePerTable(async (table) => {
    const records = await fetchVehicleRecords(registry, table, [plate]);
    return records.get(plate) ?? null;
  });
  const requireFull = oncePerTable(async (table) => {
    if (!isArchive(table)) await requireFullTable(registry, table);
  });

  /** Asks all at once, and waits only for the hit and the tables that outrank it. */
  async function firstHit(tables: VehicleTable[]): Promise<VehicleRecord | null> {
    for (const answer of tables.map(recordIn)) {
      const record = await answer;
      if (record) return record;
    }
    return null;
  }

  async function findRoadVehicle(): Promise<VehicleRecord | null> {
    const listed = (await recordIn('private')) ?? (await firstHit(OTHER_ACTIVE_TABLES));
    if (listed?.standing === 'active') return listed;

    // "Off the road" and "no such vehicle" rest on misses, so size checks join the last round.
    const sizeChecks = ROAD_TABLES.map(requireFull);
    const record = listed ?? (await firstHit(RETIRED_TABLES));
    const missCount = record ? ROAD_TABLES.indexOf(record.table) : ROAD_TABLES.length;
    await Promise.all(sizeChecks.slice(0, missCount));
    return record;
  }

  async function findEquipment(): Promise<VehicleRecord | null> {
    const record = await recordIn('equipment');
    if (!record) await requireFull('equipment');
    return record;
  }

  return {
    /** Null only when the number is surely not listed. Rejects when that cannot be known. */
    find: (series: RegistrySeries) => (series === 'road' ? findRoadVehicle() : findEquipment()),

    async findDatedRecord(record: VehicleRecord): Promise<VehicleRecord | null> {
      const dated = await firstHit(DATED_TWINS[record.table] ?? []);
      const isBus = record.table === 'heavy' && /^M[23]/.test(record.euCategory ?? '');
      if (!dated && isBus) await requireFull('publicTransport');
      return dated;
    },
  };
}

function oncePerTable<Answer>(ask: (table: VehicleTable) => Promise<Answer>) {
  const answers = new Map<VehicleTable, Promise<Answer>>();
  return (table: VehicleTable): Promise<Answer> => {
    const answer = answers.get(table) ?? ask(table);
    answers.set(table, answer);
    // An outranked table is never awaited, and its failure is no unhandled rejection.
    answer.catch(() => {});
    return answer;
  };
}
