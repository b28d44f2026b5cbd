import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Banner } from './Banner';
import { useReminderStatus } from '../hooks/useReminderStatus';

/** Shows whenever a reminder would stay silent. */
export function RemindersBanner({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const { permission, hasFailed, changePermission, retry } = useReminderStatus();
  const isOff = permission === 'askable' || permission === 'blocked';
  if (!isOff && !hasFailed) return null;

  const off = {
    title: t('reminders.offTitle'),
    body: t('reminders.offBody'),
    action: {
      label: t(permission === 'askable' ? 'reminders.turnOn' : 'actions.openSettings'),
      onPress: changePermission,
    },
  };
  const failed = {
    title: t('reminders.failedTitle'),
    action: { label: t('actions.retry'), onPress: retry },
  };
  return (
    <View style={style}>
      <Banner tone="warning" icon="bell-slash" {...(isOff ? off : failed)} />
    </View>
  );
}
