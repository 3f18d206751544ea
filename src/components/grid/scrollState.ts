import { cancelAnimation, type SharedValue } from 'react-native-reanimated';

import type { DisplayCell } from '../../terminal/layout/displayWindow';
import type { SceneLayout } from '../../terminal/scene/sceneLayout';
import { getScrollTop, getViewport, type Viewport } from '../../terminal/scene/viewport';

/** The grid's state on the UI thread. `ViewportInput` describes the first fields. */
export interface ScrollState {
  readonly scrollTop: SharedValue<number | null>;
  readonly scrollLeft: SharedValue<number>;
  readonly pinchFontSize: SharedValue<number | null>;
  readonly coveredTop: SharedValue<number>;
  readonly coveredBottom: SharedValue<number>;
  readonly layout: SharedValue<SceneLayout>;
  /** How far the content is pulled past its end, in dp. Positive past the bottom. */
  readonly overscroll: SharedValue<number>;
  /** Animated by a fling. Each change scrolls as a finger's move of that many dp does. */
  readonly flingDistance: SharedValue<number>;
  readonly isFlinging: SharedValue<boolean>;
  /** True if the current touch caught a fast fling, which makes it no tap. */
  readonly hasTouchStoppedFling: SharedValue<boolean>;
}

export function readViewport(state: ScrollState): Viewport {
  'worklet';
  return getViewport(state.layout.get(), {
    scrollTop: state.scrollTop.get(),
    scrollLeft: state.scrollLeft.get(),
    pinchFontSize: state.pinchFontSize.get(),
    coveredTop: state.coveredTop.get(),
    coveredBottom: state.coveredBottom.get(),
  });
}

/** The position as `GridPresenter.setScrollTop` takes it. */
export function readScrollTop(state: ScrollState): number | null {
  'worklet';
  const { isLive, top } = readViewport(state);
  return isLive ? null : Math.floor(top);
}

export function stopFling(state: ScrollState): void {
  'worklet';
  state.isFlinging.set(false);
  cancelAnimation(state.flingDistance);
  cancelAnimation(state.scrollLeft);
}

/** `distance` is in dp, positive towards the end. Returns the part that lay outside the content. */
export function scrollBy(state: ScrollState, distance: number): number {
  'worklet';
  const viewport = readViewport(state);
  const top = viewport.top + distance / viewport.cellHeight;
  const scrollTop = getScrollTop(viewport, top);
  state.scrollTop.set(scrollTop);
  const isInside = top >= viewport.minTop && top <= viewport.maxTop;
  return isInside ? 0 : (top - (scrollTop ?? viewport.liveTop)) * viewport.cellHeight;
}

export function scrollToLive(state: ScrollState): void {
  'worklet';
  stopFling(state);
  state.scrollTop.set(null);
}

/** Stops following the output, so that the text under a finger stays there. */
export function pinScrollTop(state: ScrollState): void {
  'worklet';
  state.scrollTop.set(readViewport(state).top);
}

/** Centres `cell` on each axis on which it is hidden, and stops following the output. */
export function scrollToCell(state: ScrollState, { displayIndex, col }: DisplayCell): void {
  'worklet';
  stopFling(state);
  const { top, left, lineCount, cellWidth, cellHeight } = readViewport(state);
  const coveredLineCount = state.coveredTop.get() / cellHeight;
  const isRowVisible =
    displayIndex >= top + coveredLineCount && displayIndex + 1 <= top + lineCount;
  state.scrollTop.set(
    isRowVisible ? top : displayIndex - Math.floor((coveredLineCount + lineCount) / 2),
  );
  pinScrollTop(state);
  const viewWidth = state.layout.get().view.width;
  const x = col * cellWidth;
  if (x < left || x + cellWidth > left + viewWidth) {
    state.scrollLeft.set(x - viewWidth / 2);
  }
}

/** Follows the output again if a pinned view is still at the live screen. */
export function unpinScrollTop(state: ScrollState): void {
  'worklet';
  scrollBy(state, 0);
}
