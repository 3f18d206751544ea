import type { InputKind } from '@roamtab/protocol';

import type { TerminalModes } from '../emulator';
import type { GridSize } from '../platform/shell/shellProcess';
import { RequestError } from '../requestError';
import { PASTE_END, PASTE_START } from './writeQueue';

/** The terminal state that decides how input is encoded. */
export type InputModes = TerminalModes & GridSize;

export const ENTER = '\r';
export const INTERRUPT = '\x03';

const FIXED_KEYS = new Map([
  ['escape', '\x1b'],
  ['tab', '\t'],
  ['shift_tab', '\x1b[Z'],
  ['interrupt', INTERRUPT],
  ['enter', ENTER],
  ['backspace', '\x7f'],
  ['page_up', '\x1b[5~'],
  ['page_down', '\x1b[6~'],
]);
const CURSOR_KEYS = new Map([
  ['up', 'A'],
  ['down', 'B'],
  ['right', 'C'],
  ['left', 'D'],
  ['home', 'H'],
  ['end', 'F'],
]);

const MAX_SCROLL_LINE_COUNT = 500;
const WHEEL_UP_BUTTON = 64;
const WHEEL_DOWN_BUTTON = 65;
/** The legacy mouse encoding adds 32 to each value, and must stay within ASCII to survive UTF-8. */
const LEGACY_MOUSE_OFFSET = 32;
const MAX_LEGACY_MOUSE_VALUE = 95;

export function encodeKey(name: string, modes: InputModes): string {
  if (name === 'newline') {
    // LF would run the command in bash.
    return modes.kittyFlags !== 0 ? '\x1b[13;2u' : '\x1b\r';
  }
  const finalByte = CURSOR_KEYS.get(name);
  if (finalByte !== undefined) {
    return (modes.isApplicationCursor ? '\x1bO' : '\x1b[') + finalByte;
  }
  const sequence = FIXED_KEYS.get(name);
  if (sequence === undefined) {
    throw new RequestError('invalid_message', 'data is not a key name');
  }
  return sequence;
}

/** Without control characters, text can neither end a paste nor act as a key. */
function sanitizeText(text: string): string {
  return text.replace(/\r\n?|\n/g, '\r').replace(/[^\P{Cc}\t\r]/gu, '');
}

export function encodePaste(text: string, modes: InputModes): string {
  const body = sanitizeText(text);
  return modes.isBracketedPaste && body !== '' ? PASTE_START + body + PASTE_END : body;
}

/** Tools attach a pasted path only if the paste holds nothing else, so the space follows it. */
function encodePath(path: string, modes: InputModes): string {
  if (!/[\s'"`$&;|<>()*?[\]{}!#]/.test(path)) {
    return `${encodePaste(path, modes)} `;
  }
  const isWindowsPath = /^(?:[a-z]:|\\)\\/i.test(path);
  const quotedPath = isWindowsPath ? `"${path}"` : `'${path.replaceAll("'", "'\\''")}'`;
  return `${encodePaste(quotedPath, modes)} `;
}

/** The report points at the middle of the screen, where a full-screen program has its content. */
function encodeWheel(button: number, modes: InputModes): string {
  const values = [button, Math.ceil(modes.cols / 2), Math.ceil(modes.rows / 2)];
  if (modes.isSgrMouse) {
    return `\x1b[<${values.join(';')}M`;
  }
  const codes = values.map(value => Math.min(value, MAX_LEGACY_MOUSE_VALUE) + LEGACY_MOUSE_OFFSET);
  return `\x1b[M${String.fromCharCode(...codes)}`;
}

function encodeScroll(data: string, modes: InputModes): string {
  if (!/^[+-]?\d+$/.test(data)) {
    throw new RequestError('invalid_message', 'data is not a signed line count');
  }
  const isUp = Number(data) < 0;
  const lineCount = Math.min(Math.abs(Number(data)), MAX_SCROLL_LINE_COUNT);
  // X10 tracking reports only the three buttons.
  if (modes.mouseTracking !== 'none' && modes.mouseTracking !== 'x10') {
    return encodeWheel(isUp ? WHEEL_UP_BUTTON : WHEEL_DOWN_BUTTON, modes).repeat(lineCount);
  }
  // If the program has just left the alternate screen, arrows would recall shell history.
  return modes.isAlternate ? encodeKey(isUp ? 'up' : 'down', modes).repeat(lineCount) : '';
}

export function encodeInput(kind: InputKind, data: string, modes: InputModes): string {
  switch (kind) {
    case 'raw':
      return data;
    case 'text':
      return /[\r\n]/.test(data) ? encodePaste(data, modes) : sanitizeText(data);
    case 'paste':
      return encodePaste(data, modes);
    case 'path':
      return encodePath(data, modes);
    case 'key':
      return encodeKey(data, modes);
    case 'scroll':
      return encodeScroll(data, modes);
  }
}
