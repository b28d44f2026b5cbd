import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseLink, type Destination } from '../domain/links';
import { useAppCore, useServices } from '../hooks/useAppCore';
import type { StackRoutes } from '../screens/routes';

/** Opens the vehicle that a widget's link or a notification names, or else My Vehicles. */
export function useIncomingLinks(navigation: NavigationContainerRef<StackRoutes> | null): void {
  const { garage } = useAppCore();
  const services = useServices();

  useEffect(() => {
    if (!navigation) return;

    const open = ({ vehicleId }: Destination) => {
      const list = { name: 'Tabs', params: { screen: 'Vehicles' } };
      const exists = garage.getState().data.some(({ id }) => id === vehicleId);
      navigation.reset({
        routes: exists ? [list, { name: 'Vehicle', params: { vehicleId } }] : [list],
      });
    };

    const stopTaps = services.reminders.onTap(open);
    const stopLinks = services.device.onLink((url) => {
      const destination = parseLink(url);
      if (destination) open(destination);
    });
    return () => {
      stopTaps();
      stopLinks();
    };
  }, [garage, navigation, services]);
}
