import { parsePlate, PLATE_LENGTH, type Series } from '../../domain/plate';
import { t } from '../../i18n/i18n';

/** What is wrong with a typed number, if anything. */
export function plateMessage(text: string, series: Series): string | undefined {
  const parsed = parsePlate(text, series);
  if (parsed.ok) return undefined;
  return t(
    `plate.problem.${series === 'boat' ? 'boatLength' : parsed.problem}`,
    PLATE_LENGTH[series],
  );
}
