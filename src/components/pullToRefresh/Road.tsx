import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { Car, CAR_WIDTH } from './Car';
import { PULL_THRESHOLD } from './usePull';
import { DRAWING } from '../../theme/colors';
import { SPACE } from '../../theme/tokens';

const ROAD_HEIGHT = 14;
/**
 * A dash and its gap. The wheels turn a whole number of spokes over it, so the loop has no
 * jump.
 */
const DASH_PERIOD = 36;
const DASH_PERIOD_MS = 220;
const ROAD_POINTS_PER_PULLED_POINT = 1.5;
const WHEEL_DEGREES_PER_ROAD_POINT = 6;

/** Sits just above the page, and comes into view as the page is pulled down. */
export function Road({ pull, isRunning }: { pull: SharedValue<number>; isRunning: boolean }) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const running = useSharedValue(0);

  useEffect(() => {
    const lap = withTiming(DASH_PERIOD, { duration: DASH_PERIOD_MS, easing: Easing.linear });
    running.set(isRunning && !isMotionReduced ? withRepeat(lap, -1) : 0);
  }, [isRunning, isMotionReduced, running]);

  // With reduced motion only the car moves, and only as far as the finger does.
  const driven = useDerivedValue(() =>
    isMotionReduced ? 0 : pull.get() * ROAD_POINTS_PER_PULLED_POINT + running.get(),
  );
  const wheelDegrees = useDerivedValue(() => -driven.get() * WHEEL_DEGREES_PER_ROAD_POINT);
  const dashes = useAnimatedStyle(() => ({
    transform: [{ translateX: driven.get() % DASH_PERIOD }],
  }));

  // Transforms are not mirrored, so driving from right to left is a negative x.
  const journey = width - CAR_WIDTH - 2 * SPACE.lg;
  const car = useAnimatedStyle(() => ({
    transform: [{ translateX: (-journey * pull.get()) / PULL_THRESHOLD }],
  }));

  return (
    <View aria-hidden style={styles.scene}>
      <View style={styles.asphalt}>
        <Animated.View testID="road-dashes" style={[styles.dashes, dashes]}>
          <Svg width={width + DASH_PERIOD} height={ROAD_HEIGHT}>
            <Line
              x1={0}
              x2="100%"
              y1={9}
              y2={9}
              stroke={DRAWING.chrome}
              strokeWidth={2}
              strokeDasharray={DASH_PERIOD / 2}
            />
          </Svg>
        </Animated.View>
      </View>
      <Animated.View testID="road-car" style={[styles.car, car]}>
        <Car wheelDegrees={wheelDegrees} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    position: 'absolute',
    top: -PULL_THRESHOLD,
    height: PULL_THRESHOLD,
    width: '100%',
    justifyContent: 'flex-end',
  },
  asphalt: { height: ROAD_HEIGHT, overflow: 'hidden', backgroundColor: DRAWING.asphalt },
  dashes: { position: 'absolute', start: 0 },
  car: { position: 'absolute', start: SPACE.lg, bottom: ROAD_HEIGHT - 5 },
});
