import { daysBetween, type IsoDate } from '../domain/calendar';
import { urgencyOf } from '../domain/garage/deadline';
import type { WidgetSnapshot } from '../domain/garage/widgetSnapshot';
import { VEHICLE_LIST_LINK, vehicleLink } from '../domain/links';
import { formatDate, formatDaysLeft } from '../i18n/format';
import { t } from '../i18n/i18n';
import { PALETTES } from '../theme/colors';
import { URGENCY_TONES } from '../theme/urgency';

export type WidgetContent = ReturnType<typeof widgetContent>;
export type WidgetRow = WidgetContent['rows'][number];

const colors = PALETTES.dark;

/**
 * All that a widget draws on a given day, as finished text. With no day, it has no countdown.
 * It holds no null, which iOS cannot keep in the app group.
 */
export function widgetContent(
  { items, hasVehicles }: Omit<WidgetSnapshot, 'updatedAt'>,
  day: IsoDate | null,
) {
  const rows = items.map(({ vehicleId, nickname, kind, dueDate }) => ({
    name: nickname,
    kind: t(`deadlineKind.${kind}`),
    date: formatDate(dueDate),
    countdown: day ? formatDaysLeft(daysBetween(day, dueDate)) : '',
    color: day ? colors[URGENCY_TONES[urgencyOf(dueDate, day)]] : colors.muted,
    link: vehicleLink(vehicleId),
  }));
  return {
    appName: t('app.name'),
    emptyText: hasVehicles ? t('vehicles.noDates') : t('widget.noVehicles'),
    link: rows[0]?.link ?? VEHICLE_LIST_LINK,
    rows,
    colors: { page: colors.page, text: colors.text, muted: colors.muted, accent: colors.accent },
  };
}
