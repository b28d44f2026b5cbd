import { useTranslation } from 'react-i18next';

import { DeadlineCard, ReminderField } from './DeadlineCard';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { FieldPair } from '../../../components/fields/FieldPair';
import { ReadOnlyDate } from '../../../components/fields/ReadOnlyDate';
import { Row } from '../../../components/layout';
import type { DeadlineKind } from '../../../domain/garage/deadline';
import { renewed } from '../../../domain/garage/deadlineEdits';
import { isTestDateLocked, type Vehicle } from '../../../domain/garage/vehicle';
import { dateInJerusalem } from '../../../domain/jerusalem';
import { useDeadline } from '../../../hooks/useDeadline';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../i18n/format';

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
      {deadline && isTest && <TestSource vehicle={vehicle} />}
    </DeadlineCard>
  );
}

function TestSource({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const today = useToday();
  if (vehicle.testSource === 'manual')
    return (
      <Row>
        <Badge icon="pen" label={t('deadline.manual')} />
      </Row>
    );

  const syncedOn =
    vehicle.lastRegistrySync && formatDate(dateInJerusalem(new Date(vehicle.lastRegistrySync)));
  return (
    <>
      <Row wrap>
        <Badge icon="sync-alt" label={t('deadline.automatic')} />
        {syncedOn && (
          <AppText variant="caption" tone="muted">
            {t('deadline.syncedOn', { date: syncedOn })}
          </AppText>
        )}
      </Row>
      {!isTestDateLocked(vehicle, today) && (
        <AppText variant="caption" tone="muted">
          {t('deadline.staleEquipment')}
        </AppText>
      )}
      {vehicle.checkRegistry && (
        <Banner
          tone="warning"
          icon="exclamation-circle"
          title={t('vehicles.checkRegistry')}
          body={t('vehicles.checkRegistryBody')}
        />
      )}
    </>
  );
}
