import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Icon, IconCircle } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useSingleRun } from '../hooks/useSingleRun';
import type { Tone } from '../theme/colors';
import { SPACE } from '../theme/tokens';

/** Rows in one card, with a hairline between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {title && (
        <AppText role="heading" variant="label" tone="muted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: string;
  tone?: Tone;
  /** Shown at the row's end, with the words that a screen reader says for it. */
  end?: { view: ReactNode; label: string };
  onPress(): unknown;
}

export function LinkRow({ title, detail, icon, tone, end, onPress }: LinkRowProps) {
  const { run } = useSingleRun(onPress);
  const hasLargeText = useHasLargeText();
  return (
    <Touchable label={[title, detail, end?.label].filter(Boolean).join(', ')} onPress={run}>
      <Row gap="md" style={styles.row}>
        {icon && <IconCircle name={icon} size={36} tone={tone} />}
        <Column fill>
          <AppText variant="strong">{title}</AppText>
          {detail ? (
            <AppText variant={tone ? 'label' : 'caption'} tone={tone ?? 'muted'}>
              {detail}
            </AppText>
          ) : null}
          {hasLargeText && <Row>{end?.view}</Row>}
        </Column>
        {!hasLargeText && end?.view}
        <Icon name="chevron-left" size={12} />
      </Row>
    </Touchable>
  );
}

export function PlainRow({ children }: { children: ReactNode }) {
  return (
    <Column gap="md" style={styles.row}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xs },
  card: { padding: 0, gap: 0 },
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
