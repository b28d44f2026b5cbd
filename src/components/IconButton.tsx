import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { TOUCH_TARGET } from '../theme/tokens';

interface IconButtonProps extends ComponentProps<typeof Touchable> {
  icon: string;
  size?: number;
  color?: string;
}

export function IconButton({ icon, size = 20, color, style, ...rest }: IconButtonProps) {
  return (
    <Touchable {...rest} style={[styles.round, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ round: { alignItems: 'center', borderRadius: TOUCH_TARGET } });
