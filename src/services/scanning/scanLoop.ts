import type { CameraProps } from './Scanner';
import type { TextLine } from '../../domain/scan/plateReading';

const PAUSE_BETWEEN_FRAMES_MS = 200;
/** A capture may never settle, and a new one must not overlap it. */
const FRAME_TIMEOUT_MS = 10_000;
const MAX_FAILURES_IN_A_ROW = 5;

/** Reads one frame after another, never two at once. Returns a function that stops the loop. */
export function startScanLoop(
  readFrame: () => Promise<TextLine[]>,
  { onText, onFailure }: Pick<CameraProps, 'onText' | 'onFailure'>,
): () => void {
  let isStopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  function giveUp() {
    stop();
    onFailure();
  }

  async function readNext() {
    timer = setTimeout(giveUp, FRAME_TIMEOUT_MS);
    const lines = await readFrame().catch(() => null);
    if (isStopped) return;
    clearTimeout(timer);

    failures = lines ? 0 : failures + 1;
    if (failures === MAX_FAILURES_IN_A_ROW) return giveUp();
    timer = setTimeout(readNext, PAUSE_BETWEEN_FRAMES_MS);
    if (lines) onText(lines);
  }

  void readNext();
  return stop;
}
