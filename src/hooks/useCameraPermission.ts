import { useEffect, useRef, useState } from 'react';

import { useServices } from './useAppCore';
import { useIsInForeground } from './useAppState';
import type { Permission } from '../services/permission';

/** Prompts once, and reads the permission again on each return from the phone's settings. */
export function useCameraPermission(): Permission | null {
  const { scanner } = useServices();
  const isInForeground = useIsInForeground();
  const hasPrompted = useRef(false);
  const [permission, setPermission] = useState<Permission | null>(null);

  useEffect(() => {
    if (!isInForeground) return;
    const answer = hasPrompted.current ? scanner.permission() : scanner.requestPermission();
    hasPrompted.current = true;
    answer.then(setPermission, () => setPermission('blocked'));
  }, [scanner, isInForeground]);

  return permission;
}
