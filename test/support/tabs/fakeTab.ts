import { TabRegistry } from '../../../agent/src/tabs/tabRegistry';
import { FakeShell } from '../../../dev/replay/fakeShell';

const PEER_ID = 1;
export const BRACKETED_PASTE_ON = '\x1b[?2004h';
export const BRACKETED_PASTE_OFF = '\x1b[?2004l';
export const CLEAR_SCREEN = '\x1b[H\x1b[2J';

export function formatStatus(state) {
  return `\x1b]7501;state=${state}\x1b\\`;
}

/** A real tab on a fake shell. Needs Jest's fake timers. */
export function openFakeTab({ isProgramRunning = true, ...options } = {}) {
  const shell = new FakeShell();
  if (isProgramRunning) {
    shell.startProgram('tool');
  }
  const registry = new TabRegistry(() => shell);
  const reports = [];
  const attentionIds = [];
  registry.on('report', report => reports.push(report));
  registry.on('attention', (_tabId, promptId) => attentionIds.push(promptId));
  const tab = registry.openTab({ cwd: '/project', size: { cols: 80, rows: 24 }, ...options });
  return {
    tab,
    shell,
    registry,
    reports,
    attentionIds,
    /** Writes output, with LF as a line break, and lets `durationMs` pass. */
    printOutput(output, durationMs = 100) {
      shell.emitOutput(output.replaceAll('\n', '\r\n'));
      jest.advanceTimersByTime(durationMs);
    },
    sendInput: (data, fields = {}, peerId = PEER_ID) =>
      tab.writeFromPhone(peerId, { type: 'input', tabId: tab.id, data, ...fields }),
    attachWindow: (size = { cols: 120, rows: 40 }) =>
      tab.attachWindow({ size, onOutput: () => {}, onClose: () => {} }),
    getState: () => tab.toReport().state,
    getPrompt: () => tab.toReport().prompt,
  };
}
