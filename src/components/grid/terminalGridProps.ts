import type { Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ScreenSource } from '../../services/screen/screenSource';
import type { GridSize } from '../../terminal/layout/cellMetrics';

export interface TerminalGridHandle {
  /** Follows the live screen again and clears the selection. Call it on input. */
  jumpToLive(): void;
}

export interface TerminalGridProps {
  ref?: Ref<TerminalGridHandle>;
  source: ScreenSource;
  fontSize: number;
  /** How much of the grid's top the search bar and a banner hide, in dp. Scrolling reveals it. */
  coveredTop: number;
  /** How much of the grid's bottom the keyboard and overlays hide, in dp. It never resizes the grid. */
  coveredBottom: SharedValue<number>;
  /** Rewraps a normal screen that is wider than the view, instead of scaling it. */
  isWrapToFit: boolean;
  isSearchOpen: boolean;
  onSearchFocus(): void;
  onSearchClose(): void;
  /** Called when a pinch ends, with an integer in the setting's range. */
  onFontSizeChange(fontSize: number): void;
  /** Reports what fits the view at `fontSize`, whenever that changes. */
  onGridSizeChange(size: GridSize): void;
  /** `url` is always http or https. */
  onLinkPress(url: string): void;
  /** A swipe on the alternate screen. A negative `lineCount` scrolls up. */
  onProgramScroll(lineCount: number): void;
  /** A tap that hit no link and dismissed no selection. */
  onPress(): void;
}
