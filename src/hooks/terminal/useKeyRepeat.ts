import { useCallback, useEffect, useRef } from 'react';

const REPEAT_INTERVAL_MS = 60;

interface KeyRepeat {
  startRepeat(): void;
  stopRepeat(): void;
}

/** Calls `sendKey` from `startRepeat` until `stopRepeat`, or until it returns false. */
export function useKeyRepeat(sendKey: () => boolean | void): KeyRepeat {
  const interval = useRef<ReturnType<typeof setInterval>>(undefined);
  const stopRepeat = useCallback(() => clearInterval(interval.current), []);
  useEffect(() => stopRepeat, [stopRepeat]);

  function repeatKey(): void {
    if (sendKey() === false) {
      stopRepeat();
    }
  }

  function startRepeat(): void {
    stopRepeat();
    interval.current = setInterval(repeatKey, REPEAT_INTERVAL_MS);
    repeatKey();
  }

  return { startRepeat, stopRepeat };
}
