import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../../i18n/i18n';
import { toPermission } from '../permission';
import type { Reminders } from './Reminders';

const CHANNEL_ID = 'reminders';

export function createPhoneReminders(): Reminders {
  // Without a handler nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const usesChannels = Platform.OS === 'android';
  let hasChannel = false;
  /** Android needs the channel before a notification, and before it will show its prompt. */
  async function ensureChannel() {
    if (hasChannel || !usesChannels) return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('notification.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    hasChannel = true;
  }

  return {
    async schedule(id, fireAt, title, body, vehicleId = '') {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // The two systems report a pending trigger differently, so the time rides in the data.
        content: { title, body, sound: true, data: { vehicleId, fireAt: fireAt.toISOString() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async showNow(id, title, body, vehicleId) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { vehicleId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap(({ identifier, content }) => {
        const fireAt = content.data?.fireAt;
        return typeof fireAt === 'string' ? [{ id: identifier, fireAt: new Date(fireAt) }] : [];
      });
    },

    async permission() {
      // Android lets the user silence the channel while the app's own permission stays on.
      const channel = usesChannels
        ? await Notifications.getNotificationChannelAsync(CHANNEL_ID)
        : null;
      if (channel?.importance === Notifications.AndroidImportance.NONE) return 'blocked';
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await ensureChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    onTap(listener) {
      function report({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const vehicleId = notification.request.content.data?.vehicleId;
        listener(typeof vehicleId === 'string' && vehicleId ? { vehicleId } : {});
      }
      const launchTap = Notifications.getLastNotificationResponse();
      if (launchTap) report(launchTap);
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
