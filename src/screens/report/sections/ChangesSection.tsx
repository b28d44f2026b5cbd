import { useTranslation } from 'react-i18next';

import { Fact, Headline } from './facts';
import { Section } from './Section';
import { AppText } from '../../../components/AppText';
import { Bullet } from '../../../components/Bullet';
import { Column } from '../../../components/layout';
import type { Modification, Report } from '../../../domain/report/report';
import { formatDate } from '../../../i18n/format';

export function ChangesSection({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { modifications, areChangesRecorded, towHook, particleFilterFittedOn } = report;
  const hasAny = modifications.length > 0;

  function describe(modification: Modification): string {
    if (modification === 'towHook' && (towHook === 'fixed' || towHook === 'detachable')) {
      return t(`changes.towHook.${towHook}`);
    }
    if (modification === 'particleFilter' && particleFilterFittedOn) {
      return t('changes.filterFittedOn', { date: formatDate(particleFilterFittedOn) });
    }
    return t(`changes.item.${modification}`);
  }

  const listed = hasAny && (
    <Column gap="xs">
      {modifications.map((modification) => (
        <Bullet key={modification} text={describe(modification)} />
      ))}
    </Column>
  );
  // Where add-ons are known, "Not recorded" has to name what it is about.
  const notRecorded =
    hasAny || towHook ? (
      <Fact label={t('changes.structural')} value={null} />
    ) : (
      <Headline value={null} />
    );

  return (
    <Section report={report} name="changes" icon="tools" lines={2} known={listed}>
      {areChangesRecorded && !hasAny && <AppText variant="strong">{t('changes.none')}</AppText>}
      {!areChangesRecorded && notRecorded}
      {towHook === 'none' && (
        <Fact label={t('changes.item.towHook')} value={t('changes.towHook.none')} />
      )}
    </Section>
  );
}
