import { StyleSheet, Text, View } from 'react-native';

import { formatPlate, type Series } from '../../domain/plate';
import { isolate } from '../../i18n/format';
import { BRAND } from '../../theme/colors';
import { FONT } from '../../theme/tokens';
import { Badge } from '../Badge';
import { PlateStrip } from './PlateStrip';

const SIZES = {
  small: { height: 26, radius: 5, digits: { fontSize: 14, paddingHorizontal: 7 } },
  large: { height: 48, radius: 8, digits: { fontSize: 27, paddingHorizontal: 14 } },
};

interface PlateProps {
  plate: string;
  series: Series;
  size?: keyof typeof SIZES;
}

export function Plate({ plate, series, size = 'small' }: PlateProps) {
  if (series === 'boat') return <Badge icon="anchor" label={isolate(plate)} />;
  const { height, radius, digits } = SIZES[size];
  return (
    <View style={[plateStyles.plate, { height, borderRadius: radius }]}>
      <View style={plateStyles.ground}>
        {/* A plate is a picture of fixed proportions. */}
        <Text allowFontScaling={false} style={[plateStyles.digits, digits]}>
          {formatPlate(plate, series)}
        </Text>
      </View>
      <PlateStrip height={height} />
    </View>
  );
}

export const plateStyles = StyleSheet.create({
  plate: { flexDirection: 'row', overflow: 'hidden' },
  ground: { justifyContent: 'center', backgroundColor: BRAND.plate },
  digits: { fontFamily: FONT.heavy, color: BRAND.plateDigits, writingDirection: 'ltr' },
});
