import { plateMessage } from '../../../components/plate/plateMessage';
import type { IsoDate } from '../../../domain/calendar';
import { licenceKindOf } from '../../../domain/garage/deadline';
import {
  findDeadline,
  isStaleEquipmentDate,
  MAX_NICKNAME_LENGTH,
  type Vehicle,
} from '../../../domain/garage/vehicle';
import { tidyText } from '../../../domain/typedText';
import { seriesOf, type VehicleKind } from '../../../domain/vehicleKind';
import { t } from '../../../i18n/i18n';
import type { NumberCheck } from '../../../services/lookup/checkNumber';

interface FormValues {
  kind: VehicleKind;
  number: string;
  nickname: string;
  manualDate: IsoDate | null;
}

export function initialValues(vehicle: Vehicle | undefined): FormValues {
  if (!vehicle) return { kind: 'car', number: '', nickname: '', manualDate: null };
  const licence = findDeadline(vehicle, licenceKindOf(vehicle.kind));
  return {
    kind: vehicle.kind,
    number: vehicle.plate,
    nickname: vehicle.nickname ?? '',
    manualDate: vehicle.testSource === 'manual' ? (licence?.dueDate ?? null) : null,
  };
}

export function validate({ kind, number, nickname, manualDate }: FormValues) {
  const isNicknameTooLong = [...tidyText(nickname)].length > MAX_NICKNAME_LENGTH;
  const fields = {
    number: plateMessage(number, seriesOf(kind)),
    nickname: isNicknameTooLong
      ? t('form.nicknameTooLong', { max: String(MAX_NICKNAME_LENGTH) })
      : undefined,
    manualDate: kind === 'boat' && manualDate === null ? t('form.boatDateMissing') : undefined,
  };
  return Object.values(fields).some(Boolean) ? { fields } : undefined;
}

export function needsManualDate(
  kind: VehicleKind,
  check: NumberCheck | undefined,
  today: IsoDate,
): boolean {
  if (kind === 'boat') return true;
  if (!check) return false;
  const registryDate = check.listing?.validUntil;
  return !registryDate || isStaleEquipmentDate(kind, registryDate, today);
}
