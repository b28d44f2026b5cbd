import { compareDates } from '../calendar';
import type { Deadline } from './deadline';
import type { Vehicle } from './vehicle';

const NO_DEADLINE = '9999-12-31';

const byDueDate = (a: Deadline, b: Deadline) => compareDates(a.dueDate, b.dueDate);

/** The earliest date, so an overdue deadline comes before any other. */
export function nearestDeadline(vehicle: Vehicle): Deadline | undefined {
  return [...vehicle.deadlines].sort(byDueDate)[0];
}

export function sortByUrgency(vehicles: Vehicle[]): Vehicle[] {
  return vehicles
    .map((vehicle) => ({ vehicle, due: nearestDeadline(vehicle)?.dueDate ?? NO_DEADLINE }))
    .sort(
      (a, b) =>
        compareDates(a.due, b.due) || compareDates(a.vehicle.createdAt, b.vehicle.createdAt),
    )
    .map(({ vehicle }) => vehicle);
}

export function nextDeadlines(vehicles: Vehicle[], count: number) {
  return sortByUrgency(vehicles)
    .slice(0, count)
    .flatMap((vehicle) => vehicle.deadlines.map((deadline) => ({ vehicle, deadline })))
    .sort((a, b) => byDueDate(a.deadline, b.deadline))
    .slice(0, count);
}
