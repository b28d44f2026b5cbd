import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { headerOptions } from './headerOptions';
import { Icon } from '../components/Icon';
import { LookupScreen } from '../screens/lookup/LookupScreen';
import type { TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MyVehiclesScreen } from '../screens/vehicles/MyVehiclesScreen';
import { useColors } from '../theme/theme';
import { FONT, SPACE, TYPE } from '../theme/tokens';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;

function tab(title: string, icon: string): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS is in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={20} color={color} />,
  };
}

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        ...headerOptions(colors),
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPE.finePrint, fontFamily: FONT.bold, fontWeight: 'normal' },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: SPACE.xs },
      }}
    >
      <Tab.Screen
        name="Lookup"
        component={LookupScreen}
        options={{ ...tab(t('tabs.lookup'), 'search'), headerShown: false }}
      />
      <Tab.Screen
        name="Vehicles"
        component={MyVehiclesScreen}
        options={tab(t('tabs.vehicles'), 'car')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('tabs.settings'), 'cog')}
      />
    </Tab.Navigator>
  );
}
