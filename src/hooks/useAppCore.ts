import { createContext, useContext } from 'react';

import type { Services } from '../services/Services';
import type { AppCore } from '../store/appCore';

/** What an entry point hands to the app. */
export interface AppParts {
  services: Services;
  core: AppCore;
}

export const AppContext = createContext<AppParts | null>(null);

function useAppParts(): AppParts {
  const parts = useContext(AppContext);
  if (!parts) throw new Error('The core and the services exist only inside App');
  return parts;
}

export function useAppCore(): AppCore {
  return useAppParts().core;
}

export function useServices(): Services {
  return useAppParts().services;
}
