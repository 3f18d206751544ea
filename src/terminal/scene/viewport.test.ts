import { getCellMetrics } from '../layout/cellMetrics';
import { getScrollTop, getViewport } from './viewport';

const metrics = getCellMetrics(14, 2);

/** A view of 30 lines on a screen of 30 rows, below 100 lines of scrollback. */
function createViewport(layoutFields = {}, inputFields = {}) {
  const layout = {
    view: { width: 400, height: 30 * metrics.height },
    metrics,
    cols: 40,
    bufferStartIndex: 0,
    screenStartIndex: 100,
    screenEndIndex: 130,
    contentEndIndex: 130,
    cursor: { displayIndex: 129, col: 0 },
    isAlternate: false,
    ...layoutFields,
  };
  const input = {
    scrollTop: null,
    scrollLeft: 0,
    pinchFontSize: null,
    coveredTop: 0,
    coveredBottom: 0,
  };
  return getViewport(layout, { ...input, ...inputFields });
}

const KEYBOARD = { coveredBottom: 18 * metrics.height };

test('the live view starts at the top of the screen', () => {
  expect(createViewport()).toMatchObject({ top: 100, isAboveLive: false });
});

test.each([100, 105, 115, 129])(
  'the keyboard leaves the cursor on line %i visible',
  displayIndex => {
    const { top, lineCount } = createViewport({ cursor: { displayIndex, col: 0 } }, KEYBOARD);
    expect(displayIndex).toBeGreaterThanOrEqual(top);
    expect(displayIndex + 1).toBeLessThanOrEqual(top + lineCount);
  },
);

test('the keyboard does not move a screen whose lower rows are blank', () => {
  const layoutFields = { cursor: { displayIndex: 102, col: 0 }, contentEndIndex: 103 };
  expect(createViewport(layoutFields, KEYBOARD).top).toBe(100);
});

test('scrollback fills the space above a short screen', () => {
  expect(createViewport({ screenStartIndex: 120 }).top).toBe(100);
});

test('a position whose lines were trimmed moves to the oldest line', () => {
  expect(createViewport({ bufferStartIndex: 50 }, { scrollTop: 10 }).top).toBe(50);
});

test('scrolling to the end follows the output again', () => {
  expect(getScrollTop(createViewport({}, { scrollTop: 90 }), 140)).toBeNull();
});

test('a zoomed screen pans no further than its right edge', () => {
  const { left } = createViewport({}, { pinchFontSize: 28, scrollLeft: 9999 });
  expect(left).toBeCloseTo(40 * metrics.width * 2 - 400);
});
