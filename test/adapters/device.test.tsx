import { impactAsync } from 'expo-haptics';
import * as Linking from 'expo-linking';

import { phoneDevice } from '../../src/services/device/phoneDevice';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

test('ticks with one haptic tap', () => {
  phoneDevice.tick();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('dials through a tel: link', async () => {
  await phoneDevice.dial('*5550');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:*5550');
});

test('reports the link that launched the app, and later ones', async () => {
  const launchLink = Promise.resolve('betokef://first');
  Linking.getInitialURL.mockReturnValue(launchLink);
  const links = [];
  phoneDevice.onLink((url) => links.push(url));
  await launchLink;

  Linking.addEventListener.mock.lastCall[1]({ url: 'betokef://second' });
  expect(links).toEqual(['betokef://first', 'betokef://second']);
});
