import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribe, () => AppState.currentState);
}

/** Also true for `inactive`, which on iOS means that a prompt or the app switcher is on top. */
export function useIsInForeground(): boolean {
  return useAppState() !== 'background';
}
