import type { Terminal } from '@xterm/headless';

const PROGRAM_STATES = ['working', 'idle', 'done', 'blocked', 'error', 'clear'] as const;
const MAX_TITLE_LENGTH = 1024;
const MAX_REPORT_LENGTH = 16_384;

/** An OSC 7501 report, such as `state=blocked:kind=permission:app=codex`. */
export interface ProgramStatus {
  readonly state: (typeof PROGRAM_STATES)[number];
  /** All of its keys and values. */
  readonly fields: ReadonlyMap<string, string>;
}

export interface ProgramReportListener {
  onTitle(title: string): void;
  onStatus(status: ProgramStatus): void;
  onDirectory(url: string): void;
  onShellMark(mark: string): void;
}

function parseStatus(data: string): ProgramStatus | null {
  const fields = new Map(
    [...data.matchAll(/(?:^|:)(\w+)=([^:]*)/g)].map(match => [match[1]!, match[2]!]),
  );
  const state = PROGRAM_STATES.find(name => name === fields.get('state'));
  return state ? { state, fields } : null;
}

export function observeProgramReports(terminal: Terminal, listener: ProgramReportListener): void {
  const observeOsc = (code: number, handleData: (data: string) => void): void => {
    terminal.parser.registerOscHandler(code, data => {
      if (data.length <= MAX_REPORT_LENGTH) {
        handleData(data);
      }
      return false;
    });
  };
  terminal.onTitleChange(title => listener.onTitle(title.slice(0, MAX_TITLE_LENGTH)));
  observeOsc(7, url => listener.onDirectory(url));
  observeOsc(133, data => listener.onShellMark(data.charAt(0)));
  observeOsc(7501, data => {
    const status = parseStatus(data);
    if (status) {
      listener.onStatus(status);
    }
  });
}
