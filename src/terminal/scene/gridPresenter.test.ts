import { getRowText } from '@roamtab/protocol';
import { Skia } from '@shopify/react-native-skia';

import { createNumberedLines, FakeScreenSource } from '../../../test/support/FakeScreenSource';
import { readTerminalFontUris } from '../../../test/support/terminalFonts';
import { RowPainter } from '../drawing/rowPainter';
import { loadTypefaces } from '../drawing/typefaces';
import { SearchSession } from '../search/searchSession';
import { SelectionController } from '../selection/selectionController';
import { GridPresenter } from './gridPresenter';

/** 40 columns and 20 rows. */
const VIEW = { width: 340, height: 360, pixelRatio: 2, fontSize: 14, isWrapToFit: false };
const LONG_SUFFIX = ' word'.repeat(15);

let typefaces;
beforeAll(async () => {
  typefaces = await loadTypefaces(Skia, readTerminalFontUris());
});
afterEach(() => jest.restoreAllMocks());

function startPresenter(output, { cols = 40, ...viewFields } = {}) {
  const source = new FakeScreenSource(cols, 20, output);
  const presenter = new GridPresenter(Skia, typefaces, source);
  const scenes = [];
  presenter.startScenes(scene => scenes.push(scene));
  presenter.setView({ ...VIEW, ...viewFields });
  const getLayout = () => scenes.at(-1).layout;
  const scrollUp = lineCount => {
    const top = getLayout().screenStartIndex - lineCount;
    presenter.setScrollTop(top);
    source.deliverHistory();
    return top;
  };
  const getLineText = displayIndex => {
    const { lines, startIndex } = presenter.content.window;
    return getRowText(lines[displayIndex - startIndex].row);
  };
  return { source, presenter, scenes, getLayout, scrollUp, getLineText };
}

describe('drawing', () => {
  test('records only the row that changed', () => {
    const { source } = startPresenter(createNumberedLines(10) + '\x1b[?25l');
    const drawRow = jest.spyOn(RowPainter.prototype, 'drawRow');
    source.writeOutput('typed');
    expect(drawRow.mock.calls.map(([, row]) => getRowText(row))).toEqual(['typed']);
  });

  test('lays out as many lines in a scrollback of 5,000 as in one of 200', () => {
    const [shortCount, longCount] = [200, 5000].map(lineCount => {
      const { presenter, scrollUp } = startPresenter(createNumberedLines(lineCount));
      scrollUp(lineCount / 2);
      return presenter.content.window.lines.length;
    });
    expect(longCount).toBe(shortCount);
  });

  test('makes no scene for a scroll within the overscan', () => {
    const { presenter, scenes, scrollUp } = startPresenter(createNumberedLines(500));
    const top = scrollUp(100);
    const sceneCount = scenes.length;
    presenter.setScrollTop(top - 10);
    expect(scenes).toHaveLength(sceneCount);
  });
});

describe('scrollback', () => {
  test('is not fetched while the view is live', () => {
    const { requestedRange } = startPresenter(createNumberedLines(500)).source;
    expect(requestedRange.endIndex).toBe(requestedRange.startIndex);
  });

  test('is fetched ahead of the view', () => {
    const { source, scrollUp } = startPresenter(createNumberedLines(5000));
    scrollUp(1000);
    expect(source.getScreen().historyEndIndex - source.requestedRange.startIndex).toBeGreaterThan(
      1400,
    );
  });

  test.each([false, true])('stays still under new output, with wrap to fit %s', isWrapToFit => {
    const output = createNumberedLines(5100, LONG_SUFFIX);
    const { source, scrollUp, getLineText } = startPresenter(output, { cols: 100, isWrapToFit });
    const top = scrollUp(300);
    const text = getLineText(top);
    source.writeOutput(createNumberedLines(700, LONG_SUFFIX));
    source.deliverHistory();
    expect([text, getLineText(top)]).toEqual([expect.stringMatching(/^line/), text]);
  });

  test('keeps the top row when wrap to fit is turned on', () => {
    const { presenter, scrollUp, getLineText } = startPresenter(
      createNumberedLines(500, LONG_SUFFIX),
      { cols: 100 },
    );
    const top = scrollUp(200);
    presenter.setView({ ...VIEW, isWrapToFit: true });
    expect(getLineText(top)).toMatch(/^line 281 /);
  });

  test('keeps its position through a resize', () => {
    const { source, scrollUp, getLineText } = startPresenter(createNumberedLines(500));
    const top = scrollUp(200);
    source.resizeScreen(30, 20);
    source.deliverHistory();
    expect(getLineText(top)).toBe('line 281');
  });

  test('returns to live for a full-screen program', () => {
    const { source, scenes, scrollUp } = startPresenter(createNumberedLines(500));
    scrollUp(200);
    source.writeOutput('\x1b[?1049h');
    expect(scenes.at(-1).scrollTarget).toBe('live');
  });
});

