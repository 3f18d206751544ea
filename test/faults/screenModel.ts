// The screen as a function of a tick number. It shares no code with the emulator or the codec.
import { createHash } from 'node:crypto';
import { getRowText, type Row, type Screen } from '@roamtab/protocol';

export const GRID_SIZE = { cols: 60, rows: 24 };
/** A line is rewritten in place this many ticks after it was printed. */
const REWRITE_DELAY_TICK_COUNT = 7;
const STATUS_PATTERN = /^tick (\d+)\.$/;

function createLine(lineNumber: number, tick: number) {
  const isRewritten = tick >= lineNumber + REWRITE_DELAY_TICK_COUNT;
  const digest = createHash('sha256').update(`${lineNumber} ${isRewritten}`).digest();
  const checksum = digest.toString('hex', 2, 6 + (digest[1] % 12));
  return { text: `${lineNumber} ${isRewritten ? '完成' : 'build'} ${checksum}`, color: digest[0] };
}

function encodeLine(lineNumber: number, tick: number, rowNumber: number): string {
  const { text, color } = createLine(lineNumber, tick);
  return `\x1b[${rowNumber};1H\x1b[2K\x1b[38;5;${color}m${text}\x1b[m`;
}

/**
 * Scrolls in line `tick` and rewrites an earlier one. The status row is erased first and written
 * last, so a screen that has one is never half drawn.
 */
export function encodeTick(tick: number): string {
  const { rows } = GRID_SIZE;
  return [
    encodeLine(tick, tick, rows),
    '\r\n',
    encodeLine(tick - REWRITE_DELAY_TICK_COUNT, tick, rows - 1 - REWRITE_DELAY_TICK_COUNT),
    `\x1b[${rows};1Htick ${tick}.`,
  ].join('');
}

/** Returns null for a screen that was captured during a tick. */
export function readTick(screen: Screen): number | null {
  const match = STATUS_PATTERN.exec(getRowText(screen.rows.at(-1)!));
  return match && Number(match[1]);
}

/**
 * Describes the first of `rows` that differs from the model at `tick`. `startRowIndex` counts from
 * the top of the screen, and is negative for scrollback.
 */
export function findRowMismatch(rows: readonly Row[], startRowIndex: number, tick: number) {
  for (const [offset, row] of rows.entries()) {
    const rowIndex = startRowIndex + offset;
    const { text, color } = createLine(tick - (GRID_SIZE.rows - 2) + rowIndex, tick);
    if (getRowText(row) !== text || row.spans.some(span => span.style.foreground !== color)) {
      const colors = row.spans.map(span => span.style.foreground);
      return `Row ${rowIndex} at tick ${tick} is "${getRowText(row)}" in colors ${colors}, not "${text}" in ${color}`;
    }
  }
  return null;
}

/** Describes the first row that cannot occur during a tick: each must begin a line or a status. */
export function findInvalidRow(rows: readonly Row[]): string | null {
  const invalidText = rows.map(getRowText).find(text => {
    const number = Number(/\d+/.exec(text)?.[0]);
    const validTexts = [
      createLine(number, 0).text,
      createLine(number, Infinity).text,
      `tick ${number}.`,
    ];
    return !validTexts.some(validText => validText.startsWith(text));
  });
  return invalidText === undefined ? null : `The program never printed the row "${invalidText}"`;
}
