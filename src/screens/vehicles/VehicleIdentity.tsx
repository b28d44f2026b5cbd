import { AppText } from '../../components/AppText';
import { IconCircle, VEHICLE_ICONS } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Plate } from '../../components/plate/Plate';
import { vehicleName, type Vehicle } from '../../domain/garage/vehicle';
import { makeAndModel } from '../../domain/report/record';
import { seriesOf } from '../../domain/vehicleKind';
import { isolate, joinFacts } from '../../i18n/format';

export function VehicleIdentity({ vehicle }: { vehicle: Vehicle }) {
  const description = joinFacts(vehicle.nickname && makeAndModel(vehicle), vehicle.year);
  return (
    <Row gap="md">
      <IconCircle name={VEHICLE_ICONS[vehicle.kind]} size={48} />
      <Column fill gap="xs">
        <AppText variant="heading">{isolate(vehicleName(vehicle))}</AppText>
        <Row wrap>
          <Plate plate={vehicle.plate} series={seriesOf(vehicle.kind)} />
          {description !== '' && (
            <AppText variant="caption" tone="muted">
              {description}
            </AppText>
          )}
        </Row>
      </Column>
    </Row>
  );
}
