import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsInForeground } from './useAppState';
import { dateInJerusalem } from '../domain/jerusalem';
import type { AppCore } from '../store/appCore';

const MINUTE_MS = 60_000;

/** Loads what is stored and keeps it current. Says whether the first load is over. */
export function useAppLifecycle(core: AppCore): boolean {
  const isInForeground = useIsInForeground();

  useEffect(() => {
    void core.load();
  }, [core]);

  useEffect(() => {
    if (!isInForeground) return;
    const updateToday = () => core.screen.setState({ today: dateInJerusalem(new Date()) });
    updateToday();
    void core.wake();
    const timer = setInterval(updateToday, MINUTE_MS);
    return () => clearInterval(timer);
  }, [core, isInForeground]);

  return useStore(core.garage, ({ status }) => status !== 'loading');
}
