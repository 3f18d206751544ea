// The constants of docs/screen-format.md.

/** The end of every sync flush. The agent omits it from a frame; append it before inflating. */
export const DEFLATE_FLUSH_TRAILER: readonly number[] = [0x00, 0x00, 0xff, 0xff];

/** The largest inflated body. It is below the relay's 4 MiB message limit even if incompressible. */
export const MAX_BODY_BYTE_COUNT = 4_000_000;

/** A viewer must acknowledge once it has received this many frame bytes since its last `ack`. */
export const ACK_THRESHOLD_BYTE_COUNT = 2048;

export const STYLE_TABLE_SIZE = 4096;

/** Opcodes are control characters, which no cell contains, so text needs no length prefix. */
export const Opcode = {
  keepRows: 0x01,
  setRowOffset: 0x02,
  toggleWrapped: 0x03,
  copyColumns: 0x04,
  selectStyle: 0x05,
  defineStyle: 0x06,
  toggleWide: 0x07,
  cluster: 0x08,
  endRow: 0x0a,
  copyRestAndEndRow: 0x0b,
} as const;

export const FIRST_TEXT_CHAR_CODE = 0x20;

/** The bits of a screen body's first number, which say what follows it. */
export const HeaderField = {
  cursorCol: 1,
  cursorRow: 2,
  historyEnd: 4,
  historyStart: 8,
  seq: 16,
  modes: 32,
  size: 64,
  historyEpoch: 128,
} as const;

export const ModeFlag = { cursorVisible: 1, alternate: 2, bracketedPaste: 4 } as const;

/** A number is little-endian base 64, one ASCII character per digit; this is added to all but the last. */
export const NUMBER_BASE = 64;

/** A frame body is malformed or exceeds a limit. The stream cannot continue: resume it. */
export class ScreenDecodeError extends Error {
  override readonly name = 'ScreenDecodeError';
}
