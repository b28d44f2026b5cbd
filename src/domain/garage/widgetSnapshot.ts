import { z } from 'zod';

import { daysBetween, isoDateSchema } from '../calendar';
import { dateInJerusalem } from '../jerusalem';
import { deadlineKindSchema } from './deadline';
import { nextDeadlines } from './upcoming';
import { vehicleName, type Vehicle } from './vehicle';

export const WIDGET_ROWS = 3;

export const widgetSnapshotSchema = z.object({
  items: z.array(
    z.object({
      vehicleId: z.string(),
      nickname: z.string(),
      kind: deadlineKindSchema,
      dueDate: isoDateSchema,
      /** As of `updatedAt`. A widget counts afresh from `dueDate`. */
      daysLeft: z.int(),
    }),
  ),
  hasVehicles: z.boolean(),
  updatedAt: z.iso.datetime(),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export function buildWidgetSnapshot(vehicles: Vehicle[], now: Date): WidgetSnapshot {
  const today = dateInJerusalem(now);
  const items = nextDeadlines(vehicles, WIDGET_ROWS).map(({ vehicle, deadline }) => ({
    vehicleId: vehicle.id,
    nickname: vehicleName(vehicle),
    kind: deadline.kind,
    dueDate: deadline.dueDate,
    daysLeft: daysBetween(today, deadline.dueDate),
  }));
  return { items, hasVehicles: vehicles.length > 0, updatedAt: now.toISOString() };
}
