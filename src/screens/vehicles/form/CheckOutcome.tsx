import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { makeAndModel } from '../../../domain/report/record';
import { formatDate, joinFacts } from '../../../i18n/format';
import type { NumberCheck } from '../../../services/lookup/checkNumber';

interface CheckOutcomeProps {
  check: NumberCheck;
  onRetry(): unknown;
}

export function CheckOutcome({ check, onRetry }: CheckOutcomeProps) {
  const { t } = useTranslation();

  if (check.outcome === 'found') {
    const { listing, standing } = check;
    const date = listing.validUntil && formatDate(listing.validUntil);
    return (
      <>
        <Banner
          announce
          tone={date && standing === 'active' ? 'success' : 'muted'}
          icon="check-circle"
          title={t('form.found', { vehicle: joinFacts(makeAndModel(listing), listing.year) })}
          body={date ? t('form.foundWithDate', { date }) : t('form.foundWithoutDate')}
        />
        {standing !== 'active' && (
          <Banner announce tone="danger" icon="ban" title={t(`report.${standing}Title`)} />
        )}
      </>
    );
  }

  if (check.outcome === 'notFound') {
    return (
      <Banner
        announce
        tone="warning"
        icon="search"
        title={t('report.notFoundTitle')}
        body={t('form.notFoundBody')}
      />
    );
  }
  return (
    <Banner
      announce
      tone="warning"
      icon="wifi"
      title={t('form.unreachable')}
      body={t('form.unreachableBody')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
