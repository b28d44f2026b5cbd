import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from './Banner';
import { useAppCore } from '../hooks/useAppCore';
import { SPACE } from '../theme/tokens';

const SHOWN_FOR_MS = { success: 3000, danger: 5000 };
const ICONS = { success: 'check-circle', danger: 'exclamation-circle' };
const HEADER_HEIGHT = 64;

/** Shows the latest toast just under the header, where no keyboard covers it. */
export function ToastHost() {
  const { screen } = useAppCore();
  const toast = useStore(screen, (state) => state.toast);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => screen.setState({ toast: null }), SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [screen, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.toast, { top }]}>
      <Banner announce tone={toast.tone} icon={ICONS[toast.tone]} title={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: SPACE.sm,
    end: SPACE.sm,
    marginTop: SPACE.xs,
    pointerEvents: 'none',
  },
});
