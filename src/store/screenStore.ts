import { createStore } from 'zustand/vanilla';

import type { IsoDate } from '../domain/calendar';
import { dateInJerusalem } from '../domain/jerusalem';

export interface Toast {
  tone: 'success' | 'danger';
  message: string;
}

interface ScreenState {
  today: IsoDate;
  toast: Toast | null;
  /** The text in Home's plate field, which a scan fills too. */
  lookupText: string;
}

/** What several screens share and nothing saves. */
export function createScreenStore() {
  return createStore<ScreenState>(() => ({
    today: dateInJerusalem(new Date()),
    toast: null,
    lookupText: '',
  }));
}
