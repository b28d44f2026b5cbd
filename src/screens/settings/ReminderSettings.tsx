import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Badge } from '../../components/Badge';
import { LeadDaysField } from '../../components/fields/LeadDaysField';
import { NumberPickerField } from '../../components/fields/NumberPickerField';
import { LinkRow, PlainRow, RowGroup } from '../../components/RowGroup';
import { useServices } from '../../hooks/useAppCore';
import { usePreferences } from '../../hooks/usePreferences';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { formatHour } from '../../i18n/format';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function ReminderSettings() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { preferences, change } = usePreferences();
  const { permission, changePermission } = useReminderStatus();
  const isOn = permission === 'granted';
  const status = t(isOn ? 'settings.permissionOn' : 'settings.permissionOff');

  return (
    <RowGroup title={t('settings.reminders')}>
      <LinkRow
        icon={isOn ? 'bell' : 'bell-slash'}
        title={t('settings.permission')}
        end={{ view: <Badge tone={isOn ? 'success' : 'warning'} label={status} />, label: status }}
        onPress={changePermission}
      />
      <PlainRow>
        <LeadDaysField
          label={t('settings.defaultLead')}
          value={preferences.defaultLeadDays}
          onChange={(defaultLeadDays) => change({ defaultLeadDays })}
        />
        <NumberPickerField
          label={t('settings.hour')}
          value={preferences.reminderHour}
          options={HOURS}
          describe={formatHour}
          onChange={(reminderHour) => change({ reminderHour })}
        />
      </PlainRow>
      {Platform.OS === 'android' && (
        <LinkRow
          icon="pause"
          title={t('settings.keepActive')}
          detail={t('settings.keepActiveBody')}
          onPress={device.openSettings}
        />
      )}
    </RowGroup>
  );
}
