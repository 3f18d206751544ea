import fc from 'fast-check';
import { FrameKind } from '../frame';
import { fitRowsInBody } from './bodyLimit';
import { ScreenDecoder } from './decoder';
import { ScreenEncoder } from './encoder';
import { MAX_BODY_BYTE_COUNT, ScreenDecodeError, STYLE_TABLE_SIZE } from './format';
import { EMPTY_SCREEN } from './header';
import {
  DEFAULT_STYLE,
  getRowText,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  RGB_COLOR_OFFSET,
} from './model';
import { getSpanColumnCount } from './rows';

const createSpan = (text, fields = {}) => ({
  text,
  cellWidth: 1,
  isCluster: false,
  style: DEFAULT_STYLE,
  ...fields,
});
const createRow = (...spans) => ({ spans, isWrapped: false });
const createScreen = (rows, fields = {}) => ({
  ...EMPTY_SCREEN,
  seq: 1,
  cols: 80,
  rows: rows.map(row => (typeof row === 'string' ? createRow(createSpan(row)) : row)),
  ...fields,
});
const createRgbStyle = rgb => ({ ...DEFAULT_STYLE, foreground: RGB_COLOR_OFFSET + rgb });

const RICH_SCREEN = createScreen(
  [
    createRow(
      createSpan('ok 𝒳 ', { style: createRgbStyle(0xffffff) }),
      createSpan('漢字😀', { cellWidth: 2 }),
      createSpan('👩‍💻', { cellWidth: 2, isCluster: true }),
      createSpan('docs', { style: { ...DEFAULT_STYLE, attributes: 9, link: 'https://a.test/é' } }),
    ),
    { spans: [createSpan('continued')], isWrapped: true },
  ],
  { seq: 2 ** 40, cursorRow: 1, cursorCol: 79, isAlternate: true, historyEndIndex: 5000 },
);

/** Sends `previous` as a snapshot and `screen` as a delta. */
function sendDelta(previous, screen, scrolledRowCount = 0) {
  const encoder = new ScreenEncoder();
  const decoder = new ScreenDecoder(null);
  const snapshot = Buffer.from(encoder.encodeSnapshot(previous));
  const first = decoder.decodeBody(FrameKind.snapshot, snapshot).screen;
  const body = encoder.encodeDelta(previous, screen, scrolledRowCount);
  return { first, body, ...decoder.decodeBody(FrameKind.delta, Buffer.from(body)) };
}

const decodeSnapshot = body =>
  new ScreenDecoder(null).decodeBody(FrameKind.snapshot, Buffer.from(body));
const encodeSnapshot = screen => new ScreenEncoder().encodeSnapshot(screen);

describe('screen bodies', () => {
  test('a snapshot reproduces styles, links, wide cells and clusters', () => {
    expect(decodeSnapshot(encodeSnapshot(RICH_SCREEN)).screen).toEqual(RICH_SCREEN);
  });

  test('an unchanged row keeps its identity', () => {
    const { first, screen } = sendDelta(createScreen(['a', 'b']), createScreen(['a', 'c']));
    expect(screen.rows[0]).toBe(first.rows[0]);
  });

  test('a scrolled row keeps its identity and is not sent again', () => {
    const { first, screen, body } = sendDelta(
      createScreen(['one', 'two', 'three']),
      createScreen(['two', 'three', 'four']),
    );
    expect(screen.rows[1]).toBe(first.rows[2]);
    expect(body).not.toMatch(/two|three/);
  });

  test('a changed row sends only its changed columns', () => {
    const { screen, body } = sendDelta(
      createScreen(['⠋ Compiling 漢 modules (1s) please wait']),
      createScreen(['⠙ Compiling 漢 modules (2s) please wait']),
    );
    expect(getRowText(screen.rows[0])).toBe('⠙ Compiling 漢 modules (2s) please wait');
    expect(body).not.toMatch(/Compiling|please/);
  });

  test('a short run that two unrelated rows share is sent, so that its word stays whole', () => {
    const { body } = sendDelta(
      createScreen(['cache/decoder/a']),
      createScreen(['event/encoder/a']),
    );
    expect(body).toContain('event/encoder/a');
  });

  test('rows that entered the scrollback come back as a page', () => {
    const { first, scrolledPage } = sendDelta(
      createScreen(['one', 'two'], { historyEndIndex: 7 }),
      createScreen(['two', 'three'], { historyEndIndex: 8 }),
      1,
    );
    expect(scrolledPage).toEqual({ epoch: 0, startIndex: 7, rows: [first.rows[0]] });
  });

  test('a history page round-trips', () => {
    const page = { epoch: 3, startIndex: 123_456, rows: [...RICH_SCREEN.rows, createRow()] };
    const body = Buffer.from(new ScreenEncoder().encodeHistoryPage(page));
    expect(new ScreenDecoder(null).decodeBody(FrameKind.history, body).page).toEqual(page);
  });

  test('styles stay correct after the style table has wrapped', () => {
    const rows = Array.from({ length: STYLE_TABLE_SIZE / 64 + 2 }, (_, rowIndex) =>
      createRow(
        ...Array.from({ length: 64 }, (_span, index) =>
          createSpan('x', { style: createRgbStyle(rowIndex * 64 + index) }),
        ),
        createSpan('default'),
      ),
    );
    const shifted = createScreen(rows.map(row => createRow(createSpan('>'), ...row.spans)));
    expect(sendDelta(createScreen(rows), shifted).screen).toEqual(shifted);
  });

  test('the largest grid fits in a body whatever its cells hold', () => {
    const row = createRow(
      ...Array.from({ length: MAX_COLUMN_COUNT }, (_, index) =>
        createSpan('𝒳\u0301', { isCluster: true, style: createRgbStyle(index) }),
      ),
    );
    const rows = fitRowsInBody(Array(MAX_ROW_COUNT).fill(row));
    const body = encodeSnapshot(createScreen(rows, { cols: MAX_COLUMN_COUNT }));
    expect(Buffer.byteLength(body)).toBeLessThan(MAX_BODY_BYTE_COUNT);
  });
});

