import { useTranslation } from 'react-i18next';

import { Headline, Note } from './facts';
import { Section } from './Section';
import { CountdownBadge } from '../../../components/CountdownBadge';
import { Row } from '../../../components/layout';
import { isStaleEquipmentDate } from '../../../domain/garage/vehicle';
import type { Report } from '../../../domain/report/report';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../i18n/format';

export function ValiditySection({ report }: { report: Report }) {
  const { t } = useTranslation();
  const today = useToday();
  const date = report.registrationValidUntil;
  return (
    <Section report={report} name="validity" icon="calendar-check" lines={1}>
      {date === null ? (
        <Headline value={null} />
      ) : (
        <Row spread wrap>
          <Headline
            value={t(date < today ? 'validity.expired' : 'validity.until', {
              date: formatDate(date),
            })}
          />
          <CountdownBadge dueDate={date} />
        </Row>
      )}
      {date && isStaleEquipmentDate(report.kind, date, today) && (
        <Note text={t('validity.staleEquipment')} />
      )}
    </Section>
  );
}
