import { readAmount } from './cells';
import type { Registry } from './client';
import type { FeeBasis } from '../domain/report/findings';
import type { ModelKey } from '../domain/report/record';

export async function fetchListPrice(registry: Registry, key: ModelKey): Promise<number | null> {
  const [row] = await registry.search('prices', key);
  return readAmount(row?.price);
}

export async function fetchFeeBasis(registry: Registry, key: ModelKey): Promise<FeeBasis | null> {
  const [row] = await registry.search('models', key);
  return row ? { feeGroup: readAmount(row.feeGroup), weightKg: readAmount(row.weightKg) } : null;
}
