import type { Findings } from './findings';

export function sourcesOf({ record, parts }: Findings): string[] {
  const tables = [
    record.table,
    parts.datedRecord?.table,
    parts.history && 'history',
    parts.ownership?.[0] && 'ownership',
    parts.openRecalls?.[0] && 'openRecalls',
    parts.recallNotices?.[0] && 'recallNotices',
    parts.towHook && 'continuation',
    parts.safetyRetrofit && 'safetyRetrofit',
    parts.particleFilter && 'particleFilter',
    parts.price && 'prices',
    parts.feeBasis && 'models',
  ];
  return tables.filter((table) => typeof table === 'string');
}
