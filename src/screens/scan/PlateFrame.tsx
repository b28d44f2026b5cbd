import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PlateStrip } from '../../components/plate/PlateStrip';
import type { Box, Size } from '../../domain/scan/geometry';
import { BRAND } from '../../theme/colors';

const CORNER = 10;

function roundedOutline({ left, top, width, height }: Box): string {
  const across = width - 2 * CORNER;
  const down = height - 2 * CORNER;
  const corner = (x: number, y: number) => `a${CORNER} ${CORNER} 0 0 1 ${x * CORNER} ${y * CORNER}`;
  return [
    `M${left + CORNER} ${top}`,
    `h${across}${corner(1, 1)}`,
    `v${down}${corner(-1, 1)}`,
    `h${-across}${corner(-1, -1)}`,
    `v${-down}${corner(1, -1)}z`,
  ].join('');
}

/** Dims the camera's picture, except for a window in the shape of an Israeli plate. */
export function PlateFrame({ view, frame }: { view: Size; frame: Box }) {
  const outline = roundedOutline(frame);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.window, { top: frame.top, width: frame.width }]}>
        <PlateStrip height={frame.height} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={view.width} height={view.height}>
          <Path
            d={`M0 0H${view.width}V${view.height}H0z${outline}`}
            fillRule="evenodd"
            fill={BRAND.scrim}
          />
          <Path d={outline} fill="none" stroke={BRAND.plate} strokeWidth={3} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', pointerEvents: 'none' },
  window: { alignItems: 'flex-end', borderRadius: CORNER, overflow: 'hidden', opacity: 0.85 },
});
