import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const PULL_THRESHOLD = 80;
/** A downward drag shorter than this is a tap. */
const ACTIVATION_DISTANCE = 8;
/** A sideways drag longer than this is the swipe back. */
const SIDEWAYS_DISTANCE = 24;
/** A refresh that ends at once would only flicker. */
const SHORTEST_REFRESH_MS = 600;

/**
 * Follows a pull on the UI thread. The distance comes from a pan gesture that runs beside the
 * scroll view's own, because Android reports no scroll offset above the top.
 */
export function usePull(onRefresh: () => Promise<void>) {
  const pull = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  /** How far the finger had travelled when the page reached its top. */
  const travelAtTop = useSharedValue(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const startRefresh = useCallback(() => setIsRefreshing(true), []);
  const refresh = useEffectEvent(onRefresh);

  useEffect(() => {
    pull.set(withTiming(isRefreshing ? PULL_THRESHOLD : 0));
    if (!isRefreshing) return;
    const shortestWait = new Promise((resolve) => setTimeout(resolve, SHORTEST_REFRESH_MS));
    void Promise.all([refresh(), shortestWait]).finally(() => setIsRefreshing(false));
  }, [isRefreshing, pull]);

  // By default, Android would stop a scroll dead when the finger leaves the page.
  const scroll = useMemo(
    () => ({ gesture: Gesture.Native().shouldCancelWhenOutside(false), offset: scrollOffset }),
    [scrollOffset],
  );

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(!isRefreshing)
        .activeOffsetY(ACTIVATION_DISTANCE)
        .failOffsetX([-SIDEWAYS_DISTANCE, SIDEWAYS_DISTANCE])
        .simultaneousWithExternalGesture(scroll.gesture)
        .onBegin(() => travelAtTop.set(0))
        .onUpdate(({ translationY }) => {
          const isScrolling = scrollOffset.get() >= 1 && pull.get() === 0;
          if (isScrolling) travelAtTop.set(translationY);
          pull.set(Math.min(Math.max(translationY - travelAtTop.get(), 0), PULL_THRESHOLD));
        })
        .onEnd((_, wasReleased) => {
          if (wasReleased && pull.get() >= PULL_THRESHOLD) scheduleOnRN(startRefresh);
          else pull.set(withTiming(0));
        }),
    [isRefreshing, pull, scroll, scrollOffset, startRefresh, travelAtTop],
  );

  return { pull, isRefreshing, startRefresh, panGesture, scroll };
}
