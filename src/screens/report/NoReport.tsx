import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/layout';
import { Plate } from '../../components/plate/Plate';
import type { LookupTarget } from '../../services/lookup/lookUp';
import { useColors } from '../../theme/theme';
import { useGoBack } from '../routes';
import { Skeleton } from './Skeleton';

interface NoReportProps {
  status: 'searching' | 'notFound' | 'failed';
  target: LookupTarget;
  onRetry(): Promise<void>;
}

export function NoReport({ status, target, onRetry }: NoReportProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const colors = useColors();
  const plate = <Plate plate={target.plate} series={target.series ?? 'road'} size="large" />;

  if (status === 'notFound') {
    return (
      <EmptyState
        icon="search"
        title={t('report.notFoundTitle')}
        body={t('report.notFoundBody')}
        action={{ label: t('actions.back'), onPress: goBack }}
      >
        {plate}
      </EmptyState>
    );
  }

  if (status === 'failed') {
    return (
      <EmptyState
        icon="wifi"
        tone="warning"
        title={t('report.failedTitle')}
        body={t('report.failedBody')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      >
        {plate}
      </EmptyState>
    );
  }

  return (
    <>
      <Card>
        <Row spread>
          {plate}
          <ActivityIndicator aria-hidden color={colors.accent} />
        </Row>
        <AppText tone="muted">{t('report.searching')}</AppText>
        <Skeleton lines={2} />
      </Card>
      <Card>
        <Skeleton lines={3} />
      </Card>
    </>
  );
}
