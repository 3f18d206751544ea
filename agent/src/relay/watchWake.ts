const CHECK_INTERVAL_MS = 3000;
const MIN_SLEEP_MS = 10_000;

/** Calls `onWake` after the computer has slept, which shows as a jump of the wall clock. Returns a function that stops it. */
export function watchWake(onWake: () => void): () => void {
  let previousTimeMs = Date.now();
  const interval = setInterval(() => {
    const elapsedMs = Date.now() - previousTimeMs;
    previousTimeMs += elapsedMs;
    if (elapsedMs > MIN_SLEEP_MS) {
      onWake();
    }
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}
