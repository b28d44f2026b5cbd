import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppCore } from './useAppCore';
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
import { TooLargeError } from '../services/storage/storedFormat';
import type { AppCore } from '../store/appCore';

export type RestorePreview =
  | { ok: true; backup: Backup; plan: RestorePlan }
  | { ok: false; problem: BackupProblem | 'listTooLarge' | 'unreadable' };

/** Null when the user picks no file. */
async function previewPickedFile({ services, garage }: AppCore): Promise<RestorePreview | null> {
  try {
    const file = await services.sharing.pickFile();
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
  const core = useAppCore();
  const { garage, settings, reminders, services } = core;
  const toast = useToast();
  const reportedSave = useReportedSave();
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function share() {
    const now = new Date();
    const text = writeBackup(garage.getState().data, settings.getState().data, now);
    await services.sharing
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
    void core.sync();
  }

  return {
    share,
    preview,
    pickFile: async () => setPreview(await previewPickedFile(core)),
    dismissPreview: () => setPreview(null),
    restore,
  };
}
