import { z } from 'zod';

import type { Series } from './plate';

export const vehicleKindSchema = z.enum([
  'car',
  'motorcycle',
  'offroad',
  'trailer',
  'equipment',
  'boat',
]);
export type VehicleKind = z.infer<typeof vehicleKindSchema>;

export function seriesOf(kind: VehicleKind): Series {
  return kind === 'equipment' || kind === 'boat' ? kind : 'road';
}
