import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '../../components/Page';
import { RefreshableContent } from '../../components/pullToRefresh/PullToRefresh';
import type { RegistrySeries } from '../../domain/plate';
import { anySectionIs } from '../../domain/report/sections';
import { useLookup } from '../../hooks/useLookup';
import { useShareImage } from '../../hooks/useShareImage';
import type { ScreenProps } from '../routes';
import { FoundReport } from './FoundReport';
import { MatchChooser } from './MatchChooser';
import { NoReport } from './NoReport';
import { ReportFooter } from './ReportFooter';
import { ShareCard } from './ShareCard';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { outcome, retry, refresh } = useLookup(route.params);
  const { isSharing, start: startSharing, viewRef, capture } = useShareImage();
  const [chosenSeries, setChosenSeries] = useState<RegistrySeries | null>(null);

  const { status, matches } = outcome;
  const hasChoice = matches.length > 1;
  const match = hasChoice
    ? matches.find(({ report }) => report.series === chosenSeries)
    : matches[0];

  return (
    <View style={styles.screen}>
      {/* Drawn behind the page, and only once no section is still on its way. */}
      {match && isSharing && !anySectionIs('loading', match.report.sections) && (
        <ShareCard ref={viewRef} report={match.report} onLayout={capture} />
      )}
      <Page edges={match ? [] : ['bottom']}>
        <RefreshableContent onRefresh={refresh}>
          {status !== 'found' && <NoReport status={status} target={route.params} onRetry={retry} />}
          {hasChoice && !match && <MatchChooser matches={matches} onChoose={setChosenSeries} />}
          {match && (
            <FoundReport
              match={match}
              isEquipmentUnchecked={outcome.isEquipmentUnchecked}
              onRetry={retry}
              onChooseAgain={hasChoice ? () => setChosenSeries(null) : undefined}
            />
          )}
        </RefreshableContent>
        {match && (
          <ReportFooter report={match.report} isSharing={isSharing} onShare={startSharing} />
        )}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
