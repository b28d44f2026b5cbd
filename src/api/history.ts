import { readAmount, readDate, readFlag, readMonth } from './cells';
import type { Registry, Row } from './client';
import { readBackgrounds, readOrigin, readOwnerType } from './terms';
import type { Change, History } from '../domain/report/findings';
import type { Ownership } from '../domain/report/ownership';

const NAMED_CHANGES = ['lpg', 'colour', 'tyres'] as const;

export async function fetchHistory(registry: Registry, plate: string): Promise<History | null> {
  const [row] = await registry.search('history', { plate });
  if (!row) return null;
  return {
    odometerKm: readAmount(row.odometerKm),
    firstRegistration: readDate(row.firstRegistration),
    origin: readOrigin(row.origin),
    backgrounds: readBackgrounds(row.origin),
    changes: changesOf(row),
  };
}

/** The "structural" flag is also raised by each named change: a repaint is no chassis work. */
function changesOf(row: Row<'history'>): Change[] | null {
  const named = NAMED_CHANGES.filter((change) => readFlag(row[change]));
  if (named.length > 0) return named;
  const isStructural = readFlag(row.structure);
  if (isStructural === null) return null;
  return isStructural ? ['structure'] : [];
}

export async function fetchOwnerships(registry: Registry, plate: string): Promise<Ownership[]> {
  const rows = await registry.search('ownership', { plate });
  return rows.map((row) => ({
    type: readOwnerType(row.ownerType) ?? 'other',
    startDate: readMonth(row.month),
  }));
}
