import { useTranslation } from 'react-i18next';

import { RestoreSheet } from './RestoreSheet';
import { LoadProblemBanner } from '../../components/LoadProblemBanner';
import { LinkRow, RowGroup } from '../../components/RowGroup';
import { useBackup } from '../../hooks/useBackup';
import { useLoadProblem } from '../../hooks/useLoadProblem';

export function BackupSettings() {
  const { t } = useTranslation();
  const { share, pickFile, preview, dismissPreview, restore } = useBackup();
  const { problem } = useLoadProblem('garage');

  // A backup of a list that did not open would be an empty file that looks like a good one.
  if (problem) return <LoadProblemBanner store="garage" />;
  return (
    <>
      <RowGroup title={t('backup.title')}>
        <LinkRow
          icon="upload"
          title={t('backup.share')}
          detail={t('backup.shareBody')}
          onPress={share}
        />
        <LinkRow
          icon="download"
          title={t('backup.restore')}
          detail={t('backup.restoreBody')}
          onPress={pickFile}
        />
      </RowGroup>
      {preview && <RestoreSheet preview={preview} onRestore={restore} onClose={dismissPreview} />}
    </>
  );
}
