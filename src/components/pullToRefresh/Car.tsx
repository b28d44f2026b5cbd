import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { DRAWING } from '../../theme/colors';

export const CAR_WIDTH = 80;
const CAR_HEIGHT = 31;
const WHEEL_SIZE = 13;

/** A hatchback seen from the side, facing left. */
export function Car({ wheelDegrees }: { wheelDegrees: DerivedValue<number> }) {
  return (
    <View>
      <Svg width={CAR_WIDTH} height={CAR_HEIGHT}>
        <Path
          fill={DRAWING.paint}
          d="M3.5 26Q1 26 1 23.5V19q0-3.6 5-5.2l14-3.2Q28 2.6 36 1.4q13-1.3 25 .4 4 .6 7 3.7l6 6q4 1.2 4.5 5l.5 7q0 2.5-2.5 2.5z"
        />
        <Path fill={DRAWING.paintShade} d="M1 21.5h77.9l.1 2q0 2.5-2.5 2.5h-73Q1 26 1 23.5z" />
        <Path
          fill={DRAWING.glass}
          d="M25 11q6-6.4 12-7.4l7.5-.4V11zM47 3.2q7 0 12 .6L61.5 11H47zM61.6 4.4q3 1 7.4 6.6h-5z"
        />
        <Path
          fill="none"
          stroke={DRAWING.paintShade}
          strokeWidth={0.8}
          d="M25.5 12v9.5M45.8 12v9.5M39.5 14h4M55.5 14h4"
        />
        <Path fill={DRAWING.paintShade} d="M25 9h3.2q1.3 1.5 0 3H24z" />
        <Path fill={DRAWING.headlight} d="M1.6 17.2q1.6-2.2 8.4-3.2-1 3.2-4.5 3.6z" />
        <Path fill={DRAWING.tailLight} d="M72.5 13h4.2q1.4 1.2 1.7 3.2H74z" />
        <Path fill={DRAWING.arch} d="M9.2 26a8 8 0 1 1 15.6 0zM55.2 26a8 8 0 1 1 15.6 0z" />
      </Svg>
      <View style={styles.axles}>
        <Wheel degrees={wheelDegrees} />
        <Wheel degrees={wheelDegrees} />
      </View>
    </View>
  );
}

function Wheel({ degrees }: { degrees: DerivedValue<number> }) {
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <Animated.View style={turned}>
      <Svg width={WHEEL_SIZE} height={WHEEL_SIZE} viewBox="-7 -7 14 14">
        <Circle r={7} fill={DRAWING.tyre} />
        <Circle r={4.4} fill={DRAWING.chrome} />
        <Path
          d="M0 0V-4M0 0l3.8-1.2M0 0l2.4 3.2M0 0l-2.4 3.2M0 0l-3.8-1.2"
          stroke={DRAWING.asphalt}
          strokeWidth={1.1}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  axles: {
    position: 'absolute',
    bottom: 0,
    width: CAR_WIDTH,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 10.5,
  },
});
