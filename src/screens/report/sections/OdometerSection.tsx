import { useTranslation } from 'react-i18next';

import { Fact, Headline, Note } from './facts';
import { Section } from './Section';
import type { Report } from '../../../domain/report/report';
import { formatDate, formatKm } from '../../../i18n/format';

export function OdometerSection({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { lastTestOdometerKm: km, lastTestDate, kmPerYear } = report;
  return (
    <Section report={report} name="odometer" icon="tachometer-alt" lines={3}>
      <Headline value={km === null ? null : formatKm(km)} />
      {kmPerYear !== null && <Fact label={t('odometer.perYear')} value={formatKm(kmPerYear)} />}
      {lastTestDate && <Fact label={t('odometer.testDate')} value={formatDate(lastTestDate)} />}
      {report.awaitsFirstTest && <Note text={t('odometer.awaitsFirstTest')} />}
    </Section>
  );
}
