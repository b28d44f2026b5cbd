import { createSavedStore, type SavedStore } from './savedStore';
import { SAVED_VEHICLES } from './savedValues';
import { planRestore } from '../domain/backup/restore';
import type { EditContext } from '../domain/garage/deadlineEdits';
import { applyNews, type RegistryNews } from '../domain/garage/registryNews';
import { identityOf, type Vehicle } from '../domain/garage/vehicle';
import { saveDraft, type VehicleDraft } from '../domain/garage/vehicleDraft';
import { dateInJerusalem } from '../domain/jerusalem';
import type { Settings } from '../domain/settings';
import type { CoreServices } from '../services/Services';
import { encode } from '../services/storage/storedFormat';

export type VehicleEdit = (vehicle: Vehicle, context: EditContext) => Vehicle;
export type GarageStore = ReturnType<typeof createGarageStore>;

/** The owner's vehicles. Each change applies to the latest list, so none undoes another. */
export function createGarageStore(
  { storage, device }: CoreServices,
  settings: SavedStore<Settings>,
) {
  const store = createSavedStore(storage, SAVED_VEHICLES);

  function updateInContext(change: (vehicles: Vehicle[], context: EditContext) => Vehicle[]) {
    return store.update((vehicles) => {
      const now = new Date();
      const { defaultLeadDays } = settings.getState().data;
      return change(vehicles, {
        now,
        today: dateInJerusalem(now),
        defaultLeadDays,
        newId: device.newId,
      });
    });
  }

  return {
    ...store,

    save: (id: string, draft: VehicleDraft) =>
      updateInContext((vehicles, context) => saveDraft(vehicles, id, draft, context)),

    edit: (id: string, edit: VehicleEdit) =>
      updateInContext((vehicles, context) =>
        vehicles.map((vehicle) => (vehicle.id === id ? edit(vehicle, context) : vehicle)),
      ),

    remove: (id: string) =>
      store.update((vehicles) => vehicles.filter((vehicle) => vehicle.id !== id)),

    takeNews: (byIdentity: Map<string, RegistryNews>) =>
      updateInContext((vehicles, context) =>
        vehicles.map((vehicle) =>
          applyNews(vehicle, byIdentity.get(identityOf(vehicle)) ?? {}, context),
        ),
      ),

    /** Changes nothing. Throws if the restored list could not be saved. */
    previewRestore(backedUp: Vehicle[]) {
      const plan = planRestore(store.getState().data, backedUp, device.newId);
      encode(SAVED_VEHICLES, plan.vehicles);
      return plan;
    },

    restore: (backedUp: Vehicle[]) =>
      store.update((vehicles) => planRestore(vehicles, backedUp, device.newId).vehicles),
  };
}
