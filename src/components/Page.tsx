import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { themedStyles, useColors } from '../theme/theme';
import { SPACE } from '../theme/tokens';

const CAR =
  'M2 15v-4q0-2 3-3l5-1 4-5h13l5 5q5 1 5 4v4h-3M26 15H13M5 15H2M5 15a4 4 0 1 0 8 0a4 4 0 1 0-8 0M26 15a4 4 0 1 0 8 0a4 4 0 1 0-8 0M10 7h22M21 2v5';
const BOAT = 'M2 20h30l-6 7H7zM16 20V1l12 15H16M12 6 5 16h7z';
const SCOOTER =
  'M1 19a5 5 0 1 0 10 0a5 5 0 1 0-10 0M24 19a5 5 0 1 0 10 0a5 5 0 1 0-10 0M6 19l6-17h5M10 9l6 9h5l2-8h10';
const TRUCK =
  'M4 18H1v-7l4-6h7M12 18V1h24v17h-4M24 18H12M4 18a4 4 0 1 0 8 0a4 4 0 1 0-8 0M24 18a4 4 0 1 0 8 0a4 4 0 1 0-8 0';

/** The padding and gaps of a page's scrolling content. */
export const PAGE_CONTENT = { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md };

/** `edges` are those that no header or tab bar already keeps clear. */
export function Page({ edges = [], children }: { edges?: Edge[]; children: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.page}>
      <VehiclePattern />
      {children}
    </SafeAreaView>
  );
}

const VehiclePattern = memo(function VehiclePattern() {
  const id = useId();
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={190} height={190} patternUnits="userSpaceOnUse">
            <G
              fill="none"
              stroke={colors.text}
              strokeOpacity={0.04}
              strokeWidth={2}
              strokeLinejoin="round"
            >
              <Path d={CAR} transform="translate(18 28) rotate(-8)" />
              <Path d={BOAT} transform="translate(122 44) rotate(8)" />
              <Path d={SCOOTER} transform="translate(36 116) rotate(10)" />
              <Path d={TRUCK} transform="translate(126 148) rotate(-10)" />
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
