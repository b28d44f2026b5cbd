import { createGarageStore } from './garageStore';
import { createRegistrySync } from './registrySync';
import { createRemindersStore } from './remindersStore';
import { createSavedStore } from './savedStore';
import { SAVED_HISTORY, SAVED_SETTINGS } from './savedValues';
import { createScreenStore } from './screenStore';
import { buildWidgetSnapshot } from '../domain/garage/widgetSnapshot';
import { createReportCache } from '../services/lookup/reportCache';
import { createQueue } from '../services/queue';
import type { CoreServices } from '../services/Services';

export type AppCore = ReturnType<typeof createAppCore>;

/** The app without its screens. The background task uses it with no React tree. */
export function createAppCore(services: CoreServices) {
  const settings = createSavedStore(services.storage, SAVED_SETTINGS);
  const history = createSavedStore(services.storage, SAVED_HISTORY);
  const garage = createGarageStore(services, settings);
  const reminders = createRemindersStore(services.reminders, garage, settings);
  const registrySync = createRegistrySync(services.registry, garage);
  const widgetQueue = createQueue();

  async function publishWidget() {
    const { status, data: vehicles } = garage.getState();
    if (status === 'ready') {
      await services.widget.publish(buildWidgetSnapshot(vehicles, new Date()));
    }
  }

  /** Brings the reminders and the widget in line with what is stored. */
  async function updatePhone() {
    await Promise.all([reminders.refresh(), widgetQueue(publishWidget).catch(console.warn)]);
  }
  garage.subscribe(updatePhone);
  settings.subscribe(reminders.refresh);

  /** Loads whatever has not loaded yet. Settings come first, as reminders need their hour. */
  async function load() {
    await settings.load();
    await Promise.all([garage.load(), history.load()]);
    const { status, data } = settings.getState();
    if (status === 'ready' && data.installId === null) {
      // Nothing depends on the ID, and the next load tries again.
      await settings
        .update((current) => ({
          ...current,
          installId: current.installId ?? services.device.newId(),
        }))
        .catch(() => {});
    }
  }

  /** Says whether the registry answered in full. Every write has finished when it resolves. */
  async function sync(): Promise<boolean> {
    await load();
    // Reminders are topped up beside the requests, as the system may stop the app at any moment.
    const [isComplete] = await Promise.all([registrySync.run(), updatePhone()]);
    await updatePhone();
    return isComplete;
  }

  /** For each start and each return to the foreground. */
  async function wake() {
    await (registrySync.isRecent() ? updatePhone() : sync());
  }

  return {
    settings,
    history,
    garage,
    reminders,
    screen: createScreenStore(),
    reportCache: createReportCache(services.storage),
    load,
    sync,
    syncVehicle: registrySync.runFor,
    wake,
  };
}
