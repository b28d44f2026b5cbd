import { z } from 'zod';

import { leadDaysSchema } from './garage/deadline';

/** The settings that belong to the user and not to one phone. A backup holds these. */
export const preferencesSchema = z.object({
  defaultLeadDays: leadDaysSchema,
  reminderHour: z.int().min(0).max(23),
  theme: z.enum(['dark', 'light']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const settingsSchema = preferencesSchema.extend({
  /** Null until the first start has saved one. It never leaves the phone. */
  installId: z.guid().nullable(),
  /** Whether the user agreed to reminders. Null until asked. */
  pushOptIn: z.boolean().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultLeadDays: 14,
  reminderHour: 9,
  theme: 'dark',
  installId: null,
  pushOptIn: null,
};
