import { useState } from 'react';

import { useVehicleActions } from './useVehicles';
import type { IsoDate } from '../domain/calendar';
import type { Deadline, DeadlineKind, LeadDays } from '../domain/garage/deadline';
import {
  clearDeadline,
  putDeadline,
  scheduleDeadline,
  serviceByInterval,
  setDateByHand,
  setLeadDays,
} from '../domain/garage/deadlineEdits';
import { findDeadline, type Vehicle } from '../domain/garage/vehicle';
import type { VehicleEdit } from '../store/garageStore';

export type DeadlineEditor = ReturnType<typeof useDeadline>;

/** One of a vehicle's deadlines, which may not be set yet, and the ways to change it. */
export function useDeadline(vehicle: Vehicle, kind: DeadlineKind) {
  const actions = useVehicleActions();
  const deadline = findDeadline(vehicle, kind);
  const [lastTap, setLastTap] = useState<{ before: Deadline; after: Deadline | undefined }>();

  const edit = (change: VehicleEdit) => actions.edit(vehicle.id, change);

  /** A change that takes one tap can be undone. */
  async function replace(after: Deadline | undefined) {
    const isSaved = await edit((latest) =>
      after ? putDeadline(latest, after) : clearDeadline(latest, kind),
    );
    if (isSaved && deadline) setLastTap({ before: deadline, after });
  }

  async function undo(before: Deadline) {
    const restored = { ...before, leadDays: deadline?.leadDays ?? before.leadDays };
    if (await edit((latest) => putDeadline(latest, restored))) setLastTap(undefined);
  }

  // Once something else has moved the date, the tap is no longer the last word on it.
  const canUndo = lastTap !== undefined && lastTap.after?.dueDate === deadline?.dueDate;

  return {
    kind,
    deadline,
    replace,
    clear: () => replace(undefined),
    undo: canUndo ? () => undo(lastTap.before) : null,
    setDate: (date: IsoDate) =>
      edit((latest, context) => setDateByHand(latest, kind, date, context)),
    setLead: (leadDays: LeadDays) => edit((latest) => setLeadDays(latest, kind, leadDays)),
    repeatFrom: (lastDone: IsoDate, months: number) =>
      edit((latest, context) =>
        scheduleDeadline(latest, serviceByInterval(lastDone, months), context),
      ),
  };
}
