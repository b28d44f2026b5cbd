import { addMonths, type IsoDate } from '../calendar';
import type { Deadline, DeadlineKind, LeadDays } from './deadline';
import { findDeadline, type Vehicle } from './vehicle';

/** What an edit needs from outside, so that the edits themselves stay pure. */
export interface EditContext {
  now: Date;
  today: IsoDate;
  defaultLeadDays: LeadDays;
  newId(): string;
}

/** Every change to a vehicle's deadlines goes through here, which keeps `testDueDate` in step. */
export function withDeadlines(vehicle: Vehicle, deadlines: Deadline[]): Vehicle {
  const testDueDate = deadlines.find(({ kind }) => kind === 'test')?.dueDate ?? null;
  return { ...vehicle, deadlines, testDueDate };
}

export function clearDeadline(vehicle: Vehicle, kind: DeadlineKind): Vehicle {
  return withDeadlines(
    vehicle,
    vehicle.deadlines.filter((deadline) => deadline.kind !== kind),
  );
}

export function putDeadline(vehicle: Vehicle, deadline: Deadline): Vehicle {
  return withDeadlines(vehicle, [...clearDeadline(vehicle, deadline.kind).deadlines, deadline]);
}

type Schedule = Pick<Deadline, 'kind' | 'dueDate' | 'serviceIntervalMonths' | 'lastDoneDate'>;

/** Replaces a deadline's dates, and keeps its id and lead. */
export function scheduleDeadline(
  vehicle: Vehicle,
  schedule: Schedule,
  context: EditContext,
): Vehicle {
  const current = findDeadline(vehicle, schedule.kind);
  return putDeadline(vehicle, {
    id: current?.id ?? context.newId(),
    vehicleId: vehicle.id,
    leadDays: current?.leadDays ?? context.defaultLeadDays,
    ...schedule,
  });
}

export function setDateByHand(
  vehicle: Vehicle,
  kind: DeadlineKind,
  dueDate: IsoDate,
  context: EditContext,
): Vehicle {
  const dated = scheduleDeadline(vehicle, { kind, dueDate }, context);
  return kind === 'test'
    ? { ...dated, testSource: 'manual', testTable: null, checkRegistry: false }
    : dated;
}

export function setLeadDays(vehicle: Vehicle, kind: DeadlineKind, leadDays: LeadDays): Vehicle {
  const deadline = findDeadline(vehicle, kind);
  return deadline ? putDeadline(vehicle, { ...deadline, leadDays }) : vehicle;
}

export function serviceByInterval(lastDoneDate: IsoDate, months: number): Schedule {
  const dueDate = addMonths(lastDoneDate, months);
  return { kind: 'service', dueDate, lastDoneDate, serviceIntervalMonths: months };
}

/** Counts from the old date, not from today, so that the anniversary stays. */
export function renewed(deadline: Deadline, months: number): Deadline {
  return { ...deadline, dueDate: addMonths(deadline.dueDate, months) };
}
