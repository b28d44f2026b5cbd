import { z } from 'zod';

import { isoDateSchema } from '../calendar';
import { ownershipSchema } from './ownership';
import { backgroundSchema, towHookSchema, vehicleRecordSchema } from './record';

const changeSchema = z.enum(['lpg', 'colour', 'tyres', 'structure']);
export type Change = z.infer<typeof changeSchema>;

const historySchema = z.object({
  odometerKm: z.int().nullable(),
  firstRegistration: isoDateSchema.nullable(),
  origin: z.string().nullable(),
  backgrounds: z.array(backgroundSchema),
  changes: z.array(changeSchema).nullable(),
});
export type History = z.infer<typeof historySchema>;

const recallSchema = z.object({
  code: z.string(),
  description: z.string(),
  openedDate: isoDateSchema.nullable(),
});
export type Recall = z.infer<typeof recallSchema>;

const recallNoticeSchema = z.object({
  code: z.string(),
  importer: z.string().nullable(),
  phone: z.string().nullable(),
});
export type RecallNotice = z.infer<typeof recallNoticeSchema>;

const feeBasisSchema = z.object({ feeGroup: z.int().nullable(), weightKg: z.number().nullable() });
export type FeeBasis = z.infer<typeof feeBasisSchema>;

/** What other tables add to a vehicle's row. Null or empty means that they hold nothing. */
const partsSchema = z.object({
  /** A second row of the same vehicle, which has the dates that its first row lacks. */
  datedRecord: vehicleRecordSchema.nullable(),
  history: historySchema.nullable(),
  ownership: z.array(ownershipSchema),
  openRecalls: z.array(recallSchema),
  recallNotices: z.array(recallNoticeSchema),
  towHook: towHookSchema.nullable(),
  safetyRetrofit: z.boolean(),
  particleFilter: z.object({ fittedOn: isoDateSchema.nullable() }).nullable(),
  price: z.int().nullable(),
  feeBasis: feeBasisSchema.nullable(),
});
export type Parts = z.infer<typeof partsSchema>;
export type PartName = keyof Parts;
export const PART_NAMES = partsSchema.keyof().options;

/** All that has arrived about a vehicle. A part that is neither here nor failed is on its way. */
export const findingsSchema = z.object({
  fetchedAt: z.iso.datetime(),
  record: vehicleRecordSchema,
  parts: partsSchema.partial(),
  failed: z.array(partsSchema.keyof()),
});
export type Findings = z.infer<typeof findingsSchema>;
