import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Appearance } from 'react-native';

import type { Device } from './Device';

export const phoneDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  newId: () => randomUUID().toLowerCase(),
  // A phone with no haptics must still scan.
  tick: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => {}),
  openSettings: () => Linking.openSettings(),

  async dial(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },

  applyTheme: (theme) => Appearance.setColorScheme(theme),

  onLink(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
