import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { nearestDeadline } from '../../domain/garage/upcoming';
import { vehicleName, type Vehicle } from '../../domain/garage/vehicle';
import { useCountdown } from '../../hooks/useCountdown';
import type { Tone } from '../../theme/colors';
import { useAppNavigation } from '../routes';
import { VehicleIdentity } from './VehicleIdentity';

export function VehicleRow({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const badges = useBadges(vehicle);
  const spoken = [
    vehicleName(vehicle),
    t(`vehicleKind.${vehicle.kind}`),
    vehicle.plate,
    ...badges.map(({ label }) => label),
  ];

  return (
    <Touchable
      label={spoken.join(', ')}
      onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
    >
      <Card>
        <Row>
          <Column fill gap="md">
            <VehicleIdentity vehicle={vehicle} />
            <Row wrap>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          </Column>
          <Icon name="chevron-left" size={12} />
        </Row>
      </Card>
    </Touchable>
  );
}

function useBadges(vehicle: Vehicle) {
  const { t } = useTranslation();
  const countdownTo = useCountdown();
  const badges: { label: string; tone: Tone }[] = [];

  const nearest = nearestDeadline(vehicle);
  if (nearest) {
    const { words, tone } = countdownTo(nearest.dueDate);
    badges.push({ label: `${t(`deadlineTask.${nearest.kind}`)} ${words}`, tone });
  } else {
    badges.push({ label: t('vehicles.noDates'), tone: 'muted' });
  }
  if (vehicle.standing === 'inactive' || vehicle.standing === 'cancelled') {
    badges.push({ label: t(`report.${vehicle.standing}Title`), tone: 'danger' });
  }
  if (vehicle.recalls.length > 0) {
    badges.push({
      label: t('vehicles.openRecalls', { count: vehicle.recalls.length }),
      tone: 'danger',
    });
  }
  if (vehicle.checkRegistry) badges.push({ label: t('vehicles.checkRegistry'), tone: 'warning' });
  return badges;
}
