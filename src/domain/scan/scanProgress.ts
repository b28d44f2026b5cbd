import type { PlateReading } from './plateReading';

/**
 * About three seconds of frames: long enough to ride out a blurred one, too short to
 * change cars.
 */
const FRAMES_REMEMBERED = 4;
export const MAX_OFFERS = 3;

interface ScanProgress {
  /** The sure reading of each recent frame, if it had one. */
  recentFrames: (string | null)[];
  /** Readings for the user to tap. They keep their places, so that none moves under a finger. */
  offers: string[];
  agreed: string | null;
}

export const NOTHING_SCANNED: ScanProgress = { recentFrames: [], offers: [], agreed: null };

/** A number opens by itself only when two frames read it whole. */
export function addFrame(
  { recentFrames, offers }: ScanProgress,
  readings: PlateReading[],
): ScanProgress {
  const sure = readings.find(({ isSure }) => isSure)?.plate ?? null;
  return {
    recentFrames: [...recentFrames, sure].slice(-FRAMES_REMEMBERED),
    offers: [...new Set([...offers, ...readings.map(({ plate }) => plate)])].slice(-MAX_OFFERS),
    agreed: sure !== null && recentFrames.includes(sure) ? sure : null,
  };
}
