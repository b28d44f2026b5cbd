import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VehicleRow } from './VehicleRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadProblemBanner } from '../../components/LoadProblemBanner';
import { Page } from '../../components/Page';
import {
  PullScrollView,
  PullToRefresh,
  RefreshableContent,
} from '../../components/pullToRefresh/PullToRefresh';
import { RemindersBanner } from '../../components/RemindersBanner';
import { sortByUrgency } from '../../domain/garage/upcoming';
import type { Vehicle } from '../../domain/garage/vehicle';
import { useLoadProblem } from '../../hooks/useLoadProblem';
import { useSync } from '../../hooks/useSync';
import { useVehicles } from '../../hooks/useVehicles';
import { BRAND } from '../../theme/colors';
import { SPACE } from '../../theme/tokens';
import { useAppNavigation } from '../routes';

const ADD_BUTTON_SIZE = 56;

const renderRow = ({ item }: { item: Vehicle }) => (
  <View style={styles.item}>
    <VehicleRow vehicle={item} />
  </View>
);

export function MyVehiclesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sync = useSync();
  const { problem } = useLoadProblem('garage');
  const vehicles = useVehicles();
  const byUrgency = useMemo(() => sortByUrgency(vehicles), [vehicles]);
  const add = { label: t('vehicles.add'), onPress: () => navigation.navigate('VehicleForm', {}) };

  if (vehicles.length === 0) {
    return (
      <Page>
        <RefreshableContent onRefresh={sync}>
          {problem ? (
            <LoadProblemBanner store="garage" />
          ) : (
            <EmptyState
              icon="car"
              title={t('vehicles.emptyTitle')}
              body={t('vehicles.emptyBody')}
              action={{ ...add, icon: 'plus' }}
            />
          )}
        </RefreshableContent>
      </Page>
    );
  }

  return (
    <Page>
      <PullToRefresh onRefresh={sync}>
        <FlashList
          data={byUrgency}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          renderScrollComponent={PullScrollView}
          // Left on, it would hide a vehicle that a new date moves to the top.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<RemindersBanner style={styles.item} />}
          contentContainerStyle={styles.list}
        />
      </PullToRefresh>
      <IconButton {...add} icon="plus" color={BRAND.onAmber} style={styles.addButton} />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.lg, paddingBottom: ADD_BUTTON_SIZE + SPACE.lg },
  item: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  addButton: {
    position: 'absolute',
    bottom: SPACE.lg,
    end: SPACE.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    backgroundColor: BRAND.amber,
    boxShadow: `0 4px 12px ${BRAND.amber}66`,
  },
});
