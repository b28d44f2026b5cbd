import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Bullet } from '../../components/Bullet';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { MAX_BACKUP_MB, type Backup } from '../../domain/backup/backupFile';
import { vehicleName } from '../../domain/garage/vehicle';
import type { RestorePreview } from '../../hooks/useBackup';
import { formatNumber, isolate } from '../../i18n/format';

const NAMES_SHOWN = 5;

interface RestoreSheetProps {
  preview: RestorePreview;
  onRestore(backup: Backup): Promise<void>;
  onClose(): void;
}

/** Says what a restore would add, or why the file cannot be restored. */
export function RestoreSheet({ preview, onRestore, onClose }: RestoreSheetProps) {
  const { t } = useTranslation();

  if (!preview.ok) {
    return (
      <Sheet title={t('backup.problemTitle')} onClose={onClose}>
        <AppText>
          {t(`backup.problem.${preview.problem}`, { maxMb: String(MAX_BACKUP_MB) })}
        </AppText>
        <Button variant="secondary" label={t('actions.confirm')} onPress={onClose} />
      </Sheet>
    );
  }

  const { added, alreadyListed, addedDeadlines } = preview.plan;
  const unnamed = added.length - NAMES_SHOWN;
  return (
    <Sheet title={t('backup.restore')} onClose={onClose}>
      <Column gap="xs">
        <AppText variant="strong">{t('backup.adds', { count: added.length })}</AppText>
        {added.slice(0, NAMES_SHOWN).map((vehicle) => (
          <Bullet key={vehicle.id} text={isolate(vehicleName(vehicle))} />
        ))}
        {unnamed > 0 && <AppText>{t('backup.andMore', { more: formatNumber(unnamed) })}</AppText>}
        {alreadyListed > 0 && (
          <AppText>{t('backup.alreadyListed', { count: alreadyListed })}</AppText>
        )}
        {addedDeadlines > 0 && (
          <AppText>{t('backup.addsDates', { count: addedDeadlines })}</AppText>
        )}
      </Column>
      <AppText variant="caption" tone="muted">
        {t('backup.preferencesNote')}
      </AppText>
      <Button label={t('backup.confirm')} onPress={() => onRestore(preview.backup)} />
      <Button variant="secondary" label={t('actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}
