import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { plateStyles } from './Plate';
import { PlateStrip } from './PlateStrip';
import { groupAsTyped, type RegistrySeries } from '../../domain/plate';
import { BRAND } from '../../theme/colors';

const SIZES = { large: { height: 60, fontSize: 34 }, compact: { height: 48, fontSize: 26 } };

interface PlateInputProps extends Pick<
  TextInputProps,
  'onSubmitEditing' | 'onEndEditing' | 'selectTextOnFocus'
> {
  size?: keyof typeof SIZES;
  series: RegistrySeries;
  value: string;
  onChangeText(text: string): void;
}

/** It has no `maxLength`, which would cut a long paste into someone else's number. */
export function PlateInput({ size = 'large', series, value, ...rest }: PlateInputProps) {
  const label = useTranslation().t(`plate.label.${series}`);
  return (
    <View style={[plateStyles.plate, styles.frame]}>
      <TextInput
        {...rest}
        value={groupAsTyped(value, series)}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={BRAND.platePlaceholder}
        selectionColor={BRAND.plateStrip}
        inputMode="numeric"
        autoComplete="off"
        // The digits are already as large as a narrow phone can hold.
        allowFontScaling={false}
        style={[
          plateStyles.ground,
          plateStyles.digits,
          styles.input,
          SIZES[size],
          value === '' && styles.placeholder,
        ]}
      />
      <PlateStrip height={SIZES[size].height} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 10, borderWidth: 2, borderColor: BRAND.plateDigits },
  input: { flex: 1, minWidth: 0, padding: 0, textAlign: 'center' },
  placeholder: { fontSize: 22 },
});
