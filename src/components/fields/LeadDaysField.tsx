import { useTranslation } from 'react-i18next';

import type { FieldProps } from './Field';
import { NumberPickerField } from './NumberPickerField';
import { LEAD_DAYS, type LeadDays } from '../../domain/garage/deadline';

interface LeadDaysFieldProps extends FieldProps {
  value: LeadDays;
  onChange(leadDays: LeadDays): unknown;
}

export function LeadDaysField(props: LeadDaysFieldProps) {
  const { t } = useTranslation();
  const describe = (count: LeadDays) =>
    count === 0 ? t('deadline.leadOff') : t('deadline.leadDays', { count });
  return <NumberPickerField {...props} options={LEAD_DAYS} describe={describe} />;
}
