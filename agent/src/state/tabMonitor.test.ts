import {
  BRACKETED_PASTE_OFF,
  BRACKETED_PASTE_ON,
  formatStatus,
  openFakeTab,
} from '../../../test/support/tabs/fakeTab';

const QUIET_MS = 2100;

beforeEach(() => jest.useFakeTimers());

describe('a reported status', () => {
  it.each([
    ['working', 'running'],
    ['idle', 'waiting'],
    ['done', 'waiting'],
    ['blocked', 'waiting'],
    ['error', 'waiting'],
  ])('%s makes the tab %s', (status, state) => {
    const { printOutput, getState } = openFakeTab();

    printOutput(formatStatus(status));

    expect(getState()).toBe(state);
  });

  it('overrides a screen that looks idle until it is cleared', () => {
    const { printOutput, getState } = openFakeTab();
    printOutput(`${BRACKETED_PASTE_ON}> ${formatStatus('working')}`, 10_000);
    expect(getState()).toBe('running');

    printOutput(formatStatus('clear'));

    expect(getState()).toBe('waiting');
  });

  it('is not inherited by the next program', () => {
    const { shell, printOutput, getState } = openFakeTab();
    printOutput(formatStatus('done'));

    shell.startProgram('sleep');
    jest.advanceTimersByTime(10_000);

    expect(getState()).toBe('running');
  });
});

describe('input', () => {
  it('clears the marker at once, for 2 s', async () => {
    const { printOutput, sendInput, reports, getState } = openFakeTab();
    printOutput(formatStatus('idle'));

    await sendInput('a');
    expect(reports.at(-1)).toMatchObject({ state: 'running', prompt: null, waitingSince: null });

    jest.advanceTimersByTime(QUIET_MS);
    expect(getState()).toBe('waiting');
  });

  it('that only scrolls keeps the marker', async () => {
    const { printOutput, sendInput, getState } = openFakeTab();
    printOutput(`\x1b[?1049h${formatStatus('idle')}`);

    await sendInput('-3', { kind: 'scroll' });

    expect(getState()).toBe('waiting');
  });

  it("that is a window's focus report keeps the marker", async () => {
    const { printOutput, attachWindow, getState } = openFakeTab();
    const window = attachWindow();
    printOutput(formatStatus('idle'));

    await window.writeInput('\x1b[I');

    expect(getState()).toBe('waiting');
  });
});

describe('an unchanged screen', () => {
  it.each([
    ['an editor', `${BRACKETED_PASTE_ON}Ask anything`, 'waiting'],
    ['a busy editor', `${BRACKETED_PASTE_ON}Thinking (esc to interrupt)\n> `, 'running'],
    ['a blank editor', BRACKETED_PASTE_ON, 'running'],
    ['a line prompt', 'Password: ', 'waiting'],
    ['a line prompt in Chinese', '请输入密码：', 'waiting'],
    ['an unterminated line', 'Linking... ', 'running'],
    ['check boxes', '❯◯ Lint\n ◯ Test\n↑↓ navigate • space select • ⏎ submit', 'waiting'],
    ['a server', 'ready\npress h + enter to show help\n', 'running'],
    ['a pause', 'Press [Enter] to continue...', 'waiting'],
    ['a pause that has ended', 'Press [Enter] to continue...\n', 'running'],
    ['a prompt library', '? Project name ', 'waiting'],
    ['a prompt library with a default', '? Project name › my-app\x1b[6D', 'waiting'],
    ['a question with a default', 'package name: (app) ', 'waiting'],
    ['a question with a default in brackets', 'Port [8080] ', 'waiting'],
    ['a debugger', '(Pdb) ', 'waiting'],
    ['a download', '0% [Connecting to deb.example.org] ', 'running'],
    ['a progress bar', 'Downloading [=====>      ] ', 'running'],
    ['a step counter', 'Building [12/80] ', 'running'],
    ['a pager', 'text\n\x1b[7m(END)\x1b[0m', 'waiting'],
    ['a pager that follows a file', '\x1b[7mWaiting for data... (interrupt to abort)', 'running'],
  ])('of %s has the expected state', (_name, output, state) => {
    const { printOutput, getState } = openFakeTab();

    printOutput(output, QUIET_MS);

    expect(getState()).toBe(state);
  });

  it('is running for its first 2 s', () => {
    const { printOutput, getState } = openFakeTab();

    printOutput('Password: ', 1900);

    expect(getState()).toBe('running');
  });

  it('keeps its marker and its id through the redraw after a resize', () => {
    const { tab, printOutput, getPrompt } = openFakeTab();
    printOutput(`${BRACKETED_PASTE_ON}wide layout`, QUIET_MS);
    const { id } = getPrompt();

    tab.setPhoneSize(1, { cols: 40, rows: 20 });
    printOutput('\x1b[2J', 300);
    printOutput('narrow layout', 5000);

    expect(getPrompt().id).toBe(id);
  });
});

it('waits at a menu while a clock ticks below it', () => {
  const { printOutput, getState } = openFakeTab();
  printOutput('\x1b[?25lProceed?\n❯ 1. Yes\n  2. No\n\n');

  for (let seconds = 0; seconds < 3; seconds++) {
    printOutput(`\resc to cancel, ${seconds}s`, 1000);
  }

  expect(getState()).toBe('waiting');
});

describe('a shell in the foreground', () => {
  it.each([
    ['its prompt', [`${BRACKETED_PASTE_ON}[me@host] > `], 'exited'],
    ['a draft', [`${BRACKETED_PASTE_ON}$ echo "sure? [y/n] `], 'exited'],
    ['its prompt without bracketed paste', ['me@host: '], 'exited'],
    ['read', [`${BRACKETED_PASTE_ON}$ `, `${BRACKETED_PASTE_OFF}\nName: `], 'waiting'],
  ])('at %s has the expected state', (_name, outputs, state) => {
    const { printOutput, getState } = openFakeTab({ isProgramRunning: false });

    outputs.forEach(output => printOutput(output, QUIET_MS));

    expect(getState()).toBe(state);
  });
});

it("shows a chat tool's last answer, not its input box", () => {
  const { printOutput, getPrompt } = openFakeTab();
  const rule = '─'.repeat(80);

  printOutput(
    `\x1b[?25l> Fix it\n● Fixed.\n\n${rule}\n> \n${rule}\n? for shortcuts${formatStatus('done')}`,
  );

  expect(getPrompt()).toMatchObject({ isQuestion: false, contextLines: ['● Fixed.'], options: [] });
});

it('shows the end of a dialog whose options cannot be read', () => {
  const { printOutput, getPrompt } = openFakeTab();

  printOutput(`\x1b[?25lWhich?\n❯ 1. [ ] Lint\n  2. [x] Test${formatStatus('blocked')}`);

  expect(getPrompt()).toMatchObject({
    isQuestion: true,
    contextLines: ['Which?', '❯ 1. [ ] Lint', '  2. [x] Test'],
    options: [],
  });
});
