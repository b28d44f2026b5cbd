import { readAmount } from './cells';
import type { Registry } from './client';
import type { Model } from '../domain/report/findings';
import type { ModelKey } from '../domain/report/record';

export async function fetchListPrice(registry: Registry, key: ModelKey): Promise<number | null> {
  const [row] = await registry.search('prices', key);
  return readAmount(row?.price);
}

export async function fetchModel(registry: Registry, key: ModelKey): Promise<Model | null> {
  const [row] = await registry.search('models', key);
  return row ? { feeGroup: readAmount(row.feeGroup), weightKg: readAmount(row.weightKg) } : null;
}
