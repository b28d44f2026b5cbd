import { FakePermission } from './fakePermission';
import type { PlannedReminder } from '../../src/domain/garage/reminderPlan';
import type { Destination } from '../../src/domain/links';
import type { Reminders } from '../../src/services/reminders/Reminders';

/** Records calls in memory, and never shows a notification. */
export class FakeReminders extends FakePermission implements Reminders {
  readonly scheduled = new Map<string, PlannedReminder>();
  readonly shown: Omit<PlannedReminder, 'fireAt'>[] = [];
  readonly calls: ['schedule' | 'cancel', string][] = [];
  failsToSchedule = false;
  private listener: ((destination: Destination) => void) | null = null;
  private launchTap: Destination | null = null;

  async schedule(id: string, fireAt: Date, title: string, body: string, vehicleId?: string) {
    this.calls.push(['schedule', id]);
    if (this.failsToSchedule || fireAt <= new Date()) throw new Error('The reminder was refused');
    this.scheduled.set(id, { id, fireAt, title, body, vehicleId });
  }

  async showNow(id: string, title: string, body: string, vehicleId: string) {
    this.shown.push({ id, title, body, vehicleId });
  }

  async cancel(id: string) {
    this.calls.push(['cancel', id]);
    this.scheduled.delete(id);
  }

  async pending() {
    return [...this.scheduled.values()];
  }

  onTap(listener: (destination: Destination) => void) {
    this.listener = listener;
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => {
      this.listener = null;
    };
  }

  /** With no app listening, this is the tap that launches it. */
  tap({ vehicleId }: Destination) {
    if (this.listener) this.listener({ vehicleId });
    else this.launchTap = { vehicleId };
  }
}
