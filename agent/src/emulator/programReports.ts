import type { Terminal } from '@xterm/headless';

const PROGRAM_STATUSES = ['working', 'idle', 'done', 'blocked', 'error', 'clear'] as const;
const MAX_TITLE_LENGTH = 1024;

/** The `state` of an OSC 7501 report, such as `state=blocked:kind=permission:app=codex`. */
export type ProgramStatus = (typeof PROGRAM_STATUSES)[number];

export interface ProgramReportListener {
  onTitle(title: string): void;
  onStatus(status: ProgramStatus): void;
}

export function observeProgramReports(terminal: Terminal, listener: ProgramReportListener): void {
  terminal.onTitleChange(title => listener.onTitle(title.slice(0, MAX_TITLE_LENGTH)));
  terminal.parser.registerOscHandler(7501, data => {
    const state = /(?:^|:)state=([^:]*)/.exec(data)?.[1];
    const status = PROGRAM_STATUSES.find(name => name === state);
    if (status) {
      listener.onStatus(status);
    }
    return false;
  });
}
