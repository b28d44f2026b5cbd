import { MemoryStorage } from './memoryStorage';
import { TODAY } from './vehicles';
import { createInProcessRegistry } from '../../dev/registry/inProcessRegistry';
import { createSampleMinistry } from '../../dev/registry/sampleVehicles';
import { FakeDevice } from '../../dev/standIns/fakeDevice';
import { FakeReminders } from '../../dev/standIns/fakeReminders';
import { FakeWidget } from '../../dev/standIns/fakeWidget';
import type { Vehicle } from '../../src/domain/garage/vehicle';
import { encode } from '../../src/services/storage/storedFormat';
import { SAVED_VEHICLES } from '../../src/store/savedValues';

/** The stand-ins that outlive a restart of the app, with these vehicles already stored. */
export function createFakePhone(vehicles: Vehicle[] = []) {
  const ministry = createSampleMinistry(TODAY);
  const storage = new MemoryStorage();
  const reminders = new FakeReminders();
  if (vehicles.length > 0) storage.values.set(SAVED_VEHICLES.key, encode(SAVED_VEHICLES, vehicles));

  return {
    ministry,
    registry: createInProcessRegistry(ministry),
    storage,
    reminders,
    widget: new FakeWidget(),
    device: new FakeDevice(),

    storedVehicles: (): Vehicle[] =>
      JSON.parse(storage.values.get(SAVED_VEHICLES.key) ?? '{"data":[]}').data,

    /** When the pending reminders fire, by Jerusalem's clocks. */
    reminderTimes: () =>
      [...reminders.scheduled.values()]
        .map(({ fireAt }) =>
          fireAt.toLocaleString('sv', { timeZone: 'Asia/Jerusalem' }).slice(0, 16),
        )
        .sort(),
  };
}
