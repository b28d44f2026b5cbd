import { useStore } from 'zustand';

import { useAppCore } from './useAppCore';
import type { IsoDate } from '../domain/calendar';

/** Today in Jerusalem. It changes at midnight, and when the app returns on a later day. */
export function useToday(): IsoDate {
  return useStore(useAppCore().screen, ({ today }) => today);
}
