import { useState } from 'react';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { isoDateSchema } from '../../src/domain/calendar';
import { t } from '../../src/i18n/i18n';
import type { DatePickerProps } from '../../src/services/Services';
import { useThemeName } from '../../src/theme/theme';
import { FONT, RADIUS, SPACE } from '../../src/theme/tokens';

export function BrowserDatePicker({
  title,
  initialDate,
  latestDate,
  onPick,
  onDismiss,
}: DatePickerProps) {
  const colorScheme = useThemeName();
  const [date, setDate] = useState(initialDate);
  // Unlike a phone's picker, a browser's lets an impossible date be typed.
  const isValid =
    isoDateSchema.safeParse(date).success && date >= '1900' && date <= (latestDate ?? '2100');
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        value={date}
        max={latestDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          colorScheme,
          font: `18px ${FONT.regular}`,
          padding: SPACE.md,
          border: `1px solid ${isValid ? 'gray' : 'red'}`,
          borderRadius: RADIUS.control,
          background: 'none',
        }}
      />
      <Button label={t('actions.confirm')} onPress={() => isValid && onPick(date)} />
    </Sheet>
  );
}
