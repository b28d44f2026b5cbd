import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { useColors } from '../../theme/theme';
import { FIXED_AREA_MAX_SCALE, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { useGoBack } from '../routes';

/** `children` is a button for the far end of the bar. */
export function ScanHeader({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const colors = useColors();
  return (
    <Row spread style={styles.bar}>
      <IconButton icon="times" color={colors.text} label={t('actions.close')} onPress={goBack} />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={FIXED_AREA_MAX_SCALE}>
        {t('scan.title')}
      </AppText>
      <View style={styles.end}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACE.sm }, end: { width: TOUCH_TARGET } });
