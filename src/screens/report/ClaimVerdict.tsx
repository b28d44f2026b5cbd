import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { ClaimCheck } from '../../domain/report/sellerClaims';
import { formatHand, formatKm } from '../../i18n/format';

export function ClaimVerdict({ subject, check }: { subject: 'km' | 'hand'; check: ClaimCheck }) {
  const { t } = useTranslation();
  const title = t(`claims.verdict.${check.verdict}`);
  if (check.verdict === 'unknown') {
    return (
      <Banner
        announce
        tone="muted"
        icon="question-circle"
        title={title}
        body={t(`claims.unknown.${check.reason}`)}
      />
    );
  }

  const recorded = subject === 'km' ? formatKm(check.recorded) : formatHand(check.recorded);
  if (check.verdict === 'fits') {
    return (
      <Banner
        announce
        tone="success"
        icon="check-circle"
        title={title}
        body={t(`claims.${subject}Fits`, { recorded })}
      />
    );
  }

  const difference =
    subject === 'km' ? formatKm(check.difference) : t('claims.hands', { count: check.difference });
  return (
    <Banner
      announce
      tone="danger"
      icon="times-circle"
      title={title}
      body={t(`claims.${subject}Contradicts`, { recorded, difference })}
    />
  );
}
