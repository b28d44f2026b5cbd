import type { PendingReminder, Reminders } from './Reminders';
import type { ReminderPlan } from '../../domain/garage/reminderPlan';
import { dateInJerusalem } from '../../domain/jerusalem';

/**
 * Returns the one function that makes the phone's pending reminders match a plan. It touches only
 * those that differ, and says whether every call succeeded. Runs must not overlap.
 */
export function createReminderScheduler(reminders: Reminders) {
  // Empty on a cold start, which schedules all again: Android still lists alarms it has lost.
  const scheduledAs = new Map<string, string>();

  return async function matchPlan({ upcoming, earlierToday }: ReminderPlan): Promise<boolean> {
    const pending = await reminders.pending();
    const pendingIds = new Set(pending.map(({ id }) => id));
    const upcomingIds = new Set(upcoming.map(({ id }) => id));
    const isAboutToArrive = ({ id, fireAt }: PendingReminder) =>
      earlierToday.includes(id) && dateInJerusalem(fireAt) === dateInJerusalem(new Date());

    // Cancelling comes first, to stay under the limit of iOS.
    const unwanted = pending.filter(
      (reminder) => !upcomingIds.has(reminder.id) && !isAboutToArrive(reminder),
    );
    const cancelled = await Promise.allSettled(unwanted.map(({ id }) => reminders.cancel(id)));

    const changed = upcoming.filter(
      (reminder) =>
        !pendingIds.has(reminder.id) || scheduledAs.get(reminder.id) !== JSON.stringify(reminder),
    );
    const scheduled = await Promise.allSettled(
      changed.map(async (reminder) => {
        const { id, fireAt, title, body, vehicleId } = reminder;
        await reminders.schedule(id, fireAt, title, body, vehicleId);
        scheduledAs.set(id, JSON.stringify(reminder));
      }),
    );
    return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
  };
}
