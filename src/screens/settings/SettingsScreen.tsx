import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { LoadProblemBanner } from '../../components/LoadProblemBanner';
import { Page } from '../../components/Page';
import { RefreshableContent } from '../../components/pullToRefresh/PullToRefresh';
import { LinkRow, PlainRow, RowGroup } from '../../components/RowGroup';
import { useHistory } from '../../hooks/useHistory';
import { usePreferences } from '../../hooks/usePreferences';
import { useSync } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../routes';
import { BackupSettings } from './BackupSettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sync = useSync();
  const { preferences, change } = usePreferences();
  return (
    <Page>
      <RefreshableContent onRefresh={sync}>
        <LoadProblemBanner store="settings" />
        <ReminderSettings />
        <RowGroup title={t('settings.appearance')}>
          <PlainRow>
            <ChoiceField
              label={t('settings.theme')}
              value={preferences.theme}
              choices={[
                { value: 'dark', label: t('settings.dark'), icon: 'moon' },
                { value: 'light', label: t('settings.light'), icon: 'sun' },
              ]}
              onChange={(theme) => change({ theme })}
            />
          </PlainRow>
        </RowGroup>
        <BackupSettings />
        <RowGroup title={t('settings.general')}>
          <ClearHistoryRow />
          <LinkRow
            icon="info"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </RefreshableContent>
    </Page>
  );
}

function ClearHistoryRow() {
  const { t } = useTranslation();
  const history = useHistory();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function clear() {
    if (await history.clear()) toast('success', t('settings.historyCleared'));
  }

  return (
    <>
      <LinkRow
        icon="history"
        title={t('settings.clearHistory')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.clearHistoryTitle')}
          body={t('settings.clearHistoryBody')}
          confirmLabel={t('settings.clearHistoryConfirm')}
          onConfirm={clear}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
