import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { spokenLabel } from '../spokenLabel';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import type { IsoDate } from '../../domain/calendar';
import { useServices } from '../../hooks/useAppCore';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/format';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null | undefined;
  latestDate?: IsoDate;
  onChange(date: IsoDate): unknown;
}

export function DateField({ value, latestDate, onChange, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  function pick(date: IsoDate) {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <Field {...field}>
      <PickerButton
        label={spokenLabel(field)}
        text={value ? formatDate(value) : t('deadline.pickDate')}
        icon="calendar-alt"
        isEmpty={!value}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={field.subject ?? field.label}
          initialDate={value ?? today}
          latestDate={latestDate}
          onPick={pick}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
