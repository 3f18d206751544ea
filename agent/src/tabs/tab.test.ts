import { zTabReport } from '@roamtab/protocol';

import { BRACKETED_PASTE_ON, formatStatus, openFakeTab } from '../../../test/support/tabs/fakeTab';
import { DESKTOP_ACTIVE_MS } from './sizeArbiter';

const formatTitle = title => `\x1b]0;${title}\x07`;

beforeEach(() => jest.useFakeTimers());

describe('the title', () => {
  it.each([
    ['⠹ Fix tests', 'Fix tests'],
    ['✳ Fix tests', 'Fix tests'],
    ['✋  Action Required    ', 'Action Required'],
    ['[ ! ] Action Required', 'Action Required'],
    ['/ Building', 'Building'],
    ['/srv/app', '/srv/app'],
    ['[2] 修复测试', '[2] 修复测试'],
    ['⠹', 'tool'],
  ])('%j is reported as %j', (title, expected) => {
    const { tab, printOutput } = openFakeTab();

    printOutput(formatTitle(title));

    expect(tab.toReport().title).toBe(expected);
  });

  it('ends with the program that set it', () => {
    const { tab, shell, printOutput } = openFakeTab();
    printOutput(formatTitle('Fix tests'));

    shell.returnToShell();
    printOutput('$ ');

    expect(tab.toReport().title).toBe('bash');
  });
});

describe('reports', () => {
  it('follow a spinner only with the activity time, every 30 s', () => {
    const { printOutput, reports } = openFakeTab();

    for (let index = 0; index < 650; index++) {
      const frame = '⠋⠙⠹'[index % 3];
      printOutput(`${formatTitle(`${frame} tool`)}\r${frame} Working`);
    }

    expect(reports).toHaveLength(3);
  });

  it('of constant changes come once a second, and end with the last', () => {
    const { printOutput, reports } = openFakeTab();

    for (let percent = 1; percent <= 100; percent++) {
      printOutput(formatTitle(`${percent}%`));
    }
    jest.advanceTimersByTime(1000);

    expect(reports.length).toBeLessThanOrEqual(17);
    expect(reports.at(-1).title).toBe('100%');
  });

  it('of a prompt are not delayed by earlier changes', () => {
    const { printOutput, reports } = openFakeTab();
    for (let percent = 1; percent <= 15; percent++) {
      printOutput(formatTitle(`${percent}%`));
    }

    printOutput(formatStatus('done'));

    expect(reports.at(-1).state).toBe('waiting');
  });

  it('stop while a tab is idle', () => {
    const { printOutput, reports } = openFakeTab();
    printOutput('output', 60_000);
    const reportCount = reports.length;

    jest.advanceTimersByTime(3_600_000);

    expect(reports).toHaveLength(reportCount);
  });

  it('stay valid whatever the program and the user supply', () => {
    const { tab, shell, printOutput } = openFakeTab({ launchCommand: 'echo \0\ud800' });
    shell.directory = `/${'😀'.repeat(5000)}`;
    printOutput(
      `${formatTitle(`a${'😀'.repeat(300)}`)}${'long line '.repeat(900)}\nGo? [y/n] `,
      3000,
    );

    const report = zTabReport.parse(tab.toReport());

    expect(JSON.stringify(report)).not.toMatch(/\\u0000|\\ud[89a-f]/);
    expect(report.title.length).toBeLessThanOrEqual(255);
    expect(report.prompt.contextLines.at(-1)).toMatch(/…$/);
  });
});

describe('attention', () => {
  it('is announced once per prompt', async () => {
    const { printOutput, sendInput, attentionIds } = openFakeTab();
    printOutput(formatStatus('done'), 100_000);
    expect(attentionIds).toHaveLength(1);

    await sendInput('\r');
    printOutput(formatStatus('done'), 100_000);

    expect(new Set(attentionIds).size).toBe(2);
  });

  it('is not repeated for each second of a countdown', () => {
    const { printOutput, attentionIds } = openFakeTab();
    printOutput(formatStatus('blocked'));

    for (let seconds = 30; seconds > 10; seconds--) {
      printOutput(`\rRestart in ${seconds} s? [y/n] `, 1000);
    }

    expect(attentionIds).toHaveLength(1);
  });

  it('is held until the desktop is idle', () => {
    const { tab, printOutput, attachWindow, attentionIds, getPrompt } = openFakeTab();
    attachWindow();
    printOutput(formatStatus('done'), DESKTOP_ACTIVE_MS - 1);
    expect(tab.attentionPromptId).toBeNull();

    jest.advanceTimersByTime(1);

    expect(attentionIds).toEqual([getPrompt().id]);
  });

  it('is released when the active window detaches', () => {
    const { printOutput, attachWindow, attentionIds } = openFakeTab();
    const window = attachWindow();
    printOutput(formatStatus('done'));

    window.dispose();

    expect(attentionIds).toHaveLength(1);
  });

  it('is dropped if the tab stops waiting before the desktop is idle', () => {
    const { printOutput, attachWindow, attentionIds } = openFakeTab();
    attachWindow();
    printOutput(formatStatus('done'));

    printOutput(formatStatus('working'), 2 * DESKTOP_ACTIVE_MS);

    expect(attentionIds).toEqual([]);
  });
});

it.each([0, 1, 2])('answers a query once with %i windows attached', windowCount => {
  const { shell, printOutput, attachWindow } = openFakeTab();
  Array.from({ length: windowCount }, () => attachWindow());

  printOutput('\x1b[6n');

  expect(shell.input).toBe('\x1b[1;1R');
});

it('erases keys typed during a slow profile before the launch command', async () => {
  const { shell, printOutput, sendInput } = openFakeTab({
    isProgramRunning: false,
    launchCommand: 'ls',
  });
  await sendInput('x');

  printOutput(`${BRACKETED_PASTE_ON}$ `, 20_000);

  expect(shell.input).toBe('x\x15\x1b[200~ls\x1b[201~\r');
});

it('leaves no timer behind when it closes', async () => {
  jest.clearAllTimers();
  const { tab, printOutput, sendInput, attachWindow } = openFakeTab();
  const window = attachWindow();
  printOutput(formatStatus('done'));
  await sendInput('text', { kind: 'text' });

  tab.closeTab();
  window.dispose();

  expect(jest.getTimerCount()).toBe(0);
});
