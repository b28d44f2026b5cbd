import { createContext, useContext } from 'react';

import type { Services } from '../services/Services';
import type { AppCore } from '../store/appCore';

export const AppCoreContext = createContext<AppCore | null>(null);

export function useAppCore(): AppCore {
  const core = useContext(AppCoreContext);
  if (!core) throw new Error('useAppCore is used outside App');
  return core;
}

export function useServices(): Services {
  return useAppCore().services;
}
