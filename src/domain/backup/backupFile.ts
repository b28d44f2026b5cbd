import { z } from 'zod';

import { deadlineKindsOf } from '../garage/deadline';
import { vehicleSchema, type Vehicle } from '../garage/vehicle';
import { parseJson } from '../json';
import { parsePlate } from '../plate';
import { preferencesSchema, type Settings } from '../settings';
import { seriesOf } from '../vehicleKind';

const FORMAT = 'betokef-backup';
const VERSION = 1;
export const MAX_BACKUP_MB = 5;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

const backupSchema = z.object({
  preferences: preferencesSchema,
  vehicles: z.array(vehicleSchema.refine(hasValidNumber).refine(hasFittingDeadlines)),
});
export type Backup = z.infer<typeof backupSchema>;

export type BackupProblem = 'fileTooLarge' | 'empty' | 'notBackup' | 'cutOff' | 'newer' | 'damaged';
type ParsedBackup = { ok: true; backup: Backup } | { ok: false; problem: BackupProblem };

export function writeBackup(vehicles: Vehicle[], settings: Settings, now: Date): string {
  // Parsing keeps the preferences only, so the install ID stays on the phone.
  const preferences = preferencesSchema.parse(settings);
  const file = {
    format: FORMAT,
    version: VERSION,
    exportedAt: now.toISOString(),
    preferences,
    vehicles,
  };
  return JSON.stringify(file, null, 2);
}

export function isTooLargeForBackup(bytes: number): boolean {
  return bytes > MAX_BACKUP_MB * 1024 * 1024;
}

export function parseBackup(fileText: string): ParsedBackup {
  // Trimming also drops the byte order mark that some editors add.
  const text = fileText.trim();
  if (text === '') return { ok: false, problem: 'empty' };

  const json = parseJson(text);
  if (json === undefined && text.includes(FORMAT)) return { ok: false, problem: 'cutOff' };

  const header = headerSchema.safeParse(json).data;
  if (!header) return { ok: false, problem: 'notBackup' };
  if (header.version > VERSION) return { ok: false, problem: 'newer' };

  const backup = backupSchema.safeParse(json).data;
  return backup ? { ok: true, backup } : { ok: false, problem: 'damaged' };
}

/** One bad number would make the registry refuse the whole batch that it is synced in. */
function hasValidNumber({ kind, plate }: Vehicle): boolean {
  const parsed = parsePlate(plate, seriesOf(kind));
  return parsed.ok && parsed.plate === plate;
}

function hasFittingDeadlines({ kind, deadlines }: Vehicle): boolean {
  const kinds = deadlines.map((deadline) => deadline.kind);
  return deadlineKindsOf(kind).filter((fitting) => kinds.includes(fitting)).length === kinds.length;
}
