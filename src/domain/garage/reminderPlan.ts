import { formatDate, formatDaysLeft, isolate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { addDays, compareDates, type IsoDate } from '../calendar';
import { dateInJerusalem, instantInJerusalem } from '../jerusalem';
import type { Deadline } from './deadline';
import { vehicleName, type Vehicle } from './vehicle';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_REMINDERS = 60;
const MINUTE_MS = 60_000;

export interface PlannedReminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  vehicleId?: string;
}

export interface ReminderPlan {
  /** Soonest first. */
  upcoming: PlannedReminder[];
  /** Not to be scheduled, nor cancelled: Android may still be about to deliver them. */
  earlierToday: Pick<PlannedReminder, 'id' | 'fireAt'>[];
}

interface Occasion {
  id: string;
  day: IsoDate;
  daysLeft: number;
  deadline: Deadline;
  vehicle: Vehicle;
}

/** Says which reminders should exist now. `hour` is the hour in Jerusalem. */
export function planReminders(vehicles: Vehicle[], hour: number, now: Date): ReminderPlan {
  const today = dateInJerusalem(now);
  const todaysTime = instantInJerusalem(today, hour);
  const firstDay = todaysTime > now ? today : addDays(today, 1);

  const occasions = vehicles.flatMap(occasionsOf);
  const ahead = occasions.filter(({ day }) => day >= firstDay).sort(soonestFirst);
  const upcoming = ahead.slice(0, MAX_REMINDERS).map((occasion) => reminderFor(occasion, hour));
  const last = upcoming.at(-1);
  if (last && ahead.length > MAX_REMINDERS) upcoming.push(openTheAppAfter(last));

  const earlierToday = occasions
    .filter(({ day }) => day === today && day < firstDay)
    .map(({ id }) => ({ id, fireAt: todaysTime }));
  return { upcoming, earlierToday };
}

function occasionsOf(vehicle: Vehicle): Occasion[] {
  return vehicle.deadlines.flatMap((deadline) => {
    const { id, dueDate, leadDays } = deadline;
    if (leadDays === 0) return [];
    return [
      { id: `${id}:lead`, day: addDays(dueDate, -leadDays), daysLeft: leadDays, deadline, vehicle },
      { id: `${id}:due`, day: dueDate, daysLeft: 0, deadline, vehicle },
    ];
  });
}

/** Ties go by id, so that which reminders make the cut does not depend on the order of the list. */
function soonestFirst(a: Occasion, b: Occasion): number {
  return compareDates(a.day, b.day) || (a.id < b.id ? -1 : 1);
}

function reminderFor(
  { id, day, daysLeft, deadline, vehicle }: Occasion,
  hour: number,
): PlannedReminder {
  return {
    id,
    fireAt: instantInJerusalem(day, hour),
    title: `${t(`deadlineKind.${deadline.kind}`)} · ${isolate(vehicleName(vehicle))}`,
    body: t(`notification.due.${deadline.kind}`, {
      when: formatDaysLeft(daysLeft),
      date: formatDate(deadline.dueDate),
    }),
    vehicleId: vehicle.id,
  };
}

function openTheAppAfter(last: PlannedReminder): PlannedReminder {
  return {
    id: 'open-the-app',
    fireAt: new Date(last.fireAt.getTime() + MINUTE_MS),
    title: t('notification.openAppTitle'),
    body: t('notification.openAppBody'),
  };
}
