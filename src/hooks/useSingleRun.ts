import { useRef, useState } from 'react';

/**
 * Wraps an action so that a call made while its promise is pending, a double tap say, is
 * ignored.
 */
export function useSingleRun(action: () => unknown) {
  // State alone would let two calls in one frame through.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function run() {
    if (isLocked.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isLocked.current = true;
    setIsRunning(true);
    void result.finally(() => {
      isLocked.current = false;
      setIsRunning(false);
    });
  }

  return { run, isRunning };
}
