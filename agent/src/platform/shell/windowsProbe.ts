import type { Foreground, ProcessProbe } from './shellProcess';

/** Runs after the user's profile, and prefixes their prompt with OSC 9;9, the directory report. */
export const POWERSHELL_PROMPT_HOOK = [
  '$global:RoamtabUserPrompt = $function:prompt',
  'function global:prompt { $text = & $global:RoamtabUserPrompt',
  '"$([char]27)]9;9;$($PWD.ProviderPath)$([char]7)$text" }',
].join('\n');

const DIRECTORY_REPORT_PATTERN = /\x1b\]9;9;"?([^"\x07\x1b]*)"?(?:\x07|\x1b\\)/g;
/** Holds a report that is split over two chunks. */
const MAX_PENDING_LENGTH = 4200;

/**
 * A Windows console has no foreground process group. The shell counts as the foreground from its
 * prompt until the next Enter.
 */
export class WindowsProbe implements ProcessProbe {
  private commandCount = 0;
  private isAtPrompt = true;
  private directory: string | null = null;
  private pendingOutput = '';

  constructor(private readonly shellName: string) {}

  recordOutput(data: string): void {
    const output = this.pendingOutput + data;
    let endIndex = 0;
    for (const match of output.matchAll(DIRECTORY_REPORT_PATTERN)) {
      this.isAtPrompt = true;
      this.directory = match[1] || this.directory;
      endIndex = match.index + match[0].length;
    }
    this.pendingOutput = output.slice(endIndex).slice(-MAX_PENDING_LENGTH);
  }

  recordInput(bytes: Buffer): void {
    if (this.isAtPrompt && bytes.includes('\r')) {
      this.isAtPrompt = false;
      this.commandCount += 1;
    }
  }

  getForeground(): Foreground {
    return {
      groupId: this.isAtPrompt ? 0 : this.commandCount,
      name: this.shellName,
      isShell: this.isAtPrompt,
    };
  }

  getDirectory(): string | null {
    return this.directory;
  }
}
