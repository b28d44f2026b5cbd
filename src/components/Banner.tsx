import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { RADIUS, SPACE, TYPE } from '../theme/tokens';

const OUTLINE_ALPHA = '55';

interface BannerProps {
  tone: Tone;
  icon: string;
  title: string;
  body?: string;
  action?: Action;
  /** For the outcome of what the user just did: a screen reader says it as it appears. */
  announce?: boolean;
}

export function Banner({ tone, icon, title, body, action, announce }: BannerProps) {
  useAnnouncement(announce ? [title, body].join('\n') : undefined);
  const colors = useColors();
  const look = { backgroundColor: colors.tint[tone], borderColor: colors[tone] + OUTLINE_ALPHA };
  return (
    <Row gap="md" style={[styles.banner, look]}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} />
      </View>
      <Column fill>
        <AppText variant="strong" tone={tone === 'muted' ? undefined : tone}>
          {title}
        </AppText>
        {body ? <AppText variant="caption">{body}</AppText> : null}
        {action && <Button {...action} variant="link" style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  icon: { height: TYPE.strong.lineHeight, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', marginTop: -SPACE.xs, marginBottom: -SPACE.md },
});
