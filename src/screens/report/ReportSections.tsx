import { useTranslation } from 'react-i18next';

import { ChangesSection } from './sections/ChangesSection';
import { DetailsSection } from './sections/DetailsSection';
import { MoneySections } from './sections/MoneySections';
import { OdometerSection } from './sections/OdometerSection';
import { OwnershipSection } from './sections/OwnershipSection';
import { RecallsSection } from './sections/RecallsSection';
import { ValiditySection } from './sections/ValiditySection';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import type { Report } from '../../domain/report/report';

export function ReportSections({ report }: { report: Report }) {
  const { t } = useTranslation();
  return (
    <>
      {report.isOutsideHistoryCoverage && (
        <Row>
          <Icon name="info-circle" />
          <AppText variant="caption" tone="muted">
            {t('report.coverage')}
          </AppText>
        </Row>
      )}
      <OdometerSection report={report} />
      <OwnershipSection report={report} />
      <RecallsSection report={report} />
      <ChangesSection report={report} />
      <MoneySections report={report} />
      <ValiditySection report={report} />
      <DetailsSection report={report} />
    </>
  );
}
