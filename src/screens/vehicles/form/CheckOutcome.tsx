import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { Listing } from '../../../domain/garage/registryNews';
import { makeAndModel } from '../../../domain/report/record';
import { formatDate, joinFacts } from '../../../i18n/format';
import type { NumberCheck } from '../../../services/lookup/checkNumber';

interface CheckOutcomeProps {
  check: NumberCheck;
  onRetry(): unknown;
}

export function CheckOutcome({ check, onRetry }: CheckOutcomeProps) {
  const { t } = useTranslation();
  if (check.outcome === 'found') return <Found listing={check.listing} />;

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

function Found({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { standing, validUntil, year } = listing;
  const vehicle = joinFacts(makeAndModel(listing), year);

  if (standing !== 'active') {
    return (
      <Banner
        announce
        tone="danger"
        icon="ban"
        title={t(`report.${standing}Title`)}
        body={vehicle}
      />
    );
  }
  return (
    <Banner
      announce
      tone={validUntil ? 'success' : 'muted'}
      icon="check-circle"
      title={t('form.found', { vehicle })}
      body={
        validUntil
          ? t('form.foundWithDate', { date: formatDate(validUntil) })
          : t('form.foundWithoutDate')
      }
    />
  );
}
