import { useEffect, useRef, useState } from 'react';

import { useServices } from './useAppCore';
import { readPlates, type TextLine } from '../domain/scan/plateReading';
import { addFrame, MAX_OFFERS, NOTHING_SCANNED } from '../domain/scan/scanProgress';

const HINT_AFTER_MS = 8_000;
/** ML Kit on Android opens a new recogniser for every frame, so the loop does not run for ever. */
const PAUSE_AFTER_MS = 60_000;

/** The camera runs in the first two. Each names the message that the screen shows. */
type ScanPhase =
  | 'aim'
  | 'hint'
  | 'paused'
  | 'cameraFailed'
  | 'readingPhoto'
  | 'foundInPhoto'
  | 'noPlateInPhoto'
  | 'photoFailed';

export type PlateScan = ReturnType<typeof usePlateScan>;

/** Turns recognised text into numbers. `onAgreed` gets the first that two frames agree on. */
export function usePlateScan(mayUseCamera: boolean, onAgreed: (plate: string) => void) {
  const { scanner } = useServices();
  const [phase, setPhase] = useState<ScanPhase>('aim');
  const [offers, setOffers] = useState<string[]>([]);
  const progress = useRef(NOTHING_SCANNED);
  const isLive = phase === 'aim' || phase === 'hint';
  const isCameraOn = mayUseCamera && isLive;

  useEffect(() => {
    if (!isCameraOn) return;
    progress.current = NOTHING_SCANNED;
    const hint = setTimeout(() => setPhase('hint'), HINT_AFTER_MS);
    const pause = setTimeout(() => setPhase('paused'), PAUSE_AFTER_MS);
    return () => {
      clearTimeout(hint);
      clearTimeout(pause);
    };
  }, [isCameraOn]);

  function startPhase(next: ScanPhase) {
    setOffers([]);
    setPhase(next);
  }

  function readFrame(lines: TextLine[]) {
    progress.current = addFrame(progress.current, readPlates(lines));
    setOffers(progress.current.offers);
    if (progress.current.agreed) onAgreed(progress.current.agreed);
  }

  /** One picture cannot be checked against another, so its numbers are only offered. */
  async function choosePhoto() {
    startPhase('readingPhoto');
    try {
      const lines = await scanner.readSavedPhoto();
      if (!lines) return setPhase('aim');
      const plates = readPlates(lines).map(({ plate }) => plate);
      setOffers(plates.slice(0, MAX_OFFERS));
      setPhase(plates.length > 0 ? 'foundInPhoto' : 'noPlateInPhoto');
    } catch {
      setPhase('photoFailed');
    }
  }

  return {
    phase,
    offers,
    isLive,
    isCameraOn,
    readFrame,
    choosePhoto,
    reportCameraFailure: () => startPhase('cameraFailed'),
    resume: () => startPhase('aim'),
  };
}
