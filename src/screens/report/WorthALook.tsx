import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Bullet } from '../../components/Bullet';
import { Card, CardTitle } from '../../components/Card';
import { Column } from '../../components/layout';
import type { Report } from '../../domain/report/report';
import { notableFacts, uncheckedSections } from '../../domain/report/worthALook';
import { useToday } from '../../hooks/useToday';

/** With nothing to point out it is absent, since a quiet record is no "all clear". */
export function WorthALook({ report }: { report: Report }) {
  const { t } = useTranslation();
  const facts = notableFacts(report, useToday());
  const unchecked = uncheckedSections(report).map((name) => t(`section.${name}`));
  if (facts.length === 0 && unchecked.length === 0) return null;

  return (
    <Card>
      <CardTitle icon="eye" title={t('worthALook.title')} />
      <Column gap="xs">
        {facts.map((fact) => (
          <Bullet
            key={fact}
            tone={fact === 'openRecall' || fact === 'licenceExpired' ? 'danger' : undefined}
            text={t(`worthALook.fact.${fact}`)}
          />
        ))}
        {unchecked.length > 0 && (
          <AppText tone="muted">
            {t('worthALook.unchecked', { sections: unchecked.join(', ') })}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
