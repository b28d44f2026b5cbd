import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppCore, useServices } from './useAppCore';
import { useReportedSave } from './useReportedSave';
import { useToast } from './useToast';
import {
  isTooLargeForBackup,
  parseBackup,
  writeBackup,
  type Backup,
  type BackupProblem,
} from '../domain/backup/backupFile';
import type { RestorePlan } from '../domain/backup/restore';
import { dateInJerusalem } from '../domain/jerusalem';
import type { Sharing } from '../services/sharing/Sharing';
import { TooLargeError } from '../services/storage/storedFormat';
import type { GarageStore } from '../store/garageStore';

export type RestorePreview =
  | { ok: true; backup: Backup; plan: RestorePlan }
  | { ok: false; problem: BackupProblem | 'listTooLarge' | 'unreadable' };

/** Null when the user picks no file. */
async function previewPickedFile(
  sharing: Sharing,
  garage: GarageStore,
): Promise<RestorePreview | null> {
  try {
    const file = await sharing.pickFile();
    if (!file) return null;
    if (isTooLargeForBackup(file.sizeBytes)) return { ok: false, problem: 'fileTooLarge' };
    const parsed = parseBackup(await file.readText());
    return parsed.ok ? { ...parsed, plan: garage.previewRestore(parsed.backup.vehicles) } : parsed;
  } catch (error) {
    return { ok: false, problem: error instanceof TooLargeError ? 'listTooLarge' : 'unreadable' };
  }
}

export function useBackup() {
  const { t } = useTranslation();
  const { garage, settings, reminders, sync } = useAppCore();
  const { sharing } = useServices();
  const toast = useToast();
  const reportedSave = useReportedSave();
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function share() {
    const now = new Date();
    const text = writeBackup(garage.getState().data, settings.getState().data, now);
    await sharing
      .shareJsonFile(`betokef-backup-${dateInJerusalem(now)}.json`, text)
      .catch(() => toast('danger', t('failure.share')));
  }

  async function restore({ vehicles, preferences }: Backup) {
    const isSaved = await reportedSave(garage.restore(vehicles));
    setPreview(null);
    if (!isSaved) return;
    await settings
      .update((current) => ({ ...current, ...preferences }))
      .then(() => toast('success', t('backup.restored')))
      .catch(() => toast('danger', t('backup.preferencesFailed')));
    void reminders.requestPermissionIfFirstDeadline();
    // The file may be older than the vehicles' last tests.
    void sync();
  }

  return {
    share,
    preview,
    pickFile: async () => setPreview(await previewPickedFile(sharing, garage)),
    dismissPreview: () => setPreview(null),
    restore,
  };
}
