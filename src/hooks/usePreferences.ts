import { useStore } from 'zustand';

import { useAppCore } from './useAppCore';
import { useReportedSave } from './useReportedSave';
import type { Preferences } from '../domain/settings';

export function usePreferences() {
  const { settings } = useAppCore();
  const reportedSave = useReportedSave();
  const preferences: Preferences = useStore(settings, ({ data }) => data);
  const change = (changes: Partial<Preferences>) =>
    reportedSave(settings.update((current) => ({ ...current, ...changes })));
  return { preferences, change };
}
