import { useStore } from 'zustand';

import { useAppCore } from './useAppCore';
import { useReportedSave } from './useReportedSave';
import type { Vehicle } from '../domain/garage/vehicle';
import type { VehicleDraft } from '../domain/garage/vehicleDraft';
import type { VehicleEdit } from '../store/garageStore';

export function useVehicles(): Vehicle[] {
  return useStore(useAppCore().garage, ({ data }) => data);
}

export function useVehicle(id: string | undefined): Vehicle | undefined {
  return useStore(useAppCore().garage, ({ data }) => data.find((vehicle) => vehicle.id === id));
}

/** Each action says whether it was saved. If not, the user has been told why. */
export function useVehicleActions() {
  const { garage, reminders } = useAppCore();
  const reportedSave = useReportedSave();

  async function saveAndOfferReminders(write: Promise<void>) {
    const isSaved = await reportedSave(write);
    if (isSaved) void reminders.requestPermissionIfFirstDeadline();
    return isSaved;
  }

  return {
    save: (id: string, draft: VehicleDraft) => saveAndOfferReminders(garage.save(id, draft)),
    edit: (id: string, edit: VehicleEdit) => saveAndOfferReminders(garage.edit(id, edit)),
    remove: (id: string) => reportedSave(garage.remove(id)),
  };
}
