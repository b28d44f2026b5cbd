import { formatDate, formatDaysLeft, isolate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { addDays, daysBetween, type IsoDate } from '../calendar';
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
  /**
   * The ids of today's reminders, once their hour has passed. One that is still pending for today
   * is kept: Android may be late, or the hour was later when it was scheduled.
   */
  earlierToday: string[];
}

interface Occasion {
  id: string;
  daysFromToday: number;
  daysBeforeDue: number;
  deadline: Deadline;
  vehicle: Vehicle;
}

/** Says which reminders should exist now. `hour` is the hour in Jerusalem. */
export function planReminders(vehicles: Vehicle[], hour: number, now: Date): ReminderPlan {
  const today = dateInJerusalem(now);
  const timeOf = ({ daysFromToday }: Occasion) =>
    instantInJerusalem(addDays(today, daysFromToday), hour);
  const hasHourPassed = instantInJerusalem(today, hour) <= now;

  const occasions = vehicles.flatMap((vehicle) => occasionsOf(vehicle, today));
  const ahead = occasions
    .filter(({ daysFromToday }) => daysFromToday >= (hasHourPassed ? 1 : 0))
    .sort(soonestFirst);
  const upcoming = ahead
    .slice(0, MAX_REMINDERS)
    .map((occasion) => reminderFor(occasion, timeOf(occasion)));
  const last = upcoming.at(-1);
  if (last && ahead.length > MAX_REMINDERS) upcoming.push(openTheAppAfter(last));

  const earlierToday = occasions
    .filter(({ daysFromToday }) => daysFromToday === 0 && hasHourPassed)
    .map(({ id }) => id);
  return { upcoming, earlierToday };
}

function occasionsOf(vehicle: Vehicle, today: IsoDate): Occasion[] {
  const occasions: Occasion[] = [];
  for (const deadline of vehicle.deadlines) {
    const { id, dueDate, leadDays } = deadline;
    if (leadDays === 0) continue;
    const dueIn = daysBetween(today, dueDate);
    occasions.push(
      {
        id: `${id}:lead`,
        daysFromToday: dueIn - leadDays,
        daysBeforeDue: leadDays,
        deadline,
        vehicle,
      },
      { id: `${id}:due`, daysFromToday: dueIn, daysBeforeDue: 0, deadline, vehicle },
    );
  }
  return occasions;
}

/** Ties go by id, so that which reminders make the cut does not depend on the list's order. */
function soonestFirst(a: Occasion, b: Occasion): number {
  return a.daysFromToday - b.daysFromToday || (a.deadline.id < b.deadline.id ? -1 : 1);
}

function reminderFor(
  { id, daysBeforeDue, deadline, vehicle }: Occasion,
  fireAt: Date,
): PlannedReminder {
  return {
    id,
    fireAt,
    title: `${t(`deadlineKind.${deadline.kind}`)} · ${isolate(vehicleName(vehicle))}`,
    body: t(`notification.due.${deadline.kind}`, {
      when: formatDaysLeft(daysBeforeDue),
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
