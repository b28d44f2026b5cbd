import Svg, { G, Path, Rect } from 'react-native-svg';

import { BRAND } from '../../theme/colors';

const STRIP_ASPECT = 0.5;

/**
 * The blue strip with the flag and "IL". In a right-to-left row it goes last, to sit on
 * the left.
 */
export function PlateStrip({ height }: { height: number }) {
  return (
    <Svg width={height * STRIP_ASPECT} height={height} viewBox="0 0 24 48">
      <Rect width={24} height={48} fill={BRAND.plateStrip} />
      <Rect x={4.5} y={9} width={15} height={11.5} rx={0.8} fill={BRAND.onHero} />
      <G fill="none" stroke={BRAND.plateStrip}>
        <Path d="M4.5 10.7h15M4.5 18.8h15" strokeWidth={1.2} />
        <Path d="M12 12.2l2.2 3.8H9.8zM12 17.3l-2.2-3.8h4.4z" strokeWidth={0.55} />
      </G>
      <Path d="M8 27v11.2M12.6 27v10h5.2" fill="none" stroke={BRAND.onHero} strokeWidth={2.4} />
    </Svg>
  );
}
