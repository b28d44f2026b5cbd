import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UndoRow } from './UndoRow';
import { AppText } from '../../../components/AppText';
import { Dot } from '../../../components/Bullet';
import { Card } from '../../../components/Card';
import { CountdownBadge } from '../../../components/CountdownBadge';
import { LeadDaysField } from '../../../components/fields/LeadDaysField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { spokenLabel } from '../../../components/spokenLabel';
import { useCountdown } from '../../../hooks/useCountdown';
import type { DeadlineEditor } from '../../../hooks/useDeadline';
import { SPACE } from '../../../theme/tokens';

interface DeadlineCardProps {
  editor: DeadlineEditor;
  /** The date is the registry's, so the card has no actions. */
  isAutomatic?: boolean;
  /** Buttons that move the date on. */
  actions: ReactNode;
  children: ReactNode;
}

/** What every deadline's card has: its status above the fields, and its actions below. */
export function DeadlineCard({ editor, isAutomatic, actions, children }: DeadlineCardProps) {
  const { t } = useTranslation();
  const countdownTo = useCountdown();
  const { kind, deadline, undo } = editor;
  const title = t(`deadlineKind.${kind}`);
  const tone = deadline ? countdownTo(deadline.dueDate).tone : 'muted';
  // A date that is still past after a renewal may need another.
  const offersActions = deadline && (!undo || tone === 'danger');

  return (
    <Card testID={`deadline-${kind}`}>
      <Row>
        <Row fill spread wrap>
          <Row>
            <Dot tone={tone} size={10} />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </Row>
          {deadline && <CountdownBadge dueDate={deadline.dueDate} />}
        </Row>
        {deadline && !isAutomatic && (
          <IconButton
            icon="times"
            size={15}
            label={spokenLabel({ label: t('deadline.clear'), subject: title })}
            onPress={editor.clear}
            style={styles.clear}
          />
        )}
      </Row>
      {children}
      {!isAutomatic && undo && (
        <UndoRow subject={title} dueDate={deadline?.dueDate} onUndo={undo} />
      )}
      {!isAutomatic && offersActions && <Row wrap>{actions}</Row>}
    </Card>
  );
}

export function ReminderField({ editor: { kind, deadline, setLead } }: { editor: DeadlineEditor }) {
  const { t } = useTranslation();
  if (!deadline) return null;
  return (
    <LeadDaysField
      label={t('deadline.lead')}
      subject={t(`deadlineKind.${kind}`)}
      value={deadline.leadDays}
      onChange={setLead}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the card's padding, so that the title row stays low.
  clear: { margin: -SPACE.md, marginStart: -SPACE.sm },
});
