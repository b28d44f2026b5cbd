import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function confirm() {
    onClose();
    return onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="muted">{body}</AppText>
      <Button variant="danger" label={confirmLabel} onPress={confirm} />
      <Button variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}
