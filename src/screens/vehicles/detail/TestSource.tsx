import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Row } from '../../../components/layout';
import { isTestDateLocked, type Vehicle } from '../../../domain/garage/vehicle';
import { useToday } from '../../../hooks/useToday';
import { formatDayOf } from '../../formatDayOf';

/** Where the test date came from, and what the owner should do about it. */
export function TestSource({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const today = useToday();
  if (vehicle.testDueDate === null) {
    return (
      <AppText variant="caption" tone="warning">
        {t('deadline.noTestDate')}
      </AppText>
    );
  }
  if (vehicle.testSource === 'manual') {
    return (
      <Row>
        <Badge icon="pen" label={t('deadline.manual')} />
      </Row>
    );
  }

  const syncedOn = vehicle.lastRegistrySync && formatDayOf(vehicle.lastRegistrySync);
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
