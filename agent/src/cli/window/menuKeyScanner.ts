const PASTE_START = '\x1b[200~';
const PASTE_END = '\x1b[201~';
const CTRL_MODIFIER = 4;
/** Caps Lock and Num Lock, which the kitty keyboard protocol reports as modifiers. */
const LOCK_MODIFIERS = 64 | 128;
const RELEASE_EVENT = '3';

/** A CSI sequence with numeric parameters, or one control character other than ESC. */
const TOKEN_PATTERN = /\x1b\[[\d:;]*[u~]|[\x00-\x1a\x1c-\x1f]/g;
/** `CSI code[:shifted[:base layout]] ; modifiers[:event] [; text] u` */
const KITTY_KEY_PATTERN = /^\x1b\[(\d+)(?::\d*(?::(\d+))?)?;(\d+)(?::(\d+))?(?:;[\d:]*)?u$/;
/** No key produces this by itself, so holding it delays nothing that the user typed. */
const INCOMPLETE_SEQUENCE_PATTERN = /\x1b\[[\d:;]{1,32}$/;

export interface ScanResult {
  /** What to forward to the tab. */
  input: Buffer;
  /** What followed the menu key, or null if it was not pressed. */
  bytesAfterKey: Buffer | null;
}

/** Finds the menu key in a window's input, in each encoding that a program can turn on. */
export class MenuKeyScanner {
  private readonly keyCode: number;
  private heldText = '';
  private isInPaste = false;

  /** `menuKey` has the form `ctrl+x`. */
  constructor(menuKey: string) {
    this.keyCode = menuKey.charCodeAt(menuKey.length - 1);
  }

  get controlCharacter(): string {
    return String.fromCharCode(this.keyCode & 0x1f);
  }

  scanChunk(chunk: Buffer): ScanResult {
    // Latin-1 maps bytes to characters one to one, so input that is not UTF-8 survives.
    const text = this.heldText + chunk.toString('latin1');
    this.heldText = '';
    for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
      if (token === PASTE_START || token === PASTE_END) {
        this.isInPaste = token === PASTE_START;
      } else if (!this.isInPaste && this.isMenuKey(token)) {
        return {
          input: Buffer.from(text.slice(0, index), 'latin1'),
          bytesAfterKey: Buffer.from(text.slice(index + token.length), 'latin1'),
        };
      }
    }
    // Within a paste, even a lone ESC can be the start of its end marker.
    const holdPattern = this.isInPaste ? /\x1b(\[\d{0,3})?$/ : INCOMPLETE_SEQUENCE_PATTERN;
    this.heldText = holdPattern.exec(text)?.[0] ?? '';
    const input = Buffer.from(text.slice(0, text.length - this.heldText.length), 'latin1');
    return { input, bytesAfterKey: null };
  }

  private isMenuKey(token: string): boolean {
    // The second form is xterm's modifyOtherKeys, which vim turns on.
    if (token === this.controlCharacter || token === `\x1b[27;5;${this.keyCode}~`) {
      return true;
    }
    const [, code, baseLayoutCode, modifiers, event] = KITTY_KEY_PATTERN.exec(token) ?? [];
    // On a non-Latin layout, the key is known by its position on the base layout.
    const effectiveCode = Number(code) > 0x7f ? Number(baseLayoutCode) : Number(code);
    return (
      effectiveCode === this.keyCode &&
      ((Number(modifiers) - 1) & ~LOCK_MODIFIERS) === CTRL_MODIFIER &&
      event !== RELEASE_EVENT
    );
  }
}
