import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useServices } from './useAppCore';
import { useSingleRun } from './useSingleRun';
import { useToast } from './useToast';

/** Time for native views to be drawn after their layout is known. */
const DRAW_DELAY_MS = 150;

/** While `isSharing`, render the view with `viewRef`, and call `capture` once it is laid out. */
export function useShareImage() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const viewRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  // Android throws if a share starts while another is open.
  const { run: capture } = useSingleRun(async () => {
    await new Promise((resolve) => setTimeout(resolve, DRAW_DELAY_MS));
    await sharing.shareAsImage(viewRef).catch(() => toast('danger', t('failure.share')));
    setIsSharing(false);
  });

  return { isSharing, start: () => setIsSharing(true), viewRef, capture };
}
