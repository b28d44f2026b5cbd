import { useTranslation } from 'react-i18next';

import { Headline, Note } from './facts';
import { Section } from './Section';
import type { Report } from '../../../domain/report/report';
import { TARIFF } from '../../../domain/report/tariff';
import { formatShekels } from '../../../i18n/format';

export function MoneySections({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { listPriceNewIls: price, annualFeeIls: fee } = report;
  return (
    <>
      <Section report={report} name="price" icon="tag" lines={1}>
        <Headline value={price === null ? null : formatShekels(price)} />
      </Section>
      <Section report={report} name="fee" icon="shekel-sign" lines={2}>
        <Headline value={fee === null ? null : formatShekels(fee)} />
        {fee !== null && <Note text={t('fee.note', { year: String(TARIFF.year) })} />}
      </Section>
    </>
  );
}
