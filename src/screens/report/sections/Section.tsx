import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, CardTitle } from '../../../components/Card';
import { Row } from '../../../components/layout';
import type { Report } from '../../../domain/report/report';
import type { SectionName } from '../../../domain/report/sections';
import type { Tone } from '../../../theme/colors';
import { ReportActionsContext } from '../ReportActionsContext';
import { Skeleton } from '../Skeleton';

interface SectionProps {
  report: Report;
  name: SectionName;
  icon: string;
  tone?: Tone;
  /** How many lines the section usually has once it is loaded. */
  lines: number;
  /** Facts that hold whatever becomes of the rest of the section. */
  known?: ReactNode;
  /** Shown only once the section is loaded, so it may say that something is absent. */
  children: ReactNode;
}

export function Section({ report, name, icon, tone, lines, known, children }: SectionProps) {
  const { t } = useTranslation();
  const status = report.sections[name];
  return (
    <Card testID={`section-${name}`}>
      <CardTitle icon={icon} tone={tone} title={t(`section.${name}`)} />
      {known}
      {status === 'loading' && <Skeleton lines={lines} />}
      {status === 'failed' && (
        <NotLoaded
          name={name}
          message={known ? t('report.restNotLoaded') : t('report.notLoaded')}
        />
      )}
      {status === 'loaded' && children}
    </Card>
  );
}

export function NotLoaded({ name, message }: { name: SectionName; message: string }) {
  const { t } = useTranslation();
  const actions = useContext(ReportActionsContext);
  return (
    <Row spread wrap>
      <AppText tone="warning">{message}</AppText>
      {actions && (
        <Button
          variant="secondary"
          icon="redo"
          label={t('actions.retry')}
          subject={t(`section.${name}`)}
          onPress={actions.retry}
        />
      )}
    </Row>
  );
}
