import { createFakePhone } from './fakePhone';
import { NOW } from './vehicles';
import { createAppCore } from '../../src/store/appCore';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

/** Lets the reminders and the widget catch up with a change. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

/** Starts the app with no screens, as the background task does. */
export async function startCore(phone = createFakePhone()) {
  const core = createAppCore(phone);
  await core.load();
  await settle();
  return { core, phone };
}

export const startWith = (...vehicles) => startCore(createFakePhone(vehicles));
