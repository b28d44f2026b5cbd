import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { ignoringDoubleTap } from './doubleTap';
import { TOUCH_TARGET } from '../theme/tokens';

interface TouchableProps extends PressableProps {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Every control is built on this, so that each has a role, a label and a thumb's size. */
export function Touchable({ label, role = 'button', onPress, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      onPress={ignoringDoubleTap(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
