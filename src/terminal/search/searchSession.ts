import throttle from 'lodash/throttle';
import { createStore } from 'zustand/vanilla';

import type { GridPresenter } from '../scene/gridPresenter';
import { findFirstIndex } from '../text/binarySearch';
import { comparePositions, hasAllRows, type CellRange } from '../text/lineBuffer';
import { findMatches } from './findMatches';

/** A search reads every line, so output repeats it at most this often. */
const REFRESH_INTERVAL_MS = 500;

export interface SearchStatus {
  readonly matchCount: number;
  /** -1 without a match. */
  readonly currentIndex: number;
  /** False while scrollback is still arriving, so that more matches may come. */
  readonly isComplete: boolean;
}

/** Keeps a query's matches current in a presenter's marks. It starts at the newest match. */
export class SearchSession {
  readonly status = createStore<SearchStatus>(() => ({
    matchCount: 0,
    currentIndex: -1,
    isComplete: false,
  }));
  private query = '';

  constructor(private readonly presenter: GridPresenter) {}

  /** Returns the function that ends the search and removes its highlights. */
  startSearch(): () => void {
    const handleOutput = throttle(
      () => this.refreshMatches(this.presenter.marks.getState().currentMatch),
      REFRESH_INTERVAL_MS,
    );
    const unsubscribe = this.presenter.source.subscribe(handleOutput);
    this.presenter.setNeedsAllHistory(true);
    return () => {
      unsubscribe();
      handleOutput.cancel();
      this.presenter.setNeedsAllHistory(false);
      this.presenter.marks.setState({ matches: [], currentMatch: null });
    };
  }

  setQuery(query: string): void {
    this.query = query;
    this.refreshMatches(null);
  }

  /** A negative `offset` moves to older matches. It wraps around at both ends. */
  moveCurrentMatch(offset: number): void {
    const { matches } = this.presenter.marks.getState();
    const { currentIndex } = this.status.getState();
    if (matches.length > 0) {
      this.selectMatch(matches, (currentIndex + offset + matches.length) % matches.length, true);
    }
  }

  private refreshMatches(previousMatch: CellRange | null): void {
    const buffer = this.presenter.content?.buffer;
    if (!buffer) {
      return;
    }
    const matches = findMatches(buffer, this.query);
    const keptIndex = previousMatch
      ? findFirstIndex(matches, match => comparePositions(match.start, previousMatch.start) >= 0)
      : Infinity;
    this.status.setState({ isComplete: hasAllRows(buffer, buffer.startIndex, buffer.endIndex) });
    this.selectMatch(matches, Math.min(keptIndex, matches.length - 1), previousMatch === null);
  }

  private selectMatch(
    matches: readonly CellRange[],
    currentIndex: number,
    shouldReveal: boolean,
  ): void {
    const currentMatch = matches[currentIndex] ?? null;
    this.presenter.marks.setState({ matches, currentMatch });
    this.status.setState({ matchCount: matches.length, currentIndex });
    if (currentMatch && shouldReveal) {
      this.presenter.revealPosition(currentMatch.start);
    }
  }
}
