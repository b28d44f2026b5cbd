import { askInBatches } from './batches';
import { isTableFull, type Registry } from '../../api/client';
import { fetchVehicleRecords } from '../../api/vehicles';
import type { Listing } from '../../domain/garage/registryNews';
import type { Vehicle } from '../../domain/garage/vehicle';
import type { VehicleTable } from '../../domain/report/record';

const DATED_ROAD_TABLES: VehicleTable[] = ['private', 'personalImport', 'publicTransport'];

function usualTable({ kind, testTable }: Vehicle): VehicleTable {
  return kind === 'equipment' ? 'equipment' : (testTable ?? 'private');
}

/** Where a vehicle may have turned up instead, as an inactive car does once it passes a test. */
function otherTables(vehicle: Vehicle): VehicleTable[] {
  if (vehicle.kind === 'equipment') return [];
  return DATED_ROAD_TABLES.filter((table) => table !== usualTable(vehicle));
}

/** Each vehicle's row, or null where it surely has none. A vehicle with no answer is left out. */
export async function fetchListings(
  registry: Registry,
  vehicles: Vehicle[],
): Promise<Map<Vehicle, Listing | null>> {
  const listings = new Map<Vehicle, Listing | null>();
  const failed = new Set<Vehicle>();
  const stillMissing = () =>
    vehicles.filter((vehicle) => !listings.has(vehicle) && !failed.has(vehicle));

  async function askTable(table: VehicleTable, asked: Vehicle[]) {
    const plates = asked.map(({ plate }) => plate);
    const { answers, unanswered } = await askInBatches(plates, (batch) =>
      fetchVehicleRecords(registry, table, batch),
    );
    for (const vehicle of asked) {
      const record = answers.get(vehicle.plate);
      if (record) listings.set(vehicle, record);
      if (unanswered.has(vehicle.plate)) failed.add(vehicle);
    }
  }

  const usualTables = [...new Set(vehicles.map(usualTable))];
  await Promise.all(
    usualTables.map((table) =>
      askTable(
        table,
        vehicles.filter((vehicle) => usualTable(vehicle) === table),
      ),
    ),
  );

  for (const table of usualTables) {
    const absent = stillMissing().filter((vehicle) => usualTable(vehicle) === table);
    if (absent.length > 0 && !(await isTableFull(registry, table))) {
      for (const vehicle of absent) failed.add(vehicle);
    }
  }

  for (const table of DATED_ROAD_TABLES) {
    await askTable(
      table,
      stillMissing().filter((vehicle) => otherTables(vehicle).includes(table)),
    );
  }

  for (const vehicle of stillMissing()) listings.set(vehicle, null);
  return listings;
}
