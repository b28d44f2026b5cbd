import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  /** Pushes the children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...rest }: StackProps) {
  return <View {...rest} style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', spread, wrap, style, ...rest }: RowProps) {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
