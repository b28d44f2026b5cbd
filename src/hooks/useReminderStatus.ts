import { useStore } from 'zustand';

import { useAppCore } from './useAppCore';

export function useReminderStatus() {
  const { reminders, services } = useAppCore();
  const { permission, hasFailed } = useStore(reminders);
  return {
    permission,
    hasFailed,
    retry: reminders.refresh,
    /** Shows the system's prompt while it still can, and the app's settings page after that. */
    changePermission:
      permission === 'askable' ? reminders.requestPermission : services.device.openSettings,
  };
}
