import type { Destination } from '../../domain/links';
import type { Permission } from '../permission';

export interface PendingReminder {
  id: string;
  fireAt: Date;
}

/** Local notifications. A tap on one opens its vehicle, or My Vehicles if it has none. */
export interface Reminders {
  /** Replaces any pending reminder with the same id. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    vehicleId?: string,
  ): Promise<void>;
  showNow(id: string, title: string, body: string, vehicleId: string): Promise<void>;
  cancel(id: string): Promise<void>;
  pending(): Promise<PendingReminder[]>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onTap(listener: (destination: Destination) => void): () => void;
}
