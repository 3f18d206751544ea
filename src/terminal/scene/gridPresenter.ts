import type { Screen } from '@roamtab/protocol';
import type { SkPicture } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';

import type { ScreenSource } from '../../services/screen/screenSource';
import { GridRenderer } from '../drawing/gridRenderer';
import type { SkiaApi, TerminalTypefaces } from '../drawing/typefaces';
import { getCellMetrics, type CellMetrics } from '../layout/cellMetrics';
import { DisplayLayout } from '../layout/displayLayout';
import {
  getDisplayCell,
  getLineIndexRange,
  type DisplayCell,
  type DisplayWindow,
} from '../layout/displayWindow';
import { fitScreen, type ViewOptions } from '../layout/screenFit';
import { findLinks, type Link } from '../links/findLinks';
import { createLineBuffer, type CellPosition, type LineBuffer } from '../text/lineBuffer';
import { getHighlights, NO_MARKS, type Marks } from './highlights';
import { locateScreen, locateSelection, type SceneLayout } from './sceneLayout';
import { ScrollWindow } from './scrollWindow';

/** About one second of a fast fling, which covers a slow link's round trip. */
const PREFETCH_LINE_COUNT = 400;

export interface Scene {
  /** Its receiver disposes it. */
  readonly picture: SkPicture;
  readonly layout: SceneLayout;
  /** Where the view must move as it takes this scene. */
  readonly scrollTarget: DisplayCell | 'live' | null;
}

/** The text behind the latest scene. */
export interface SceneContent {
  readonly screen: Screen;
  readonly buffer: LineBuffer;
  readonly window: DisplayWindow;
  readonly links: readonly Link[];
}

/** Turns a screen source into scenes, outside React, and fetches the scrollback that they need. */
export class GridPresenter {
  readonly marks = createStore<Marks>(() => NO_MARKS);
  content: SceneContent | null = null;
  private readonly scrollWindow = new ScrollWindow();
  private renderer: GridRenderer | null = null;
  private view: ViewOptions | null = null;
  private zoomFontSize: number | null = null;
  private needsAllHistory = false;
  private onScene: ((scene: Scene) => void) | null = null;

  constructor(
    private readonly skia: SkiaApi,
    private readonly typefaces: TerminalTypefaces,
    readonly source: ScreenSource,
  ) {}

  /** Returns the function that stops the scenes and frees the cached pictures. */
  startScenes(onScene: (scene: Scene) => void): () => void {
    this.onScene = onScene;
    const unsubscribeSource = this.source.subscribe(() => this.presentScene());
    const unsubscribeMarks = this.marks.subscribe(() => this.presentScene());
    this.presentScene();
    return () => {
      unsubscribeSource();
      unsubscribeMarks();
      this.onScene = null;
      this.renderer?.dispose();
      this.renderer = null;
    };
  }

  setView(view: ViewOptions): void {
    const keepsZoom =
      view.width === this.view?.width &&
      view.isWrapToFit === this.view.isWrapToFit &&
      view.fontSize === this.view.fontSize;
    this.zoomFontSize = keepsZoom ? this.zoomFontSize : null;
    this.view = view;
    this.presentScene();
  }

  setZoom(fontSize: number): void {
    this.zoomFontSize = fontSize;
    this.presentScene();
  }

  /** Shows a new font size at once, and keeps it unscaled until the agent has resized the screen. */
  setFontSize(fontSize: number): void {
    this.view &&= { ...this.view, fontSize };
    this.setZoom(fontSize);
  }

  /** `top` is the display index at the view's top edge, or null while the view is live. */
  setScrollTop(top: number | null): void {
    this.scrollWindow.top = top;
    if (this.scrollWindow.isStale) {
      this.presentScene();
    }
  }

  revealPosition(position: CellPosition): void {
    this.presentScene(position);
  }

  setNeedsAllHistory(needsAllHistory: boolean): void {
    this.needsAllHistory = needsAllHistory;
    this.presentScene();
  }

