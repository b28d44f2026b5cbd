import { readDate } from './cells';
import type { Registry } from './client';
import { readTowHook } from './terms';
import type { Parts } from '../domain/report/findings';
import type { TowHook } from '../domain/report/record';

export async function fetchTowHook(registry: Registry, plate: string): Promise<TowHook | null> {
  const [row] = await registry.search('continuation', { plate });
  return readTowHook(row?.towHook);
}

export async function fetchSafetyRetrofit(registry: Registry, plate: string): Promise<boolean> {
  const rows = await registry.search('safetyRetrofit', { plate });
  return rows.length > 0;
}

export async function fetchParticleFilter(
  registry: Registry,
  plate: string,
): Promise<Parts['particleFilter']> {
  const [row] = await registry.search('particleFilter', { plate });
  return row ? { fittedOn: readDate(row.fittedOn) } : null;
}
