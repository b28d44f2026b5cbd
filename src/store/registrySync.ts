import type { GarageStore } from './garageStore';
import type { Registry } from '../api/client';
import { fetchNews } from '../services/sync/fetchNews';

/** Every dialog and share sheet ends in a return to the app, and the firewall counts requests. */
const RECENT_MS = 10 * 60 * 1000;

/** Brings the tracked vehicles' test dates and recalls up to date. */
export function createRegistrySync(registry: Registry, garage: GarageStore) {
  let running: Promise<boolean> | null = null;
  let succeededAt = 0;

  async function syncOnce(): Promise<boolean> {
    const { status, data: vehicles } = garage.getState();
    if (status !== 'ready') return false;
    const { byIdentity, isComplete } = await fetchNews(registry, vehicles);
    if (byIdentity.size === 0) return true;
    await garage.takeNews(byIdentity);
    if (isComplete) succeededAt = Date.now();
    return isComplete;
  }

  return {
    /** Says whether everything was fetched and saved. A call during a run shares that run. */
    run(): Promise<boolean> {
      running ??= syncOnce()
        .catch(() => false)
        .finally(() => {
          running = null;
        });
      return running;
    },
    /**
     * Fills in what a vehicle that was just saved still lacks. The next sync makes up for
     * a failure.
     */
    async runFor(vehicleId: string) {
      const vehicles = garage.getState().data.filter(({ id }) => id === vehicleId);
      const { byIdentity } = await fetchNews(registry, vehicles);
      await garage.takeNews(byIdentity).catch(() => {});
    },

    isRecent: () => Math.abs(Date.now() - succeededAt) < RECENT_MS,
  };
}
