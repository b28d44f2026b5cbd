import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

let lastTap = { time: 0, x: 0, y: 0 };

/**
 * The first half of a double tap opens, closes or swaps something, and the second lands on whatever
 * has taken its place. So a tap is compared with the last one on any control, not just this one.
 */
function isSecondOfDoubleTap({ nativeEvent }: GestureResponderEvent): boolean {
  const previous = lastTap;
  lastTap = { time: Date.now(), x: nativeEvent.pageX, y: nativeEvent.pageY };
  const isSoon = Math.abs(lastTap.time - previous.time) < DOUBLE_TAP_MS;
  return isSoon && Math.hypot(lastTap.x - previous.x, lastTap.y - previous.y) < DOUBLE_TAP_DISTANCE;
}

export function ignoringDoubleTap(onPress: () => void) {
  return (event: GestureResponderEvent) => {
    if (!isSecondOfDoubleTap(event)) onPress();
  };
}
