import type { AnswerMessage, InputMessage } from '@roamtab/protocol';

import type { Emulator } from '../emulator';
import { encodeInput, encodeKey, encodePaste, ENTER, type InputModes } from '../input/encodeInput';
import { InputLedger } from '../input/inputLedger';
import { InputWriter } from '../input/inputWriter';
import { isUserInput } from '../input/userInput';
import type { ShellProcess } from '../platform/shell/shellProcess';
import {
  writeAnswer,
  createPromptChangedError,
  waitForRedraw,
  type AnswerTarget,
} from '../prompts/answerPrompt';
import { RequestError } from '../requestError';
import type { TabMonitor } from '../state/tabMonitor';
import type { ScreenPublisher } from '../streams';

const KILL_LINE = '\x15';
/** A scroll arrives as arrow keys or wheel reports, which can move a menu's selection. */
const SCROLL_REDRAW_MS = 500;

interface TabParts {
  shell: ShellProcess;
  emulator: Emulator;
  monitor: TabMonitor;
  publisher: ScreenPublisher;
}

/** Everything that is written to a tab's PTY. */
export class TabInput {
  private readonly ledger = new InputLedger();
  private readonly writer: InputWriter;
  private userInputCount = 0;
  private scrolledAtMs = -Infinity;
  private isDisposed = false;

  constructor(private readonly parts: TabParts) {
    this.writer = new InputWriter(parts.shell);
    parts.emulator.on('reply', data => this.writer.writeReply(data));
  }

  /** Calls `onTyping` first, unless the input is a repeat, a report or a scroll. */
  writeFromPhone(peerId: number, input: InputMessage, onTyping: () => void): void {
    this.ledger.acceptInput(peerId, input, () => {
      const kind = input.kind ?? 'raw';
      const data = encodeInput(kind, input.data, this.getModes());
      const isTyping = kind !== 'scroll' && isUserInput(data);
      if (isTyping) {
        onTyping();
      }
      this.writer.writeFromPhone(data, kind === 'text' || kind === 'paste' || kind === 'path');
      this.parts.publisher.recordInput();
      if (isTyping) {
        this.recordUserInput();
      } else if (kind === 'scroll' && data !== '') {
        this.scrolledAtMs = performance.now();
      }
    });
  }

  /** Calls `onTyping` first, unless `data` holds only reports. */
  async writeFromWindow(data: string | Uint8Array, onTyping: () => void): Promise<void> {
    const isTyping = isUserInput(Buffer.from(data).toString('latin1'));
    if (isTyping) {
      onTyping();
    }
    const written = this.writer.writeNow(data);
    if (isTyping) {
      this.recordUserInput();
    }
    await written;
  }

  typeCommand(command: string): void {
    // Keys typed during a slow profile would otherwise become the start of the command.
    const prefix = this.userInputCount > 0 ? KILL_LINE : '';
    void this.writer.writeNow(prefix + encodePaste(command, this.getModes()) + ENTER);
    this.parts.monitor.recordInput();
  }

  async answerPrompt({ expectedPromptId, optionIndex }: AnswerMessage): Promise<void> {
    const { monitor } = this.parts;
    if (this.isRedrawPending()) {
      await waitForRedraw(() => !this.isRedrawPending() || null);
    }
    const prompt =
      this.isDisposed || this.isRedrawPending() ? null : monitor.findOpenPrompt(expectedPromptId);
    if (!prompt) {
      throw createPromptChangedError();
    }
    if (optionIndex >= prompt.options.length) {
      throw new RequestError(
        'invalid_message',
        `optionIndex is ${optionIndex}, but the prompt has ${prompt.options.length} options`,
      );
    }
    // Invalidates the prompt id, so that a second answer is refused while this one is under way.
    this.recordUserInput();
    await writeAnswer(this.createAnswerTarget(), prompt, optionIndex);
  }

  removePeer(peerId: number): void {
    this.ledger.removePeer(peerId);
  }

  dispose(): void {
    this.isDisposed = true;
    this.writer.dispose();
  }

  private getModes(): InputModes {
    const { emulator } = this.parts;
    return { ...emulator.getModes(), cols: emulator.cols, rows: emulator.rows };
  }

  private isRedrawPending(): boolean {
    return (
      this.parts.monitor.isResizing || performance.now() - this.scrolledAtMs < SCROLL_REDRAW_MS
    );
  }

  private recordUserInput(): void {
    this.userInputCount += 1;
    this.parts.monitor.recordInput();
  }

  private createAnswerTarget(): AnswerTarget {
    const { shell, emulator, monitor, publisher } = this.parts;
    const { userInputCount, scrolledAtMs } = this;
    const { cols, rows } = emulator;
    const { groupId } = monitor.foreground;
    const writeText = (text: string): void => {
      void this.writer.writeNow(text);
      publisher.recordInput();
      monitor.recordInput();
    };
    return {
      readScreen: () =>
        this.isDisposed ||
        this.userInputCount !== userInputCount ||
        this.scrolledAtMs !== scrolledAtMs ||
        monitor.readForeground().groupId !== groupId
          ? null
          : monitor.readScreenText(),
      wasResized: () => emulator.cols !== cols || emulator.rows !== rows,
      readIsCanonical: () => shell.readIsCanonical(),
      writeKey: name => writeText(encodeKey(name, this.getModes())),
      writeText,
    };
  }
}
