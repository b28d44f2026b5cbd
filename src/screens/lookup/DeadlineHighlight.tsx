import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RemindersBanner } from '../../components/RemindersBanner';
import { LinkRow, RowGroup } from '../../components/RowGroup';
import { nextDeadlines } from '../../domain/garage/upcoming';
import { vehicleName } from '../../domain/garage/vehicle';
import { useCountdown } from '../../hooks/useCountdown';
import { useVehicles } from '../../hooks/useVehicles';
import { isolate } from '../../i18n/format';
import { useAppNavigation } from '../routes';

/** The nearest tracked deadline, when it is close or past. */
export function DeadlineHighlight() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const countdownTo = useCountdown();
  const vehicles = useVehicles();
  const [nearest] = useMemo(() => nextDeadlines(vehicles, 1), [vehicles]);
  if (!nearest) return null;

  const { vehicle, deadline } = nearest;
  const { words, tone } = countdownTo(deadline.dueDate);
  if (tone === 'success') return null;
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="bell"
          tone={tone}
          title={isolate(vehicleName(vehicle))}
          detail={`${t(`deadlineTask.${deadline.kind}`)} ${words}`}
          onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
        />
      </RowGroup>
      <RemindersBanner />
    </>
  );
}
