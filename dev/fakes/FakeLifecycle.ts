import type { AppPhase, Lifecycle } from '../../src/services/deviceServices';
import { Emitter } from './Emitter';

export class FakeLifecycle implements Lifecycle {
  private phase: AppPhase = 'active';
  private skippedMs = 0;
  private readonly changes = new Emitter<AppPhase>();
  readonly onChange = this.changes.subscribe;

  /** By default the clock moves only through `advanceClock`. */
  constructor(private readonly readClockMs: () => number = () => 0) {}

  readonly getPhase = (): AppPhase => this.phase;

  setPhase(phase: AppPhase): void {
    this.phase = phase;
    this.changes.emit(phase);
  }

  advanceClock(durationMs: number): void {
    this.skippedMs += durationMs;
  }

  async getElapsedMs(): Promise<number> {
    return this.readClockMs() + this.skippedMs;
  }
}
