import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useAppNavigation } from '../../routes';

/** While on, it asks before the screen is left. */
export function DiscardGuard({ isOn }: { isOn: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isOn, ({ data }) => setHeldAction(data.action));

  if (!heldAction) return null;
  return (
    <ConfirmSheet
      title={t('form.discardTitle')}
      body={t('form.discardBody')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}
