import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryCard } from './ExpiryCard';
import { ServiceCard } from './ServiceCard';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/layout';
import { Page } from '../../../components/Page';
import { RefreshableContent } from '../../../components/pullToRefresh/PullToRefresh';
import { RemindersBanner } from '../../../components/RemindersBanner';
import { deadlineKindsOf } from '../../../domain/garage/deadline';
import { vehicleName, type Vehicle } from '../../../domain/garage/vehicle';
import { seriesOf } from '../../../domain/vehicleKind';
import { useSync } from '../../../hooks/useSync';
import { useVehicle, useVehicleActions } from '../../../hooks/useVehicles';
import { isolate } from '../../../i18n/format';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { VehicleIdentity } from '../VehicleIdentity';

export function VehicleScreen({ navigation, route }: ScreenProps<'Vehicle'>) {
  const sync = useSync();
  const vehicle = useVehicle(route.params.vehicleId);
  const isDeleted = !vehicle;

  useEffect(() => {
    if (isDeleted) navigation.popTo('Tabs', { screen: 'Vehicles' });
  }, [isDeleted, navigation]);

  return (
    <Page edges={['bottom']}>
      {vehicle && (
        <RefreshableContent key={vehicle.id + vehicle.plate} onRefresh={sync}>
          <Header vehicle={vehicle} />
          <RemindersBanner />
          <RecallsBanner vehicle={vehicle} />
          {deadlineKindsOf(vehicle.kind).map((kind) =>
            kind === 'service' ? (
              <ServiceCard key={kind} vehicle={vehicle} />
            ) : (
              <ExpiryCard key={kind} vehicle={vehicle} kind={kind} />
            ),
          )}
          <DeleteButton vehicle={vehicle} />
        </RefreshableContent>
      )}
    </Page>
  );
}

function Header({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const series = seriesOf(vehicle.kind);
  return (
    <Card>
      <VehicleIdentity vehicle={vehicle} />
      {(vehicle.standing === 'inactive' || vehicle.standing === 'cancelled') && (
        <Banner tone="danger" icon="ban" title={t(`report.${vehicle.standing}Title`)} />
      )}
      <Row wrap>
        {series !== 'boat' && (
          <Button
            grow
            variant="secondary"
            icon="file-alt"
            label={t('detail.viewReport')}
            onPress={() => navigation.navigate('Report', { plate: vehicle.plate, series })}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon="pen"
          label={t('detail.edit')}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
        />
      </Row>
    </Card>
  );
}

function RecallsBanner({ vehicle: { recalls } }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  if (recalls.length === 0) return null;
  const lines = recalls.map(
    ({ code, description }) => `${t('recalls.code', { code })}: ${description}`,
  );
  return (
    <Banner
      tone="danger"
      icon="bullhorn"
      title={t('vehicles.openRecalls', { count: recalls.length })}
      body={[...lines, t('detail.recallAdvice')].join('\n')}
    />
  );
}

function DeleteButton({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { remove } = useVehicleActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-alt"
        label={t('detail.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${t('detail.deleteQuestion')} ${isolate(vehicleName(vehicle))}?`}
          body={t('detail.deleteBody')}
          confirmLabel={t('detail.deleteConfirm')}
          onConfirm={() => remove(vehicle.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
