import { useStore } from 'zustand';

import { useAppCore, useServices } from './useAppCore';

export function useReminderStatus() {
  const { reminders } = useAppCore();
  const { device } = useServices();
  const { permission, hasFailed } = useStore(reminders);
  return {
    permission,
    hasFailed,
    retry: reminders.refresh,
    /** Shows the system's prompt while it still can, and the app's settings page after that. */
    changePermission: permission === 'askable' ? reminders.requestPermission : device.openSettings,
  };
}
