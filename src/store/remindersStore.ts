import { createStore } from 'zustand/vanilla';

import { announceRecalls } from './announceRecalls';
import type { GarageStore } from './garageStore';
import type { SavedStore } from './savedStore';
import { planReminders } from '../domain/garage/reminderPlan';
import type { Settings } from '../domain/settings';
import type { Permission } from '../services/permission';
import { createQueue } from '../services/queue';
import type { Reminders } from '../services/reminders/Reminders';
import { createReminderScheduler } from '../services/reminders/reminderScheduler';

interface RemindersState {
  /** Null until the system has first been asked. */
  permission: Permission | null;
  /** The phone refused a reminder. The next refresh tries it again. */
  hasFailed: boolean;
}

export function createRemindersStore(
  reminders: Reminders,
  garage: GarageStore,
  settings: SavedStore<Settings>,
) {
  const store = createStore<RemindersState>(() => ({ permission: null, hasFailed: false }));
  const matchPlan = createReminderScheduler(reminders);
  const inTurn = createQueue();

  async function matchStoredDeadlines(): Promise<boolean> {
    const permission = await reminders.permission();
    store.setState({ permission });

    const { status, data: vehicles } = garage.getState();
    // A list that did not load is not an empty one, so its reminders stay.
    if (status !== 'ready') return true;
    if (permission !== 'granted') return matchPlan({ upcoming: [], earlierToday: [] });

    const areScheduled = await matchPlan(
      planReminders(vehicles, settings.getState().data.reminderHour, new Date()),
    );
    const areAnnounced = await announceRecalls(reminders, garage);
    return areScheduled && areAnnounced;
  }

  /** Reads the permission again and makes the phone's reminders match what is stored. */
  const refresh = () =>
    inTurn(async () => {
      const succeeded = await matchStoredDeadlines().catch(() => false);
      store.setState({ hasFailed: !succeeded });
    });

  async function requestPermission() {
    try {
      const permission = await reminders.requestPermission();
      await settings.update((current) => ({ ...current, pushOptIn: permission === 'granted' }));
    } catch {
      // The answer is not recorded, so the next saved deadline asks again.
    }
    await refresh();
  }

  /** Prompts once, when the user has just saved something to be reminded of. */
  async function requestPermissionIfFirstDeadline() {
    const hasDeadline = garage.getState().data.some(({ deadlines }) => deadlines.length > 0);
    const { pushOptIn } = settings.getState().data;
    // A move to a new phone brings the old "yes" along, but not the permission.
    const mustAskAgain = pushOptIn === true && store.getState().permission === 'askable';
    if (hasDeadline && (pushOptIn === null || mustAskAgain)) await requestPermission();
  }

  return { ...store, refresh, requestPermission, requestPermissionIfFirstDeadline };
}
