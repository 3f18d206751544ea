import type { GridSize } from '../../terminal/layout/cellMetrics';
import type { RelayClient } from '../relay/relayClient';
import { ScreenStream } from './screenStream';

// Each can hold 5,000 lines of scrollback.
const MAX_CACHED_STREAM_COUNT = 8;

/** Keeps the screens of the most recently viewed tabs, in memory only. */
export class ScreenStreams {
  /** What fitted the terminal when it was last shown. A new tab starts at this size. */
  lastGridSize: GridSize | undefined;
  private readonly streams = new Map<string, ScreenStream>();

  constructor(private readonly relay: RelayClient) {}

  getStream(tabId: string): ScreenStream {
    const stream = this.streams.get(tabId) ?? new ScreenStream(this.relay, tabId);
    // A Map iterates in insertion order, so reinserting puts the least recently used first.
    this.streams.delete(tabId);
    this.streams.set(tabId, stream);
    const [oldestTabId] = this.streams.keys();
    if (oldestTabId !== undefined && this.streams.size > MAX_CACHED_STREAM_COUNT) {
      this.streams.delete(oldestTabId);
    }
    return stream;
  }

  clearStreams(): void {
    this.streams.forEach(stream => stream.closeStream());
    this.streams.clear();
  }
}
