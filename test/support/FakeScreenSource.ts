import type { Row, Screen } from '@roamtab/protocol';

import { Emulator } from '../../agent/src/emulator';
import type { ScreenSource } from '../../src/services/screen/screenSource';
import { createLineBuffer, type LineBuffer } from '../../src/terminal/text/lineBuffer';

/** The agent's emulator with no relay in between. Scrollback arrives when a test delivers it. */
export class FakeScreenSource implements ScreenSource {
  requestedRange = { startIndex: 0, endIndex: 0 };
  private readonly emulator: Emulator;
  private readonly historyRows = new Map<number, Row>();
  private readonly listeners = new Set<() => void>();

  constructor(cols: number, rows: number, output = '') {
    this.emulator = new Emulator(cols, rows);
    this.writeOutput(output);
  }

  getScreen(): Screen {
    return this.emulator.getScreen();
  }

  getHistoryRow(index: number): Row | undefined {
    return this.historyRows.get(index);
  }

  requestHistory(startIndex: number, endIndex: number): void {
    this.requestedRange = { startIndex, endIndex };
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** A line feed also returns the carriage, as a PTY makes it do. */
  writeOutput(output: string): void {
    this.emulator.write(output.replaceAll('\n', '\r\n'));
    this.notifyListeners();
  }

  resizeScreen(cols: number, rows: number): void {
    this.emulator.resize(cols, rows);
    this.historyRows.clear();
    this.notifyListeners();
  }

  deliverHistory({ startIndex, endIndex } = this.requestedRange): void {
    for (let index = startIndex; index < endIndex; index++) {
      const row = this.historyRows.get(index) ?? this.emulator.getHistoryPage(index, 1).rows[0];
      this.historyRows.set(index, row!);
    }
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}

/** The buffer that `output` leaves on a terminal of 10 rows, with all of its scrollback fetched. */
export function emulateBuffer(output: string, cols = 80): LineBuffer {
  const source = new FakeScreenSource(cols, 10, output);
  const screen = source.getScreen();
  source.deliverHistory({ startIndex: screen.historyStartIndex, endIndex: screen.historyEndIndex });
  return createLineBuffer(screen, index => source.getHistoryRow(index));
}

/** `line 0` to `line count-1`, each followed by `suffix` and a line feed. */
export function createNumberedLines(count: number, suffix = ''): string {
  return Array.from({ length: count }, (_, index) => `line ${index}${suffix}\n`).join('');
}
