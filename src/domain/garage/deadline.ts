import { z } from 'zod';

import { daysBetween, isoDateSchema, type IsoDate } from '../calendar';
import type { VehicleKind } from '../vehicleKind';

export const deadlineKindSchema = z.enum([
  'test',
  'compulsory_ins',
  'comprehensive_ins',
  'service',
  'boat_licence',
]);
export type DeadlineKind = z.infer<typeof deadlineKindSchema>;

/** Zero switches both of a deadline's reminders off. */
export const LEAD_DAYS = [30, 14, 7, 1, 0] as const;
export const leadDaysSchema = z.literal(LEAD_DAYS);
export type LeadDays = z.infer<typeof leadDaysSchema>;

export const deadlineSchema = z.object({
  id: z.guid(),
  vehicleId: z.guid(),
  kind: deadlineKindSchema,
  dueDate: isoDateSchema,
  leadDays: leadDaysSchema,
  serviceIntervalMonths: z.int().min(1).max(120).optional(),
  lastDoneDate: isoDateSchema.optional(),
});
export type Deadline = z.infer<typeof deadlineSchema>;

type Urgency = 'overdue' | 'soon' | 'later';

const SOON_DAYS = 30;

/** The due date itself is still valid. */
export function urgencyOf(dueDate: IsoDate, today: IsoDate): Urgency {
  const daysLeft = daysBetween(today, dueDate);
  if (daysLeft < 0) return 'overdue';
  return daysLeft <= SOON_DAYS ? 'soon' : 'later';
}

export function licenceKindOf(kind: VehicleKind): 'test' | 'boat_licence' {
  return kind === 'boat' ? 'boat_licence' : 'test';
}

export function deadlineKindsOf(kind: VehicleKind): DeadlineKind[] {
  return [licenceKindOf(kind), 'compulsory_ins', 'comprehensive_ins', 'service'];
}
