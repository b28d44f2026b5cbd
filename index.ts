import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from './App';
import { createRegistry } from './src/api/client';
import { PhoneDatePicker } from './src/components/fields/PhoneDatePicker';
import { phoneDevice } from './src/services/device/phoneDevice';
import { createPhoneReminders } from './src/services/reminders/phoneReminders';
import { phoneScanner } from './src/services/scanning/phoneScanner';
import { phoneSharing } from './src/services/sharing/phoneSharing';
import { startBackgroundSync } from './src/services/sync/backgroundSync';
import { createAppCore } from './src/store/appCore';
import { createAndroidWidget } from './src/widget/androidWidget';
import { createIosWidget } from './src/widget/iosWidget';

const services = {
  registry: createRegistry({ appVersion: phoneDevice.appVersion }),
  storage: AsyncStorage,
  reminders: createPhoneReminders(),
  widget: Platform.OS === 'ios' ? createIosWidget() : createAndroidWidget(AsyncStorage),
  scanner: phoneScanner,
  sharing: phoneSharing,
  device: phoneDevice,
  DatePicker: PhoneDatePicker,
};

// One core serves the screens and the background task, so that their writes stay in order.
const core = createAppCore(services);

// If the system refuses the task, the app still syncs whenever it is opened.
startBackgroundSync(core.sync).catch(console.warn);

registerRootComponent(() => createElement(App, { services, core }));
