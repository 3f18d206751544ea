import { useCallback, useEffect, useRef } from 'react';

const REPEAT_INTERVAL_MS = 60;

/** Calls `sendKey` from `start` until `stop`, or until it returns false. */
export function useKeyRepeat(sendKey: () => boolean | void): { start(): void; stop(): void } {
  const interval = useRef<ReturnType<typeof setInterval>>(undefined);
  const stop = useCallback(() => clearInterval(interval.current), []);
  useEffect(() => stop, [stop]);

  function start(): void {
    const repeat = (): void => {
      if (sendKey() === false) {
        stop();
      }
    };
    stop();
    interval.current = setInterval(repeat, REPEAT_INTERVAL_MS);
    repeat();
  }

  return { start, stop };
}
