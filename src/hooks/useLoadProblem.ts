import { useStore } from 'zustand';

import { useAppCore } from './useAppCore';
import { useReportedSave } from './useReportedSave';

export type SavedStoreName = 'garage' | 'settings' | 'history';

/** Why stored data did not open, if it did not, and the ways forward. */
export function useLoadProblem(name: SavedStoreName) {
  const store = useAppCore()[name];
  const reportedSave = useReportedSave();
  const status = useStore(store, (state) => state.status);
  return {
    problem: status === 'ready' || status === 'loading' ? null : status,
    retry: store.load,
    startOver: () => reportedSave(store.startOver()),
  };
}