  /** A live view fetches only what it shows. Call this when a swipe may begin. */
  prefetchHistory(): void {
    if (this.content) {
      this.requestHistory(this.content, PREFETCH_LINE_COUNT);
    }
  }

  private presentScene(revealedPosition?: CellPosition): void {
    const { view, scrollWindow } = this;
    const screen = this.source.getScreen();
    if (!screen || !view || !this.onScene) {
      return;
    }
    const previousScreen = this.content?.screen ?? screen;
    const isSwitched = screen.isAlternate !== previousScreen.isAlternate;
    const isRenumbered = screen.historyEpoch !== previousScreen.historyEpoch;
    const isCleared = isRenumbered && screen.historyStartIndex === screen.historyEndIndex;
    const returnsToLive = isSwitched || isCleared;
    if (screen.cols !== previousScreen.cols) {
      this.zoomFontSize = null;
    }
    const fit = fitScreen(screen, view, this.zoomFontSize);
    const renderer = this.getRenderer(getCellMetrics(fit.fontSize, view.pixelRatio));
    const viewLineCount = Math.ceil(view.height / renderer.metrics.height);
    const buffer = createLineBuffer(screen, index => this.source.getHistoryRow(index));
    const displayLayout = new DisplayLayout(buffer, fit.wrapCols);
    if (returnsToLive) {
      scrollWindow.top = null;
    } else if (revealedPosition) {
      scrollWindow.moveToLine(displayLayout, revealedPosition.lineIndex, viewLineCount);
    }
    const window = scrollWindow.readWindow(displayLayout, screen, viewLineCount);
    const links = findLinks(buffer, ...getLineIndexRange(window));
    this.content = { screen, buffer, window, links };
    if (isSwitched || isRenumbered) {
      this.marks.setState(NO_MARKS);
    }

    const marks = this.marks.getState();
    const layout: SceneLayout = {
      view: { width: view.width, height: view.height },
      metrics: renderer.metrics,
      cols: window.cols,
      windowStartIndex: window.startIndex,
      isAlternate: screen.isAlternate,
      scaledFontSize: fit.scaledFontSize,
      ...locateScreen(window, screen),
      ...locateSelection(window, marks.selection),
    };
    const revealedCell = revealedPosition ? getDisplayCell(window, revealedPosition) : null;
    this.onScene({
      picture: renderer.recordWindow(window, getHighlights(window, links, marks, layout.cursor)),
      layout,
      scrollTarget: returnsToLive ? 'live' : revealedCell,
    });
    const isLive = scrollWindow.top === null;
    const fillLineCount = Math.max(0, viewLineCount - 1 - screen.rows.length);
    this.requestHistory(this.content, isLive ? fillLineCount : PREFETCH_LINE_COUNT);
  }

  private getRenderer(metrics: CellMetrics): GridRenderer {
    const current = this.renderer?.metrics;
    if (
      !this.renderer ||
      current?.fontSize !== metrics.fontSize ||
      current.pixelRatio !== metrics.pixelRatio
    ) {
      this.renderer?.dispose();
      this.renderer = new GridRenderer(this.skia, this.typefaces, metrics);
    }
    return this.renderer;
  }

  private requestHistory({ screen, window }: SceneContent, marginLineCount: number): void {
    const { selection } = this.marks.getState();
    const [windowStart, windowEnd] = getLineIndexRange(window);
    const viewStart = this.scrollWindow.top === null ? screen.historyEndIndex : windowStart;
    const startIndex = Math.min(
      viewStart - marginLineCount,
      selection?.start.lineIndex ?? Infinity,
    );
    const endIndex = Math.max(windowEnd + marginLineCount, (selection?.end.lineIndex ?? 0) + 1);
    this.source.requestHistory(
      this.needsAllHistory
        ? screen.historyStartIndex
        : Math.max(screen.historyStartIndex, startIndex),
      this.needsAllHistory ? screen.historyEndIndex : Math.min(screen.historyEndIndex, endIndex),
    );
  }
}
