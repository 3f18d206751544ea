import type { Row, Screen } from '@roamtab/protocol';
import type { Unsubscribe } from '../deviceServices';

/** One tab's screen and scrollback, as the grid reads them. */
export interface ScreenSource {
  getScreen(): Screen | null;
  /** `index` is an absolute line index. Undefined until that line has been fetched. */
  getHistoryRow(index: number): Row | undefined;
  /** Fetches the missing lines from `startIndex` up to `endIndex`, instead of the previously requested range. */
  requestHistory(startIndex: number, endIndex: number): void;
  /** Fires on each new screen and history page. */
  subscribe(listener: () => void): Unsubscribe;
}
