import { Fragment, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import type { Report, ReportedRecall } from '../../../domain/report/report';
import { asHebrewParagraph, formatDate, formatPhone, isolate } from '../../../i18n/format';
import { ReportActionsContext } from '../ReportActionsContext';
import { Headline, Note } from './facts';
import { NotLoaded, Section } from './Section';

export function RecallsSection({ report }: { report: Report }) {
  return (
    <Section
      report={report}
      name="recalls"
      icon="bullhorn"
      tone={report.recalls.length > 0 ? 'danger' : undefined}
      lines={2}
    >
      {/* The ministry lists recalls of road vehicles only. */}
      {report.series === 'equipment' ? <Headline value={null} /> : <RecallList report={report} />}
    </Section>
  );
}

function RecallList({ report }: { report: Report }) {
  const { t } = useTranslation();
  if (report.recalls.length === 0) {
    return (
      <>
        <AppText variant="strong">{t('recalls.none')}</AppText>
        <Note text={t('recalls.noneNote')} />
      </>
    );
  }
  return (
    <>
      {report.recalls.map((recall, index) => (
        <Fragment key={index}>
          <RecallItem recall={recall} />
          <Divider />
        </Fragment>
      ))}
      {report.sections.importers === 'failed' && (
        <NotLoaded name="importers" message={t('recalls.importersNotLoaded')} />
      )}
      <Note text={t('recalls.note')} />
    </>
  );
}

function RecallItem({ recall }: { recall: ReportedRecall }) {
  const { t } = useTranslation();
  const actions = useContext(ReportActionsContext);
  const { code, description, openedDate, importer, phone } = recall;
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Badge tone="danger" label={t('recalls.code', { code })} />
        {openedDate && <Note text={t('recalls.opened', { date: formatDate(openedDate) })} />}
      </Row>
      <AppText>{asHebrewParagraph(description)}</AppText>
      {importer && <Note text={t('recalls.importer', { name: importer })} />}
      {phone && actions && (
        <Button
          variant="secondary"
          icon="phone"
          label={t('recalls.call', { phone: isolate(formatPhone(phone)) })}
          onPress={() => actions.dial(phone)}
        />
      )}
    </Column>
  );
}
