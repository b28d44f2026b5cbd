import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/layout';

/** A section's main figure, or "Not recorded". */
export function Headline({ value }: { value: string | null }) {
  const { t } = useTranslation();
  if (value === null) return <AppText tone="muted">{t('report.notRecorded')}</AppText>;
  return <AppText variant="title">{value}</AppText>;
}

export function Fact({ label, value }: { label: string; value: string | null }) {
  return (
    <Row accessible spread wrap gap="xs">
      <AppText tone="muted">{label}</AppText>
      {value === null ? <Headline value={null} /> : <AppText variant="strong">{value}</AppText>}
    </Row>
  );
}

export function Note({ text }: { text: string }) {
  return (
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  );
}
