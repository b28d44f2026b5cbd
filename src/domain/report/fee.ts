import type { FeeBasis } from './findings';
import { yearOnRoad, type VehicleRecord } from './record';
import { TARIFF } from './tariff';

const HEAVIEST_CAR_KG = 3500;

/** No dataset holds the fee. Null where the tariff gives no sound figure. */
export function annualFee(record: VehicleRecord, basis: FeeBasis | null): number | null {
  if (record.standing === 'cancelled') return null;
  if (record.kind === 'motorcycle') return motorcycleFee(record);
  if (/^N[23]/.test(record.euCategory ?? '')) return truckFee(record);
  return basis && carFee(record, basis);
}

function motorcycleFee({ fuelClass, engineCc }: VehicleRecord): number | null {
  if (fuelClass === 'electric') return TARIFF.electricMotorcycle;
  if (engineCc === null) return null;
  return TARIFF.motorcycles.find(({ upToCc }) => engineCc <= upToCc)?.fee ?? null;
}

function truckFee({ fuelClass, weightKg }: VehicleRecord): number | null {
  if (fuelClass === null) return null;
  if (fuelClass !== 'diesel') return TARIFF.otherTruck;
  if (weightKg === null) return null;
  return TARIFF.dieselTrucks.find(({ upToKg }) => weightKg <= upToKg)?.fee ?? null;
}

function carFee(record: VehicleRecord, { feeGroup, weightKg }: FeeBasis): number | null {
  const year = yearOnRoad(record);
  if (year === null || feeGroup === null || (weightKg ?? 0) > HEAVIEST_CAR_KG) return null;
  const fee = TARIFF.cars.find(({ fromYear }) => year >= fromYear)?.byGroup[feeGroup - 1];
  return fee === undefined ? null : fee + TARIFF.broadcastFee;
}
