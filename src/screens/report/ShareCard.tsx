import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDayOf } from '../formatDayOf';
import { ReportSections } from './ReportSections';
import { ReportSummary } from './ReportSummary';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout';
import { Wordmark } from '../../components/Wordmark';
import type { Report } from '../../domain/report/report';
import { PALETTES } from '../../theme/colors';
import { ThemeContext } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';

interface ShareCardProps {
  ref: Ref<View>;
  report: Report;
  onLayout(): void;
}

/** The whole report at its full height, in navy and at one width whatever the phone and theme. */
export function ShareCard({ ref, report, onLayout }: ShareCardProps) {
  const { t } = useTranslation();
  const date = formatDayOf(report.fetchedAt);
  return (
    <ThemeContext value="dark">
      <View
        ref={ref}
        testID="share-card"
        aria-hidden
        collapsable={false}
        onLayout={onLayout}
        style={styles.card}
      >
        <Column>
          <Wordmark />
          <AppText variant="caption" tone="muted">
            {t('report.dataAsOf', { date })}
          </AppText>
        </Column>
        <ReportSummary report={report} />
        <ReportSections report={report} />
        <AppText variant="caption" tone="muted" centred>
          {t('app.disclaimer')}
        </AppText>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    width: 390,
    gap: SPACE.md,
    padding: SPACE.lg,
    backgroundColor: PALETTES.dark.page,
  },
});
