import { useTranslation } from 'react-i18next';

import { DeadlineCard, ReminderField } from './DeadlineCard';
import { TestSource } from './TestSource';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { FieldPair } from '../../../components/fields/FieldPair';
import { ReadOnlyDate } from '../../../components/fields/ReadOnlyDate';
import type { DeadlineKind } from '../../../domain/garage/deadline';
import { renewed } from '../../../domain/garage/deadlineEdits';
import { isTestDateLocked, type Vehicle } from '../../../domain/garage/vehicle';
import { useDeadline } from '../../../hooks/useDeadline';
import { useToday } from '../../../hooks/useToday';

interface ExpiryCardProps {
  vehicle: Vehicle;
  kind: Exclude<DeadlineKind, 'service'>;
}

/** The card of a test, an insurance or a boat licence. */
export function ExpiryCard({ vehicle, kind }: ExpiryCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const editor = useDeadline(vehicle, kind);
  const { deadline } = editor;
  const subject = t(`deadlineKind.${kind}`);
  const isTest = kind === 'test';

  const renewButton = (label: string, months: number) =>
    deadline && (
      <Button
        grow
        variant="success"
        icon="check"
        label={label}
        subject={subject}
        onPress={() => editor.replace(renewed(deadline, months))}
      />
    );

  return (
    <DeadlineCard
      editor={editor}
      isAutomatic={isTest && vehicle.testSource === 'registry'}
      actions={
        <>
          {renewButton(t('deadline.renewYear'), 12)}
          {isTest && renewButton(t('deadline.renewHalfYear'), 6)}
        </>
      }
    >
      <FieldPair>
        {deadline && isTest && isTestDateLocked(vehicle, today) ? (
          <ReadOnlyDate label={t('deadline.validUntil')} value={deadline.dueDate} />
        ) : (
          <DateField
            label={t('deadline.validUntil')}
            subject={subject}
            value={deadline?.dueDate}
            onChange={editor.setDate}
          />
        )}
        {deadline && <ReminderField editor={editor} />}
      </FieldPair>
      {isTest && <TestSource vehicle={vehicle} />}
    </DeadlineCard>
  );
}
