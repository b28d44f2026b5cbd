import { useTranslation } from 'react-i18next';

import { Fact } from './facts';
import { Section } from './Section';
import type { Report } from '../../../domain/report/report';
import { formatDate, formatNumber } from '../../../i18n/format';

export function DetailsSection({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { typeName, engineCc, currentOwnerType, chassis, firstRegistration, origin } = report;
  const fromOwnRow = (
    <>
      {typeName && <Fact label={t('details.typeName')} value={typeName} />}
      {engineCc !== null && (
        <Fact label={t('details.engine')} value={t('units.cc', { cc: formatNumber(engineCc) })} />
      )}
      <Fact label={t('details.chassis')} value={chassis} />
      <Fact
        label={t('details.ownerType')}
        value={currentOwnerType && t(`ownership.type.${currentOwnerType}`)}
      />
    </>
  );
  return (
    <Section report={report} name="details" icon="id-card" lines={2} known={fromOwnRow}>
      <Fact
        label={t('details.firstRegistration')}
        value={firstRegistration && formatDate(firstRegistration)}
      />
      <Fact label={t('details.origin')} value={origin} />
    </Section>
  );
}
