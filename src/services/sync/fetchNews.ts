import { askInBatches } from './batches';
import { fetchListings } from './fetchListings';
import { isTableFull, type Registry } from '../../api/client';
import { fetchOpenRecalls } from '../../api/recalls';
import type { RegistryNews } from '../../domain/garage/registryNews';
import { identityOf, type Vehicle } from '../../domain/garage/vehicle';
import type { Recall } from '../../domain/report/findings';

/** The news is keyed by number, so a vehicle whose number changes meanwhile gets none of it. */
export async function fetchNews(registry: Registry, vehicles: Vehicle[]) {
  const registered = vehicles.filter(({ kind }) => kind !== 'boat');
  const roadPlates = registered
    .filter(({ kind }) => kind !== 'equipment')
    .map(({ plate }) => plate);
  const [listings, recalls] = await Promise.all([
    fetchListings(registry, registered),
    fetchRecalls(registry, roadPlates),
  ]);

  const byIdentity = new Map<string, RegistryNews>();
  for (const vehicle of registered) {
    byIdentity.set(identityOf(vehicle), {
      listing: listings.get(vehicle),
      recalls: vehicle.kind === 'equipment' ? [] : recalls.get(vehicle.plate),
    });
  }
  const isComplete = [...byIdentity.values()].every(
    (news) => news.listing !== undefined && news.recalls !== undefined,
  );
  return { byIdentity, isComplete };
}

/** A part-filled table would clear a recall and then make it new again, so none of it is used. */
async function fetchRecalls(registry: Registry, plates: string[]): Promise<Map<string, Recall[]>> {
  if (plates.length === 0) return new Map();
  const [answers, isFull] = await Promise.all([
    askInBatches(plates, (batch) => fetchOpenRecalls(registry, batch)),
    isTableFull(registry, 'openRecalls'),
  ]);
  return isFull ? answers : new Map();
}
