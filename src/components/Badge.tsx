import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: string;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps) {
  const backgroundColor = useColors().tint[tone];
  return (
    <Row style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
