import * as Notifications from 'expo-notifications';
import NativeScheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';

import { createPhoneReminders } from '../../src/services/reminders/phoneReminders';

// Scheduling runs through the library's own code, down to the call that would cross into native.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/scheduleNotificationAsync'),
  ...jest.requireActual('expo-notifications/build/cancelScheduledNotificationAsync'),
  ...jest.requireActual('expo-notifications/build/getAllScheduledNotificationsAsync'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const FIRE_AT = new Date('2027-01-13T07:00:00Z');
const tapOn = (data) => ({ notification: { request: { content: { data } } } });
let reminders;

beforeEach(() => {
  jest.clearAllMocks();
  reminders = createPhoneReminders();
});

test('schedules at an instant, under its own id and on the channel', async () => {
  await reminders.schedule('d1:lead', FIRE_AT, 'title', 'body', 'v1');
  expect(NativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'd1:lead',
    expect.objectContaining({
      title: 'title',
      body: 'body',
      data: expect.objectContaining({ vehicleId: 'v1' }),
    }),
    { type: 'date', timestamp: FIRE_AT.getTime(), channelId: 'reminders' },
  );
});

test('shows a notification at once', async () => {
  await reminders.showNow('v1:recall', 'title', 'body', 'v1');
  const [, , trigger] = NativeScheduler.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual(isAndroid ? { type: 'channel', channelId: 'reminders' } : null);
});

test('lists what it scheduled, with its time', async () => {
  await reminders.schedule('d1:lead', FIRE_AT, 'title', 'body');
  const [identifier, content, trigger] = NativeScheduler.scheduleNotificationAsync.mock.lastCall;
  NativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier, content, trigger },
  ]);
  expect(await reminders.pending()).toEqual([{ id: 'd1:lead', fireAt: FIRE_AT }]);
});

test('cancels by id', async () => {
  await reminders.cancel('d1:due');
  expect(NativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('d1:due');
});

test('shows a reminder while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'askable'],
  [{ status: 'denied', canAskAgain: true }, 'askable'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('reads %j as %s', async (response, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await reminders.permission()).toBe(permission);
});

test('reports the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn({ vehicleId: 'v1' }));
  const listener = jest.fn();
  reminders.onTap(listener);
  expect(listener).toHaveBeenCalledWith({ vehicleId: 'v1' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('sends a tap on a reminder with no vehicle to the list', () => {
  const listener = jest.fn();
  reminders.onTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn({ vehicleId: '' }));
  expect(listener).toHaveBeenCalledWith({});
});

if (isAndroid) {
  test('creates the Hebrew channel before it asks permission', async () => {
    await reminders.requestPermission();
    const { setNotificationChannelAsync: create, requestPermissionsAsync: ask } = Notifications;
    expect(create).toHaveBeenCalledWith(
      'reminders',
      expect.objectContaining({ name: 'תזכורות לרכב' }),
    );
    expect(create.mock.invocationCallOrder[0]).toBeLessThan(ask.mock.invocationCallOrder[0]);
  });

  test('takes a silenced channel for reminders being off', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await reminders.permission()).toBe('blocked');
  });
}
