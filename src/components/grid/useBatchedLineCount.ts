import throttle from 'lodash/throttle';
import { useEffect, useMemo, useRef } from 'react';

const BATCH_INTERVAL_MS = 50;

/** Sums line counts and reports them in batches, which keeps a fling to few messages. */
export function useBatchedLineCount(
  onLineCount: (lineCount: number) => void,
): (lineCount: number) => void {
  const pendingLineCount = useRef(0);
  const flushLineCount = useMemo(
    () =>
      throttle(() => {
        const lineCount = pendingLineCount.current;
        pendingLineCount.current = 0;
        if (lineCount !== 0) {
          onLineCount(lineCount);
        }
      }, BATCH_INTERVAL_MS),
    [onLineCount],
  );
  useEffect(() => flushLineCount.cancel, [flushLineCount]);
  return lineCount => {
    pendingLineCount.current += lineCount;
    flushLineCount();
  };
}
