import { useTranslation } from 'react-i18next';

import { formatDayOf } from '../formatDayOf';
import { ReportActionsContext } from './ReportActionsContext';
import { ReportSections } from './ReportSections';
import { ReportSummary } from './ReportSummary';
import { SellerClaims } from './SellerClaims';
import { Banner } from '../../components/Banner';
import { useServices } from '../../hooks/useAppCore';
import { useRecordInHistory } from '../../hooks/useHistory';
import { useToast } from '../../hooks/useToast';
import type { Match } from '../../services/lookup/outcome';

interface FoundReportProps {
  match: Match;
  isEquipmentUnchecked: boolean;
  onRetry(): Promise<void>;
  /** Given when the number has a second match. */
  onChooseAgain?(): void;
}

export function FoundReport({
  match: { report, source },
  isEquipmentUnchecked,
  onRetry,
  onChooseAgain,
}: FoundReportProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const toast = useToast();
  useRecordInHistory(report);

  const dial = (phone: string) =>
    device.dial(phone).catch(() => toast('danger', t('failure.dial')));
  const savedOn = formatDayOf(report.fetchedAt);

  return (
    <ReportActionsContext value={{ retry: onRetry, dial }}>
      {source !== 'registry' && (
        <Banner
          tone={source === 'cache' ? 'muted' : 'warning'}
          icon="history"
          title={t('report.savedOn', { date: savedOn })}
          body={t(`report.savedBody.${source}`)}
        />
      )}
      {isEquipmentUnchecked && (
        <Banner
          tone="warning"
          icon="exclamation-circle"
          title={t('report.equipmentUnchecked')}
          action={{ label: t('actions.retry'), onPress: onRetry }}
        />
      )}
      {onChooseAgain && (
        <Banner
          tone="muted"
          icon="clone"
          title={t('report.chooseTitle')}
          action={{ label: t('report.chooseAgain'), onPress: onChooseAgain }}
        />
      )}
      <ReportSummary report={report} />
      <SellerClaims report={report} />
      <ReportSections report={report} />
    </ReportActionsContext>
  );
}
