import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { LookupTarget } from '../services/lookup/lookUp';

export type TabRoutes = {
  Lookup: undefined;
  Vehicles: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Report: LookupTarget;
  Scan: { fills: 'lookup' | 'form' };
  /**
   * With no id, it adds a vehicle. `scanned` is an object, so that a repeated scan is a
   * change too.
   */
  VehicleForm: { vehicleId?: string; scanned?: { plate: string } };
  Vehicle: { vehicleId: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export function useAppNavigation() {
  return useNavigation<StackNavigationProp<StackRoutes>>();
}

/** Goes back one screen, however many times it is called while that screen is leaving. */
export function useGoBack() {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