describe('malformed bodies', () => {
  test.each([
    ['an empty body', ''],
    ['invalid UTF-8', [0xff, 0xfe]],
    ['a body over the limit', Buffer.alloc(MAX_BODY_BYTE_COUNT + 1)],
    ['a truncated row', encodeSnapshot(createScreen(['text'])).slice(0, -1)],
    ['a row wider than the screen', encodeSnapshot(createScreen(['abc'], { cols: 2 }))],
    ['too many columns', encodeSnapshot(createScreen(['a'], { cols: MAX_COLUMN_COUNT + 1 }))],
    ['too many rows', encodeSnapshot(createScreen(Array(MAX_ROW_COUNT + 1).fill('a')))],
    ['a row past the last one', `${encodeSnapshot(createScreen(['a']))}b\n`],
    ['a cursor outside the screen', encodeSnapshot(createScreen(['a'], { cursorRow: 1 }))],
    ['too much history', encodeSnapshot(createScreen(['a'], { historyEndIndex: 5001 }))],
    ['an empty cluster', `${encodeSnapshot(createScreen([createRow()]))}\x08\x00\n`],
  ])('%s is refused', (_name, body) => {
    expect(() => decodeSnapshot(body)).toThrow(ScreenDecodeError);
  });

  test('a delta without a previous screen is refused', () => {
    const decoder = new ScreenDecoder(null);
    expect(() => decoder.decodeBody(FrameKind.delta, Uint8Array.of(0))).toThrow(ScreenDecodeError);
  });

  test('a corrupted body gives a well-formed screen or a ScreenDecodeError', () => {
    const changed = {
      ...RICH_SCREEN,
      rows: [RICH_SCREEN.rows[1], createRow(createSpan('ok 𝒳 x'))],
    };
    const validBodies = [
      encodeSnapshot(RICH_SCREEN),
      new ScreenEncoder().encodeDelta(RICH_SCREEN, changed, 0),
      '\x00\x04\x07x\x0b\x04\x06\x0b',
    ];
    const byte = fc.oneof(fc.nat(0x0b), fc.nat(0x7f), fc.nat(0xff));
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(2), fc.array(byte, { maxLength: 3 })), {
      maxLength: 3,
    });
    const kinds = fc.constantFrom(FrameKind.snapshot, FrameKind.delta, FrameKind.history);
    const property = fc.property(
      fc.constantFrom(...validBodies),
      edits,
      kinds,
      (body, splices, kind) => {
        const bytes = [...Buffer.from(body)];
        splices.forEach(([index, count, inserted]) =>
          bytes.splice(index % bytes.length, count, ...inserted),
        );
        let screen;
        try {
          ({ screen } = new ScreenDecoder(RICH_SCREEN).decodeBody(kind, Uint8Array.from(bytes)));
        } catch (error) {
          return error instanceof ScreenDecodeError;
        }
        const isWellFormed = ({ spans }) =>
          spans.every(span => span.text !== '' && span.style) &&
          spans.reduce((sum, span) => sum + getSpanColumnCount(span), 0) <= screen.cols;
        return !screen || screen.rows.every(isWellFormed);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 10_000 });
  });
});
