import fc from 'fast-check';
import { FAULT_KINDS, type FaultKind } from './faultKinds';

/** The faults of a round start within this time. */
const ROUND_DURATION_MS = 20_000;
/** Past the 20 s after which a client's heartbeat gives up. */
const LONG_DURATION_MS = 23_000;

export interface Fault {
  kind: FaultKind;
  /** Taken modulo the number of targets. */
  targetIndex: number;
  startMs: number;
  durationMs: number;
}

const faultArbitrary = fc.record({
  kind: fc.oneof(
    ...FAULT_KINDS.map(kind => ({ arbitrary: fc.constant(kind), weight: kind.weight })),
  ),
  targetIndex: fc.nat(),
  startMs: fc.nat(ROUND_DURATION_MS),
  durationMs: fc.integer({ min: 100, max: 3000 }),
  percentile: fc.nat(99),
});

/** One fault of each kind, spread out so that few of them find their target already down. */
function planEachKind(): Partial<Fault>[] {
  return FAULT_KINDS.map((kind, index) => ({
    kind,
    targetIndex: index,
    startMs: (index * ROUND_DURATION_MS) / FAULT_KINDS.length,
  }));
}

/** The same `seed` gives the same faults. The first ones are one of each kind. */
export function planFaults(count: number, seed: number): Fault[] {
  const firstFaults = planEachKind();
  const samples = fc.sample(faultArbitrary, { numRuns: count, seed, unbiased: true });
  return samples.map(({ percentile, ...sample }, index) => {
    const fault = { ...sample, ...firstFaults[index] };
    // A long fault starts early, so that it does not lengthen its round.
    return percentile < (fault.kind.longPercentage ?? 0)
      ? { ...fault, startMs: fault.startMs / 10, durationMs: LONG_DURATION_MS }
      : fault;
  });
}
