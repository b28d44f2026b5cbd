import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { headerOptions } from './headerOptions';
import { Tabs } from './Tabs';
import { useIncomingLinks } from './useIncomingLinks';
import { ReportScreen } from '../screens/report/ReportScreen';
import type { StackRoutes } from '../screens/routes';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { AboutAppScreen } from '../screens/settings/AboutAppScreen';
import { VehicleScreen } from '../screens/vehicles/detail/VehicleScreen';
import { VehicleFormScreen } from '../screens/vehicles/form/VehicleFormScreen';
import { PALETTES, type ThemeName } from '../theme/colors';
import { useThemeName } from '../theme/theme';

const Stack = createStackNavigator<StackRoutes>();

function navigationTheme(name: ThemeName): Theme {
  const { accent, page, card, text, hairline, danger } = PALETTES[name];
  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: {
      primary: accent,
      background: page,
      card,
      text,
      border: hairline,
      notification: danger,
    },
  };
}

export function Navigator() {
  const { t } = useTranslation();
  const theme = useThemeName();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useIncomingLinks(isReady ? navigation : null);

  return (
    <NavigationContainer
      ref={navigation}
      direction="rtl"
      theme={navigationTheme(theme)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          ...headerOptions(PALETTES[theme]),
          headerBackButtonDisplayMode: 'minimal',
          headerBackAccessibilityLabel: t('actions.back'),
          cardStyle: { flex: 1 },
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        <Stack.Screen
          name="Report"
          component={ReportScreen}
          options={{ title: t('report.title') }}
        />
        <Stack.Screen
          name="Scan"
          component={ScanScreen}
          options={{ title: t('scan.title'), headerShown: false }}
        />
        <Stack.Screen
          name="Vehicle"
          component={VehicleScreen}
          options={{ title: t('detail.title') }}
        />
        <Stack.Screen
          name="VehicleForm"
          component={VehicleFormScreen}
          options={({ route }) => ({
            title: route.params.vehicleId ? t('form.editTitle') : t('vehicles.add'),
          })}
        />
        <Stack.Screen
          name="About"
          component={AboutAppScreen}
          options={{ title: t('about.title') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
