import { z } from 'zod';

import type { SavedValue } from './savedStore';
import { vehicleSchema, type Vehicle } from '../domain/garage/vehicle';
import { historyEntrySchema, type HistoryEntry } from '../domain/lookupHistory';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';

export const SAVED_VEHICLES: SavedValue<Vehicle[]> = {
  key: 'betokef.vehicles',
  version: 1,
  schema: z.array(vehicleSchema),
  empty: [],
};

export const SAVED_SETTINGS: SavedValue<Settings> = {
  key: 'betokef.settings',
  version: 1,
  schema: settingsSchema,
  empty: DEFAULT_SETTINGS,
};

export const SAVED_HISTORY: SavedValue<HistoryEntry[]> = {
  key: 'betokef.history',
  version: 1,
  schema: z.array(historyEntrySchema),
  empty: [],
};
