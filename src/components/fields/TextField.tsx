import { TextInput, type TextInputProps } from 'react-native';

import { Field, useFieldStyles, type FieldProps } from './Field';
import { themedStyles, useColors } from '../../theme/theme';
import { FONT } from '../../theme/tokens';

export function TextField({
  label,
  error,
  ...input
}: Omit<FieldProps, 'subject'> & TextInputProps) {
  const colors = useColors();
  const { box } = useFieldStyles();
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[box, styles.text]}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  // Unlike Text, a TextInput does not swap sides under right-to-left.
  text: { fontFamily: FONT.regular, fontSize: 16, color: colors.text, textAlign: 'right' },
}));
