import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { StyleSheet, View } from 'react-native';

import type { VehicleKind } from '../domain/vehicleKind';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';

export const VEHICLE_ICONS: Record<VehicleKind, string> = {
  car: 'car',
  motorcycle: 'motorcycle',
  offroad: 'truck-monster',
  trailer: 'trailer',
  equipment: 'snowplow',
  boat: 'ship',
};

interface IconProps {
  /** A FontAwesome 5 solid icon. */
  name: string;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the text or the control beside an icon carries its meaning. */
export function Icon({ name, size = 16, tone = 'muted', color }: IconProps & { color?: string }) {
  const colors = useColors();
  return <FontAwesome5 solid aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}

export function IconCircle({ name, size = 40, tone = 'accent' }: IconProps) {
  const backgroundColor = useColors().tint[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.42)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
