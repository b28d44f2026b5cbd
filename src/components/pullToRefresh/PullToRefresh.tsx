import { createContext, useContext, type ComponentProps, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SPACE } from '../../theme/tokens';
import { PAGE_CONTENT } from '../Page';
import { Road } from './Road';
import { usePull } from './usePull';

const ScrollContext = createContext<ReturnType<typeof usePull>['scroll'] | null>(null);

interface PullToRefreshProps {
  onRefresh(): Promise<void>;
  /** A `PullScrollView`, or a list that scrolls in one. */
  children: ReactNode;
}

export function PullToRefresh({ onRefresh, children }: PullToRefreshProps) {
  const { t } = useTranslation();
  const { pull, isRefreshing, startRefresh, panGesture, scroll } = usePull(onRefresh);
  const pulledDown = useAnimatedStyle(() => ({ transform: [{ translateY: pull.get() }] }));

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.page, pulledDown]}>
          <Road pull={pull} isRunning={isRefreshing} />
          <ScrollContext value={scroll}>{children}</ScrollContext>
        </Animated.View>
        {/* A screen reader cannot pull, so it finds this unseen button in the page's top margin. */}
        <View
          accessible
          role="button"
          aria-label={t('actions.refresh')}
          aria-busy={isRefreshing}
          accessibilityActions={[{ name: 'activate', label: t('actions.refresh') }]}
          onAccessibilityAction={startRefresh}
          onAccessibilityTap={startRefresh}
          style={styles.screenReaderAction}
        />
      </View>
    </GestureDetector>
  );
}

export function PullScrollView({ onScroll, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useContext(ScrollContext);
  if (!scroll) throw new Error('PullScrollView is used outside PullToRefresh');
  return (
    <GestureDetector gesture={scroll.gesture}>
      <ScrollView
        {...rest}
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          scroll.offset.set(event.nativeEvent.contentOffset.y);
          onScroll?.(event);
        }}
      />
    </GestureDetector>
  );
}

/** A page's scrolling content, with the pull. */
export function RefreshableContent({
  onRefresh,
  ...scrollView
}: PullToRefreshProps & ComponentProps<typeof PullScrollView>) {
  return (
    <PullToRefresh onRefresh={onRefresh}>
      <PullScrollView contentContainerStyle={PAGE_CONTENT} {...scrollView} />
    </PullToRefresh>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
  screenReaderAction: { position: 'absolute', top: 0, width: '100%', height: SPACE.md },
});
