import type { Deadline } from '../garage/deadline';
import { withDeadlines } from '../garage/deadlineEdits';
import { findDeadline, identityOf, type Vehicle } from '../garage/vehicle';

export interface RestorePlan {
  /** The whole list as it will be. */
  vehicles: Vehicle[];
  added: Vehicle[];
  /** Deadlines that vehicles already in the list lack, and will get. */
  addedDeadlines: number;
  alreadyListed: number;
}

/** A restore only adds: no vehicle is removed or repeated, and no date on the phone is replaced. */
export function planRestore(
  current: Vehicle[],
  backedUp: Vehicle[],
  newId: () => string,
): RestorePlan {
  const byIdentity = new Map(current.map((vehicle) => [identityOf(vehicle), vehicle]));
  const knownIds = new Set(current.map(({ id }) => id));
  const added: Vehicle[] = [];
  let addedDeadlines = 0;

  // Reminder ids come from deadline ids, so those of a file are not trusted to be unique.
  const copiesFor = (vehicle: Vehicle, deadlines: Deadline[]) =>
    deadlines.map((deadline) => ({ ...deadline, id: newId(), vehicleId: vehicle.id }));

  for (const saved of backedUp) {
    const identity = identityOf(saved);
    const listed = byIdentity.get(identity);

    if (listed) {
      const missing = saved.deadlines.filter(({ kind }) => !findDeadline(listed, kind));
      byIdentity.set(
        identity,
        withDeadlines(listed, [...listed.deadlines, ...copiesFor(listed, missing)]),
      );
      addedDeadlines += missing.length;
    } else {
      // Its id is taken if that entry has since been given another vehicle's number.
      const entry = knownIds.has(saved.id) ? { ...saved, id: newId() } : saved;
      const vehicle = withDeadlines(entry, copiesFor(entry, saved.deadlines));
      byIdentity.set(identity, vehicle);
      knownIds.add(vehicle.id);
      added.push(vehicle);
    }
  }
  return {
    vehicles: [...byIdentity.values()],
    added,
    addedDeadlines,
    alreadyListed: backedUp.length - added.length,
  };
}
