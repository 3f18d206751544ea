/** A test may be skipped for a missing program on a developer's machine, but never in CI. */
export function shouldSkipTest(isProgramAvailable: unknown): boolean {
  return !isProgramAvailable && process.env.CI !== 'true';
}
