import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useAppNavigation } from '../../routes';

/** While on, it asks before the screen is left. */
export function DiscardGuard({ isOn }: { isOn: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [held, setHeld] = useState<{ action: NavigationAction; at: number } | null>(null);
  usePreventRemove(isOn, ({ data }) => setHeld({ action: data.action, at: Date.now() }));

  if (!held) return null;
  return (
    <ConfirmSheet
      // iOS drops a sheet that opens over another, so each attempt to leave opens a new one.
      key={held.at}
      title={t('form.discardTitle')}
      body={t('form.discardBody')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      onConfirm={() => navigation.dispatch(held.action)}
      onClose={() => setHeld(null)}
    />
  );
}
