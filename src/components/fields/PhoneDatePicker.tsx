import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { atLocalNoon, localDateOf } from '../../domain/calendar';
import type { DatePickerProps } from '../../services/Services';
import { useThemeName } from '../../theme/theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

export const PhoneDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosDateSheet;

function AndroidDateDialog({ initialDate, latestDate, onPick, onDismiss }: DatePickerProps) {
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: atLocalNoon(initialDate),
      maximumDate: latestDate ? atLocalNoon(latestDate) : undefined,
      onValueChange: (_, date) => pick(localDateOf(date)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate, latestDate]);

  return null;
}

/** The iOS picker reports every turn of a wheel, so the date is taken only on confirmation. */
function IosDateSheet({ title, initialDate, latestDate, onPick, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const theme = useThemeName();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="spinner"
        locale="he-IL"
        themeVariant={theme}
        value={atLocalNoon(date)}
        maximumDate={latestDate ? atLocalNoon(latestDate) : undefined}
        onValueChange={(_, picked) => setDate(localDateOf(picked))}
        style={styles.wheels}
      />
      <Button label={t('actions.confirm')} onPress={() => onPick(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
