import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '../../components/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, TYPE } from '../../theme/tokens';

/** Holds the place of a headline and the lines under it. */
export function Skeleton({ lines }: { lines: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('report.loading')}
      gap="md"
      style={styles.skeleton}
    >
      {Array.from({ length: lines }, (_, index) => (
        <View key={index} style={[styles.line, index === 0 && styles.headline]} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  skeleton: { alignSelf: 'stretch' },
  line: {
    height: TYPE.body.lineHeight,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.tint.muted,
  },
  headline: { height: TYPE.title.lineHeight, maxWidth: 140 },
}));
