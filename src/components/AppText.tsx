import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { MAX_TEXT_SCALE, TYPE } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function AppText({ variant = 'body', tone, centred, style, ...rest }: AppTextProps) {
  const color = useColors()[tone ?? 'text'];
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[styles.text, TYPE[variant], { color }, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({
  // `textAlign` stays unset: under right-to-left, a phone puts `right` on the left.
  text: { writingDirection: 'rtl', flexShrink: 1 },
  centred: { textAlign: 'center' },
});
