import { expo } from '../app.json';
import { createRegistry } from '../src/api/client';

/** The ministry's service, or the endpoint whose whole address is in REGISTRY_URL. */
export const liveRegistry = createRegistry({
  appVersion: expo.version,
  url: process.env.REGISTRY_URL,
});
