import type { GarageStore } from './garageStore';
import { markAnnounced } from '../domain/garage/registryNews';
import { vehicleName, type Vehicle } from '../domain/garage/vehicle';
import { isolate } from '../i18n/format';
import { t } from '../i18n/i18n';
import type { Reminders } from '../services/reminders/Reminders';

/**
 * Raises one notification for each vehicle with a new recall, and says whether all were raised.
 * Recalls are marked only afterwards: if the app is stopped between, a repeat beats silence.
 */
export async function announceRecalls(reminders: Reminders, garage: GarageStore): Promise<boolean> {
  const told = new Map<string, Vehicle['recalls']>();

  async function announce(vehicle: Vehicle) {
    const recalls = vehicle.recalls.filter(({ announced }) => !announced);
    const title = `${t('notification.recallTitle', { count: recalls.length })} · ${isolate(vehicleName(vehicle))}`;
    await reminders.showNow(
      `${vehicle.id}:recall`,
      title,
      t('notification.recallBody'),
      vehicle.id,
    );
    told.set(vehicle.id, recalls);
  }

  const withNews = garage
    .getState()
    .data.filter(({ recalls }) => recalls.some(({ announced }) => !announced));
  await Promise.allSettled(withNews.map(announce));
  if (told.size > 0) {
    await garage.update((vehicles) =>
      vehicles.map((vehicle) => markAnnounced(vehicle, told.get(vehicle.id) ?? [])),
    );
  }
  return told.size === withNews.length;
}
