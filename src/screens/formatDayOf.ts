import { dateInJerusalem } from '../domain/jerusalem';
import { formatDate } from '../i18n/format';

/** The day in Jerusalem on which a stored timestamp falls. */
export function formatDayOf(timestamp: string): string {
  return formatDate(dateInJerusalem(new Date(timestamp)));
}
