import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { spokenLabel, type Labelled } from './spokenLabel';
import { Touchable } from './Touchable';
import { useSingleRun } from '../hooks/useSingleRun';
import { BRAND, type Colors } from '../theme/colors';
import { useColors } from '../theme/theme';
import { MAX_TEXT_SCALE, RADIUS, SPACE } from '../theme/tokens';

function looksOf(colors: Colors) {
  return {
    primary: { fill: BRAND.amber, outline: BRAND.amber, ink: BRAND.onAmber },
    secondary: { fill: colors.tint.muted, outline: colors.hairline, ink: colors.text },
    success: { fill: colors.tint.success, outline: colors.tint.success, ink: colors.success },
    danger: { fill: colors.tint.danger, outline: colors.tint.danger, ink: colors.danger },
    link: { fill: 'transparent', outline: 'transparent', ink: colors.accent },
    onHero: { fill: BRAND.heroButton, outline: BRAND.heroOutline, ink: BRAND.onHero },
  };
}

export interface Action {
  label: string;
  icon?: string;
  /** While a promise that it returns is pending, the button spins and ignores taps. */
  onPress(): unknown;
}

interface ButtonProps extends Action, Labelled {
  variant?: keyof ReturnType<typeof looksOf>;
  isBusy?: boolean;
  grow?: boolean;
  maxTextScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  subject,
  isBusy = false,
  grow,
  maxTextScale = MAX_TEXT_SCALE,
  style,
}: ButtonProps) {
  const { fill, outline, ink } = looksOf(useColors())[variant];
  const { run, isRunning } = useSingleRun(onPress);
  const isWaiting = isBusy || isRunning;

  return (
    <Touchable
      label={spokenLabel({ label, subject })}
      aria-busy={isWaiting}
      disabled={isWaiting}
      onPress={run}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: outline },
        variant === 'link' && styles.bare,
        grow && styles.grow,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={15} color={isWaiting ? 'transparent' : ink} />}
      <AppText
        variant="strong"
        centred
        maxFontSizeMultiplier={maxTextScale}
        style={{ color: isWaiting ? 'transparent' : ink }}
      >
        {label}
      </AppText>
      {isWaiting && <ActivityIndicator aria-hidden color={ink} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  bare: { paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
});
