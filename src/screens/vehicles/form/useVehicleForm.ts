import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { initialValues, needsManualDate, validate } from './formRules';
import { findByNumber, identityOf, type Vehicle } from '../../../domain/garage/vehicle';
import { parsePlate } from '../../../domain/plate';
import { seriesOf } from '../../../domain/vehicleKind';
import { useAppCore, useServices } from '../../../hooks/useAppCore';
import { useNumberCheck } from '../../../hooks/useNumberCheck';
import { useToday } from '../../../hooks/useToday';
import { useVehicleActions, useVehicles } from '../../../hooks/useVehicles';

interface VehicleFormOptions {
  /** Left out when a vehicle is being added. */
  editing?: Vehicle;
  scanned?: { plate: string };
  onSaved(vehicleId: string): void;
}

/**
 * A new number is first looked for in the registry, so that the user sees the outcome
 * before saving.
 */
export function useVehicleForm({ editing, scanned, onSaved }: VehicleFormOptions) {
  const { device } = useServices();
  const { syncVehicle } = useAppCore();
  const { save } = useVehicleActions();
  const vehicles = useVehicles();
  const today = useToday();
  const [id] = useState(() => editing?.id ?? device.newId());
  const [defaultValues] = useState(() => initialValues(editing));
  /** The number that the user has finished typing. A half-typed one would waste 18 requests. */
  const [finishedPlate, setFinishedPlate] = useState<string | null>(null);

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => validate(value) },
  });
  const { values, isDefaultValue } = useSelector(form.store, (state) => state);

  useEffect(() => {
    if (scanned) form.setFieldValue('number', scanned.plate);
  }, [form, scanned]);

  const { kind } = values;
  const series = seriesOf(kind);
  const parsed = parsePlate(values.number, series);
  const plate = parsed.ok ? parsed.plate : null;
  const listed = plate === null ? undefined : findByNumber(vehicles, { kind, plate });
  const duplicate = listed?.id === id ? undefined : listed;
  const keepsNumber =
    plate !== null &&
    identityOf({ kind, plate }) ===
      identityOf({ kind: defaultValues.kind, plate: defaultValues.number });
  const needsCheck = series !== 'boat' && !keepsNumber && !duplicate;
  const isFinished = plate === finishedPlate || plate === scanned?.plate;
  const { check, isChecking, checkAgain } = useNumberCheck(
    needsCheck && isFinished ? plate : null,
    series,
  );
  const asksForDate = needsManualDate(kind, check, today);
  const nextStep: 'search' | 'save' = needsCheck && !check ? 'search' : 'save';

  async function submit() {
    await form.handleSubmit();
    if (!form.state.isValid || plate === null) return;
    Keyboard.dismiss();
    if (nextStep === 'search') return setFinishedPlate(plate);

    const manualDate = asksForDate ? values.manualDate : null;
    const draft = {
      // "Car" is only the form's default, so the registry may correct it.
      kind: kind === 'car' ? (check?.listing?.kind ?? kind) : kind,
      plate,
      nickname: values.nickname,
      manualDate,
      news: { listing: check?.listing },
    };
    if (!(await save(id, draft))) return;
    // The search did not ask for recalls.
    if (check?.listing) void syncVehicle(id);
    onSaved(id);
  }

  return {
    form,
    series,
    hasChanges: !isDefaultValue,
    duplicate,
    check,
    isChecking,
    checkAgain,
    asksForDate,
    nextStep,
    finishNumber: () => setFinishedPlate(plate),
    submit,
  };
}
