import { getCellPosition, type DisplayCell } from '../layout/displayWindow';
import type { GridPresenter } from '../scene/gridPresenter';
import { hasAllRows, type CellRange } from '../text/lineBuffer';
import { getCharacterRange, getRangeText, getWordRange, joinRanges } from './selection';

export type SelectionEdge = 'start' | 'end';

/** Applies the selection gestures to a presenter's marks. */
export class SelectionController {
  /** The part that stays selected during a drag. */
  private fixedRange: CellRange | null = null;

  constructor(private readonly presenter: GridPresenter) {}

  get selection(): CellRange | null {
    return this.presenter.marks.getState().selection;
  }

  selectWord(cell: DisplayCell): void {
    const { content } = this.presenter;
    this.fixedRange =
      content && getWordRange(content.buffer, getCellPosition(content.window, cell));
    this.presenter.marks.setState({ selection: this.fixedRange });
  }

  /** Fixes the opposite edge, so that `extendSelection` moves `edge`, past the other one too. */
  startEdgeDrag(edge: SelectionEdge): void {
    const { selection } = this;
    const { content } = this.presenter;
    if (selection && content) {
      const lastPosition = { ...selection.end, col: selection.end.col - 1 };
      this.fixedRange = getCharacterRange(
        content.buffer,
        edge === 'end' ? selection.start : lastPosition,
      );
    }
  }

  extendSelection(cell: DisplayCell): void {
    const { content } = this.presenter;
    if (this.selection && this.fixedRange && content) {
      const range = getCharacterRange(content.buffer, getCellPosition(content.window, cell));
      this.presenter.marks.setState({ selection: joinRanges(this.fixedRange, range) });
    }
  }

  clearSelection(): void {
    if (this.selection) {
      this.presenter.marks.setState({ selection: null });
    }
  }

  /** Null without a selection, and while some of its rows are not fetched yet. */
  getText(): string | null {
    const { selection } = this;
    const buffer = this.presenter.content?.buffer;
    return selection &&
      buffer &&
      hasAllRows(buffer, selection.start.lineIndex, selection.end.lineIndex + 1)
      ? getRangeText(buffer, selection)
      : null;
  }
}
