import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { themedStyles, useColors } from '../../theme/theme';
import { FONT, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { spokenLabel } from '../spokenLabel';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface NumberPickerProps<Value extends number> extends FieldProps {
  value: Value;
  options: readonly Value[];
  describe(option: Value): string;
  onChange(option: Value): unknown;
}

/** The system's picker: a dialog on Android, and a wheel in a sheet on iOS. */
export function NumberPickerField<Value extends number>(props: NumberPickerProps<Value>) {
  return (
    <Field label={props.label}>
      {Platform.OS === 'ios' ? <WheelInSheet {...props} /> : <Dropdown {...props} />}
    </Field>
  );
}

function itemsOf<Value extends number>({ options, describe }: NumberPickerProps<Value>) {
  return options.map((option) => (
    <Picker.Item key={option} value={option} label={describe(option)} />
  ));
}

function Dropdown<Value extends number>(props: NumberPickerProps<Value>) {
  const colors = useColors();
  const { box } = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[box, styles.dropdownBox]}>
      <Picker
        accessibilityLabel={spokenLabel(props)}
        prompt={props.label}
        selectedValue={props.value}
        // By index, because a picker may hand a number back as text.
        onValueChange={(_, index) => props.onChange(props.options[index] ?? props.value)}
        dropdownIconColor={colors.accent}
        style={styles.dropdown}
      >
        {itemsOf(props)}
      </Picker>
    </View>
  );
}

function WheelInSheet<Value extends number>(props: NumberPickerProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  /** Where the wheel stands while the sheet is open. */
  const [draft, setDraft] = useState<Value | null>(null);

  function confirm(option: Value) {
    setDraft(null);
    props.onChange(option);
  }

  return (
    <>
      <PickerButton
        label={spokenLabel(props)}
        text={props.describe(props.value)}
        icon="chevron-down"
        onPress={() => setDraft(props.value)}
      />
      {draft !== null && (
        <Sheet title={props.label} onClose={() => setDraft(null)}>
          <Picker
            accessibilityLabel={spokenLabel(props)}
            selectedValue={draft}
            onValueChange={(_, index) => setDraft(props.options[index] ?? draft)}
            itemStyle={styles.wheelItem}
          >
            {itemsOf(props)}
          </Picker>
          <Button label={t('actions.confirm')} onPress={() => confirm(draft)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  dropdownBox: { paddingHorizontal: SPACE.xs, justifyContent: 'center', overflow: 'hidden' },
  dropdown: {
    minHeight: TOUCH_TARGET - 2,
    borderWidth: 0,
    fontFamily: FONT.regular,
    fontSize: 15,
    color: colors.text,
    backgroundColor: colors.page,
  },
  wheelItem: { color: colors.text },
}));
