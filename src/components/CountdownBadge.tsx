import { Badge } from './Badge';
import type { IsoDate } from '../domain/calendar';
import { useCountdown } from '../hooks/useCountdown';

export function CountdownBadge({ dueDate }: { dueDate: IsoDate }) {
  const countdownTo = useCountdown();
  const { words, tone } = countdownTo(dueDate);
  return <Badge tone={tone} label={words} />;
}
