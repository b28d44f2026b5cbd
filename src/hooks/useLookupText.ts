import { useStore } from 'zustand';

import { useAppCore } from './useAppCore';

/** The text of Home's plate field. */
export function useLookupText() {
  const { screen } = useAppCore();
  return {
    text: useStore(screen, ({ lookupText }) => lookupText),
    setText: (lookupText: string) => screen.setState({ lookupText }),
  };
}
