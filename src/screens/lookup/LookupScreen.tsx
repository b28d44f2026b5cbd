import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { LoadProblemBanner } from '../../components/LoadProblemBanner';
import { Page } from '../../components/Page';
import { PlateEntryCard } from '../../components/plate/PlateEntryCard';
import { RefreshableContent } from '../../components/pullToRefresh/PullToRefresh';
import { Wordmark } from '../../components/Wordmark';
import { useKeepAboveKeyboard } from '../../hooks/useKeepAboveKeyboard';
import { useLookupText } from '../../hooks/useLookupText';
import { useSync } from '../../hooks/useSync';
import { useAppNavigation } from '../routes';
import { DeadlineHighlight } from './DeadlineHighlight';
import { RecentLookups } from './RecentLookups';

export function LookupScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sync = useSync();
  const { text, setText } = useLookupText();
  const { scrollRef, onChildLayout, keyboardHeight } = useKeepAboveKeyboard();

  return (
    <Page edges={['top']}>
      <RefreshableContent ref={scrollRef} onRefresh={sync}>
        <Row spread wrap>
          <Wordmark />
          <AppText variant="caption" tone="muted">
            {t('app.tagline')}
          </AppText>
        </Row>
        <View onLayout={onChildLayout}>
          <PlateEntryCard
            title={t('lookup.title')}
            text={text}
            onChangeText={setText}
            onSubmit={(plate) => navigation.navigate('Report', { plate })}
          >
            <Button
              grow
              variant="onHero"
              icon="camera"
              label={t('lookup.scan')}
              onPress={() => navigation.navigate('Scan', { fills: 'lookup' })}
            />
          </PlateEntryCard>
        </View>
        <LoadProblemBanner store="garage" />
        <DeadlineHighlight />
        <LoadProblemBanner store="history" />
        <RecentLookups />
        {keyboardHeight > 0 && <View style={{ height: keyboardHeight }} />}
      </RefreshableContent>
    </Page>
  );
}
