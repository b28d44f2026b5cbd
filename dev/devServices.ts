import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { browserAdapter } from './browser/browserAdapter';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserSharing } from './browser/browserSharing';
import { createInProcessRegistry } from './registry/inProcessRegistry';
import { createSampleMinistry } from './registry/sampleVehicles';
import { FakeDevice } from './standIns/fakeDevice';
import { FakeReminders } from './standIns/fakeReminders';
import { FakeScanner } from './standIns/fakeScanner';
import { FakeWidget } from './standIns/fakeWidget';
import { withKeyPrefix } from './standIns/prefixedStorage';
import { createRegistry } from '../src/api/client';
import { PhoneDatePicker } from '../src/components/fields/PhoneDatePicker';
import { dateInJerusalem } from '../src/domain/jerusalem';
import { phoneDevice } from '../src/services/device/phoneDevice';
import type { Services } from '../src/services/Services';
import { phoneSharing } from '../src/services/sharing/phoneSharing';

const url = process.env.EXPO_PUBLIC_REGISTRY_URL;
const isBrowser = Platform.OS === 'web';

export const ministry = createSampleMinistry(dateInJerusalem(new Date()));
// About as slow as the real service, so that loading states can be seen.
ministry.delayMs = 400;

const scanner = new FakeScanner();
scanner.inView = ['76-543-21'];
scanner.savedPhoto = ['876-54-321'];

export const devServices = {
  registry: url
    ? createRegistry({ appVersion: 'dev', url, adapter: isBrowser ? browserAdapter : undefined })
    : createInProcessRegistry(ministry),
  // On a phone the dev entry and the real app share one storage, and must not share vehicles.
  storage: withKeyPrefix('dev.', AsyncStorage),
  reminders: new FakeReminders(),
  widget: new FakeWidget(),
  scanner,
  sharing: isBrowser ? browserSharing : phoneSharing,
  device: isBrowser ? new FakeDevice() : phoneDevice,
  DatePicker: isBrowser ? BrowserDatePicker : PhoneDatePicker,
} satisfies Services;
