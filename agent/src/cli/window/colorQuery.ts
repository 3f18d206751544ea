import type { TerminalColors } from '../../emulator/queryResponder';

/** Asks the window for its text and background colours, so that programs in the tab suit its theme. */
export const COLOR_QUERY = '\x1b]10;?\x1b\\\x1b]11;?\x1b\\';

const COLOR_REPLY_PATTERN = /\x1b\](10|11);rgba?:([\da-f/]+)(?:\x07|\x1b\\)/gi;
const INCOMPLETE_REPLY_PATTERN = /\x1b\]1[01]?(;[\da-frg:/]{0,32}\x1b?)?$/i;

/** Each channel has 1 to 4 hex digits, as in `ffff/8080/0000`. */
function parseColor(channels: string): number {
  return channels
    .split('/')
    .slice(0, 3)
    .reduce((color, digits) => color * 256 + parseInt(digits.repeat(2).slice(0, 2), 16), 0);
}

/** Separates the replies to `COLOR_QUERY` from what the user types. */
export class ColorReplyReader {
  private readonly colorsByCode = new Map<string, number>();
  private heldText = '';

  constructor(private readonly onColors: (colors: TerminalColors) => void) {}

  removeReplies(chunk: Buffer): Buffer {
    const text = (this.heldText + chunk.toString('latin1')).replace(
      COLOR_REPLY_PATTERN,
      (_reply, code, channels) => {
        this.recordColor(code, parseColor(channels));
        return '';
      },
    );
    this.heldText = INCOMPLETE_REPLY_PATTERN.exec(text)?.[0] ?? '';
    return Buffer.from(text.slice(0, text.length - this.heldText.length), 'latin1');
  }

  private recordColor(code: string, color: number): void {
    this.colorsByCode.set(code, color);
    const foreground = this.colorsByCode.get('10');
    const background = this.colorsByCode.get('11');
    if (foreground !== undefined && background !== undefined) {
      this.onColors({ foreground, background });
    }
  }
}
