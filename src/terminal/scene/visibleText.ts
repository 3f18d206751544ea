import { getDisplaySpans, type DisplaySpan } from '../layout/displayWindow';
import { readRowText } from '../text/rowText';
import type { SceneContent } from './gridPresenter';
import { getCellPoint, type Viewport } from './viewport';

/** Text and its frame in the view, in dp. */
export interface PositionedText {
  readonly text: string;
  readonly frame: { left: number; top: number; width: number; height: number };
}

export interface VisibleText {
  readonly rows: readonly PositionedText[];
  /** Each link's URL, on its first visible row. */
  readonly links: readonly PositionedText[];
}

/** The non-blank rows and the links that are at least half inside `viewport`. */
export function readVisibleText({ window, links }: SceneContent, viewport: Viewport): VisibleText {
  const isVisible = ({ displayIndex }: DisplaySpan): boolean =>
    displayIndex + 0.5 >= viewport.top && displayIndex + 0.5 <= viewport.top + viewport.lineCount;
  const createPositionedText = (
    text: string,
    { displayIndex, startCol, endCol }: DisplaySpan,
  ): PositionedText => {
    const { x, y } = getCellPoint(viewport, { displayIndex, col: startCol });
    const width = (endCol - startCol) * viewport.cellWidth;
    return { text, frame: { left: x, top: y, width, height: viewport.cellHeight } };
  };
  return {
    rows: window.lines.flatMap(({ row }, index) => {
      const span = { displayIndex: window.startIndex + index, startCol: 0, endCol: window.cols };
      const text = isVisible(span) ? readRowText(row).text.trimEnd() : '';
      return text === '' ? [] : [createPositionedText(text, span)];
    }),
    links: links.flatMap(({ url, ranges }) => {
      const span = ranges.flatMap(range => getDisplaySpans(window, range)).find(isVisible);
      return span ? [createPositionedText(url, span)] : [];
    }),
  };
}
