import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ignoringDoubleTap } from './doubleTap';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { BRAND } from '../theme/colors';
import { themedStyles } from '../theme/theme';
import { RADIUS, RIGHT_TO_LEFT, SPACE } from '../theme/tokens';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, RIGHT_TO_LEFT]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.bottom}>
          {/* A screen reader uses the close button instead. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={ignoringDoubleTap(onClose)}
          />
          <View
            style={[
              styles.sheet,
              { marginTop: insets.top + SPACE.lg, paddingBottom: insets.bottom },
            ]}
          >
            <Row spread style={styles.header}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <IconButton icon="times" label={t('actions.close')} onPress={onClose} />
            </Row>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: BRAND.scrim },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingTop: SPACE.sm, paddingStart: SPACE.lg, paddingEnd: SPACE.xs },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
