import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { ConfirmSheet } from './ConfirmSheet';
import { useLoadProblem, type SavedStoreName } from '../hooks/useLoadProblem';

/** Shows nothing while the stored value is in order. */
export function LoadProblemBanner({ store }: { store: SavedStoreName }) {
  const { t } = useTranslation();
  const { problem, retry, startOver } = useLoadProblem(store);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!problem) return null;

  const actions = {
    unreadable: { label: t('actions.retry'), onPress: retry },
    damaged: { label: t('storage.startOver'), onPress: () => setIsConfirming(true) },
    newer: undefined,
  };
  return (
    <>
      <Banner
        tone="danger"
        icon="database"
        title={t(`storage.title.${store}`)}
        body={t(`storage.problem.${problem}`)}
        action={actions[problem]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('storage.startOverTitle')}
          body={t('storage.startOverBody')}
          confirmLabel={t('storage.startOver')}
          onConfirm={startOver}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
