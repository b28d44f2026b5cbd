import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import type { Labelled } from '../spokenLabel';

export interface FieldProps extends Labelled {
  error?: string;
}

export function Field({ label, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message, color }: { message?: string; color?: string }) {
  const { danger } = useColors();
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Row>
      <Icon name="exclamation-circle" size={13} color={color ?? danger} />
      <AppText role="alert" variant="label" style={{ color: color ?? danger }}>
        {message}
      </AppText>
    </Row>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
