import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { IconCircle } from './Icon';
import { Column } from './layout';
import type { Tone } from '../theme/colors';
import { SPACE } from '../theme/tokens';

interface EmptyStateProps {
  icon: string;
  tone?: Tone;
  title: string;
  body: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, action, children }: EmptyStateProps) {
  return (
    <Column gap="md" style={styles.state}>
      <IconCircle name={icon} size={72} tone={tone} />
      <AppText role="heading" variant="title" centred>
        {title}
      </AppText>
      {children}
      <AppText tone="muted" centred>
        {body}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  action: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xl },
});
