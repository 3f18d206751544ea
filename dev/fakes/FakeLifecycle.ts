import { createNanoEvents } from 'nanoevents';
import type { AppPhase, Lifecycle } from '../../src/services/deviceServices';

export class FakeLifecycle implements Lifecycle {
  private phase: AppPhase = 'active';
  private skippedMs = 0;
  private readonly events = createNanoEvents<{ change(phase: AppPhase): void }>();
  readonly onChange: Lifecycle['onChange'] = listener => this.events.on('change', listener);

  /** By default the clock moves only through `advanceClock`. */
  constructor(private readonly readClockMs: () => number = () => 0) {}

  readonly getPhase = (): AppPhase => this.phase;

  setPhase(phase: AppPhase): void {
    this.phase = phase;
    this.events.emit('change', phase);
  }

  advanceClock(durationMs: number): void {
    this.skippedMs += durationMs;
  }

  async getElapsedMs(): Promise<number> {
    return this.readClockMs() + this.skippedMs;
  }
}
