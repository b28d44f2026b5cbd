import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import type { IsoDate } from '../../../domain/calendar';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatDate } from '../../../i18n/format';

interface UndoRowProps {
  subject: string;
  /** Left out when the deadline was cleared. */
  dueDate?: IsoDate;
  onUndo(): Promise<void>;
}

export function UndoRow({ subject, dueDate, onUndo }: UndoRowProps) {
  const { t } = useTranslation();
  const outcome = dueDate
    ? t('deadline.movedTo', { date: formatDate(dueDate) })
    : t('deadline.cleared');
  useAnnouncement(outcome);

  return (
    <Row spread wrap>
      <AppText variant="strong" tone="success">
        {outcome}
      </AppText>
      <Button
        variant="link"
        icon="undo"
        label={t('deadline.undo')}
        subject={subject}
        onPress={onUndo}
      />
    </Row>
  );
}
