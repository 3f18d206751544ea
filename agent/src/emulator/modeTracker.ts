import type { Terminal } from '@xterm/headless';
import type { XtermInternals } from './xtermInternals';

const MAX_KITTY_STACK_DEPTH = 16;
const KITTY_FLAG_MASK = 0b11111;

export interface TerminalModes {
  readonly isAlternate: boolean;
  readonly isApplicationCursor: boolean;
  readonly isBracketedPaste: boolean;
  readonly isSynchronizedOutput: boolean;
  readonly mouseTracking: 'none' | 'x10' | 'vt200' | 'drag' | 'any';
  /** Mode 1006. */
  readonly isSgrMouse: boolean;
  /** The kitty keyboard protocol's flags; 0 while it is off. */
  readonly kittyFlags: number;
}

type Params = readonly (number | number[])[];

function getParam(params: Params, index: number): number {
  const param = params[index];
  return typeof param === 'number' ? param : 0;
}

/** Adds the modes that xterm does not implement to those that it does. */
export class ModeTracker {
  /** The DECSCUSR parameter; 0 is the terminal's default. */
  cursorStyle = 0;
  modifyOtherKeysLevel = 0;
  /** Each screen has its own stack, which is never empty. Its last entry is in effect. */
  kittyStacks = { normal: [0], alternate: [0] };

  constructor(
    private readonly terminal: Terminal,
    private readonly internals: XtermInternals,
  ) {
    const observeCsi = (
      prefix: string,
      final: string,
      listener: (params: Params) => void,
    ): void => {
      const id = prefix === ' ' ? { intermediates: prefix, final } : { prefix, final };
      terminal.parser.registerCsiHandler(id, params => {
        listener(params);
        return false;
      });
    };
    observeCsi('>', 'u', params => this.pushKittyFlags(getParam(params, 0)));
    observeCsi('<', 'u', params => this.popKittyFlags(getParam(params, 0) || 1));
    observeCsi('=', 'u', params => this.setKittyFlags(getParam(params, 0), getParam(params, 1)));
    observeCsi(' ', 'q', params => (this.cursorStyle = getParam(params, 0)));
    observeCsi('>', 'm', params => {
      if (getParam(params, 0) === 4 || getParam(params, 0) === 0) {
        this.modifyOtherKeysLevel = getParam(params, 1);
      }
    });
    terminal.parser.registerEscHandler({ final: 'c' }, () => {
      this.cursorStyle = 0;
      this.modifyOtherKeysLevel = 0;
      this.kittyStacks = { normal: [0], alternate: [0] };
      internals.showCursor();
      return false;
    });
  }

  getModes(): TerminalModes {
    const { modes, buffer } = this.terminal;
    return {
      isAlternate: buffer.active.type === 'alternate',
      isApplicationCursor: modes.applicationCursorKeysMode,
      isBracketedPaste: modes.bracketedPasteMode,
      isSynchronizedOutput: modes.synchronizedOutputMode,
      mouseTracking: modes.mouseTrackingMode,
      isSgrMouse: this.internals.getMouseEncoding() === 'SGR',
      kittyFlags: this.getKittyStack().at(-1)!,
    };
  }

  private getKittyStack(): number[] {
    return this.kittyStacks[this.terminal.buffer.active.type];
  }

  private pushKittyFlags(flags: number): void {
    const stack = this.getKittyStack();
    stack.push(flags & KITTY_FLAG_MASK);
    if (stack.length > MAX_KITTY_STACK_DEPTH) {
      stack.shift();
    }
  }

  private popKittyFlags(entryCount: number): void {
    const stack = this.getKittyStack();
    stack.length = Math.max(stack.length - entryCount, 0);
    if (stack.length === 0) {
      stack.push(0);
    }
  }

  /** `operation` 2 sets the bits of `flags`, 3 clears them, and any other replaces all bits. */
  private setKittyFlags(flags: number, operation: number): void {
    const stack = this.getKittyStack();
    const current = stack.pop()!;
    const next = operation === 2 ? current | flags : operation === 3 ? current & ~flags : flags;
    stack.push(next & KITTY_FLAG_MASK);
  }
}
