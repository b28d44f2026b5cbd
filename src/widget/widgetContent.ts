import { daysBetween, type IsoDate } from '../domain/calendar';
import { urgencyOf } from '../domain/garage/deadline';
import type { WidgetSnapshot } from '../domain/garage/widgetSnapshot';
import { VEHICLE_LIST_LINK, vehicleLink } from '../domain/links';
import { formatDate, formatDaysLeft } from '../i18n/format';
import { t } from '../i18n/i18n';
import { PALETTES } from '../theme/colors';
import { URGENCY_TONES } from '../theme/urgency';

type Color = `#${string}`;

export interface WidgetRow {
  name: string;
  kind: string;
  dueDate: IsoDate;
  date: string;
  countdown: string;
  color: Color;
  link: string;
}

/** All that a widget draws, as finished text. It holds no null, which iOS cannot store. */
export interface WidgetContent {
  appName: string;
  emptyText: string;
  link: string;
  rows: WidgetRow[];
  colors: Record<'page' | 'text' | 'muted' | 'accent', Color>;
}

const colors = PALETTES.dark;

/** What is true on any day: the dates, with no countdown. */
export function widgetContent({
  items,
  hasVehicles,
}: Omit<WidgetSnapshot, 'updatedAt'>): WidgetContent {
  const rows = items.map(({ vehicleId, nickname, kind, dueDate }) => ({
    name: nickname,
    kind: t(`deadlineKind.${kind}`),
    dueDate,
    date: formatDate(dueDate),
    countdown: '',
    color: colors.muted,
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

export function countedFrom(day: IsoDate, content: WidgetContent): WidgetContent {
  const rows = content.rows.map((row) => ({
    ...row,
    countdown: formatDaysLeft(daysBetween(day, row.dueDate)),
    color: colors[URGENCY_TONES[urgencyOf(row.dueDate, day)]],
  }));
  return { ...content, rows };
}
