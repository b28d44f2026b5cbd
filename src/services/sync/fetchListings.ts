import { askInBatches } from './batches';
import { isTableFull, type Registry } from '../../api/client';
import { fetchVehicleRecords } from '../../api/vehicles';
import type { Listing } from '../../domain/garage/registryNews';
import type { Vehicle } from '../../domain/garage/vehicle';
import type { VehicleTable } from '../../domain/report/record';

const DATED_TABLES: VehicleTable[] = ['private', 'personalImport', 'publicTransport'];
/** Where else a vehicle may be: these hold no date, or only a lapsed one. */
const OTHER_TABLES: VehicleTable[] = ['motorcycle', 'heavy', 'inactive'];

/** The one table in which nearly every sync finds the vehicle. */
function usualTable({ kind, testTable }: Vehicle): VehicleTable {
  if (kind === 'equipment') return 'equipment';
  return testTable && DATED_TABLES.includes(testTable) ? testTable : 'private';
}

/** A vehicle that is known to have no date can only gain one. */
function possibleTables({ kind, testSource, make }: Vehicle): VehicleTable[] {
  if (kind === 'equipment') return ['equipment'];
  if (testSource === 'manual' && make !== null) return DATED_TABLES;
  return [...DATED_TABLES, ...OTHER_TABLES];
}

function unaskedTables(vehicle: Vehicle): VehicleTable[] {
  return possibleTables(vehicle).filter((table) => table !== usualTable(vehicle));
}

/** Each vehicle's row, or null where it surely has none. One with no sure answer is left out. */
export async function fetchListings(
  registry: Registry,
  vehicles: Vehicle[],
): Promise<Map<Vehicle, Listing | null>> {
  const listings = new Map<Vehicle, Listing | null>();
  const absent: Vehicle[] = [];

  const usualRow = await askTables(registry, vehicles, (vehicle) => [usualTable(vehicle)]);
  for (const vehicle of vehicles) {
    const row = usualRow(vehicle, usualTable(vehicle));
    if (row?.standing === 'active') listings.set(vehicle, row);
    else if (row !== undefined) absent.push(vehicle);
  }

  // Checked first, so that an emptied table does not send a whole fleet through all the others.
  const fullUsual = await fullAmong(registry, absent.map(usualTable));
  const elsewhere = absent.filter((vehicle) => fullUsual.includes(usualTable(vehicle)));
  const [otherRow, fullOthers] = await Promise.all([
    askTables(registry, elsewhere, unaskedTables),
    fullAmong(registry, elsewhere.flatMap(unaskedTables)),
  ]);

  for (const vehicle of elsewhere) {
    const rows = possibleTables(vehicle).map((table) => {
      if (table === usualTable(vehicle)) return usualRow(vehicle, table);
      return fullOthers.includes(table) ? otherRow(vehicle, table) : undefined;
    });
    // As in a lookup, the first table that is not a sure miss decides.
    const deciding = rows.find((row) => row !== null);
    if (deciding) listings.set(vehicle, deciding);
    if (rows.every((row) => row === null)) listings.set(vehicle, null);
  }
  return listings;
}

/**
 * One round of requests. Returns a reader that gives a row, null for none, or undefined
 * for a failure.
 */
async function askTables(
  registry: Registry,
  vehicles: Vehicle[],
  tablesOf: (vehicle: Vehicle) => VehicleTable[],
) {
  const answers = new Map<VehicleTable, Map<string, Listing | null>>();
  await Promise.all(
    [...new Set(vehicles.flatMap(tablesOf))].map(async (table) => {
      const plates = vehicles
        .filter((vehicle) => tablesOf(vehicle).includes(table))
        .map(({ plate }) => plate);
      answers.set(
        table,
        await askInBatches(plates, (batch) => fetchVehicleRecords(registry, table, batch)),
      );
    }),
  );
  return (vehicle: Vehicle, table: VehicleTable) => answers.get(table)?.get(vehicle.plate);
}

async function fullAmong(registry: Registry, tables: VehicleTable[]): Promise<VehicleTable[]> {
  const distinct = [...new Set(tables)];
  const areFull = await Promise.all(distinct.map((table) => isTableFull(registry, table)));
  return distinct.filter((_, index) => areFull[index]);
}
