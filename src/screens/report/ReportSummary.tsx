import { useTranslation } from 'react-i18next';

import { FigureTiles } from './FigureTiles';
import { WorthALook } from './WorthALook';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconCircle, VEHICLE_ICONS } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Plate } from '../../components/plate/Plate';
import { makeAndModel } from '../../domain/report/record';
import type { Report } from '../../domain/report/report';
import { formatDate } from '../../i18n/format';

/** The top of the report: which vehicle this is, and what matters most about it. */
export function ReportSummary({ report }: { report: Report }) {
  return (
    <>
      <Header report={report} />
      <OffRoadBanner report={report} />
      <FigureTiles report={report} />
      <WorthALook report={report} />
    </>
  );
}

function Header({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { plate, series, kind, trim, year, colour, fuel } = report;
  return (
    <Card>
      <Row spread wrap>
        <Plate plate={plate} series={series} size="large" />
        <IconCircle name={VEHICLE_ICONS[kind]} />
      </Row>
      <Column>
        <AppText role="heading" variant="title">
          {makeAndModel(report) || t(`vehicleKind.${kind}`)}
        </AppText>
        {trim && (
          <AppText variant="caption" tone="muted">
            {trim}
          </AppText>
        )}
      </Column>
      <Row wrap>
        {year && <Badge icon="calendar-alt" label={String(year)} />}
        {colour && <Badge icon="palette" label={colour} />}
        {fuel && <Badge icon="gas-pump" label={fuel} />}
      </Row>
    </Card>
  );
}

function OffRoadBanner({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { standing, registrationValidUntil: expiry, cancelledOn, cancelReason } = report;
  if (standing === 'active') return null;

  if (standing === 'inactive') {
    const body = expiry
      ? t('report.inactiveSince', { date: formatDate(expiry) })
      : t('report.inactiveBody');
    return <Banner tone="danger" icon="ban" title={t('report.inactiveTitle')} body={body} />;
  }
  const when = cancelledOn
    ? t('report.cancelledOn', { date: formatDate(cancelledOn) })
    : t('report.cancelledBody');
  const body = cancelReason
    ? `${when} ${t('report.cancelReason', { reason: cancelReason })}`
    : when;
  return <Banner tone="danger" icon="ban" title={t('report.cancelledTitle')} body={body} />;
}
