import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsInForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  // On iOS, `inactive` only means that a prompt or the app switcher is over the app.
  return state !== 'background';
}