test('a pinched font size shows unscaled before the agent has resized the screen', () => {
  const { presenter, getLayout } = startPresenter('');
  presenter.setFontSize(18);
  presenter.setView({ ...VIEW, fontSize: 18 });
  expect(getLayout().metrics.fontSize).toBe(18);
});

describe('a desktop-sized screen', () => {
  test('is scaled to the width of the view', () => {
    const { metrics } = startPresenter('', { cols: 120 }).getLayout();
    expect(metrics.width * 120).toBeCloseTo(VIEW.width);
  });

  test('keeps its zoom under new output', () => {
    const { source, presenter, getLayout } = startPresenter('', { cols: 120 });
    presenter.setZoom(12);
    source.writeOutput('more');
    expect(getLayout().metrics.fontSize).toBe(12);
  });

  test("is wrapped at the user's font size", () => {
    const layout = startPresenter('', { cols: 120, isWrapToFit: true }).getLayout();
    expect(layout).toMatchObject({ cols: 40, metrics: { fontSize: 14 } });
  });

  test('is not wrapped in a full-screen program', () => {
    expect(startPresenter('\x1b[?1049h', { cols: 120, isWrapToFit: true }).getLayout().cols).toBe(
      120,
    );
  });
});

describe('selection', () => {
  function selectSecondWord() {
    const { presenter, source, getLayout } = startPresenter('alpha beta gamma\ndelta');
    const selection = new SelectionController(presenter);
    const displayIndex = getLayout().screenStartIndex;
    selection.selectWord({ displayIndex, col: 7 });
    return { selection, source, displayIndex };
  }

  test('extends with its end handle', () => {
    const { selection, displayIndex } = selectSecondWord();
    selection.startEdgeDrag('end');
    selection.extendSelection({ displayIndex: displayIndex + 1, col: 2 });
    expect(selection.getText()).toBe('beta gamma\ndel');
  });

  test('reverses when a handle passes the other', () => {
    const { selection, displayIndex } = selectSecondWord();
    selection.startEdgeDrag('end');
    selection.extendSelection({ displayIndex, col: 0 });
    expect(selection.getText()).toBe('alpha b');
  });

  test('has no text until its rows are fetched', () => {
    const { selection, source } = selectSecondWord();
    source.writeOutput(createNumberedLines(100));
    expect(selection.getText()).toBeNull();
    source.deliverHistory();
    expect(selection.getText()).toBe('beta');
  });

  test('ends when a resize renumbers the rows', () => {
    const { selection, source } = selectSecondWord();
    source.resizeScreen(8, 20);
    expect(selection.selection).toBeNull();
  });
});

describe('search', () => {
  let stopSearch;
  afterEach(() => stopSearch());

  function startSearch(query) {
    const started = startPresenter(createNumberedLines(5000));
    const session = new SearchSession(started.presenter);
    stopSearch = session.startSearch();
    session.setQuery(query);
    started.source.deliverHistory();
    return { ...started, session };
  }

  test('fetches all scrollback and starts at the newest match', () => {
    const { session } = startSearch('line 12');
    expect(session.status.getState()).toEqual({
      matchCount: 111,
      currentIndex: 110,
      isComplete: true,
    });
  });

  test('wraps around and scrolls to the oldest match', () => {
    const { session, scenes, getLineText } = startSearch('line 12');
    session.moveCurrentMatch(1);
    expect(getLineText(scenes.at(-1).scrollTarget.displayIndex)).toBe('line 12');
  });
});
