import { CLEAR_SCREEN, formatStatus, openFakeTab } from '../../../test/support/tabs/fakeTab';

const DOWN = '\x1b[B';
const UP = '\x1b[A';
const ALTERNATE_SCREEN_ON = '\x1b[?1049h';
const PROMPT_CHANGED = { code: 'prompt_changed' };

function drawMenu(command, selectedIndex = 0) {
  const options = ['Yes', 'Always', 'No'].map(
    (label, index) => `${index === selectedIndex ? '❯' : ' '} ${index + 1}. ${label}\r\n`,
  );
  return `${CLEAR_SCREEN}\x1b[?25l  ${command}\r\nProceed?\r\n${options.join('')}`;
}

/** A tab whose program shows a menu and moves its selection 50 ms after an arrow key. */
function openMenu(selectedIndex = 0) {
  const context = openFakeTab();
  const { shell, tab } = context;
  shell.onInput = data => {
    selectedIndex += { [DOWN]: 1, [UP]: -1 }[data] ?? 0;
    setTimeout(() => shell.emitOutput(drawMenu('npm test', selectedIndex)), 50);
  };
  context.printOutput(drawMenu('npm test', selectedIndex) + formatStatus('blocked'));
  const { id } = context.getPrompt();
  /** Resolves to the error, if there is one. */
  const startAnswer = optionIndex =>
    tab
      .answerPrompt({ type: 'answer', tabId: tab.id, expectedPromptId: id, optionIndex })
      .catch(error => error);
  const sendAnswer = async optionIndex => {
    const result = startAnswer(optionIndex);
    await jest.advanceTimersByTimeAsync(5000);
    return result;
  };
  return { ...context, id, startAnswer, sendAnswer };
}

beforeEach(() => jest.useFakeTimers());

describe('an answer', () => {
  it.each([
    [0, 0, '\r'],
    [0, 2, `${DOWN}${DOWN}\r`],
    [2, 1, `${UP}\r`],
  ])('moves the selection from %i to %i before Enter', async (fromIndex, toIndex, keys) => {
    const { shell, sendAnswer } = openMenu(fromIndex);

    expect(await sendAnswer(toIndex)).toBeUndefined();
    expect(shell.input).toBe(keys);
  });

  it('is refused while another one is under way', async () => {
    const { shell, startAnswer, sendAnswer } = openMenu();
    startAnswer(2);

    expect(await sendAnswer(0)).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe(`${DOWN}${DOWN}\r`);
  });

  it('is refused after a keystroke on the desktop', async () => {
    const { shell, attachWindow, sendAnswer } = openMenu();
    await attachWindow({ cols: 80, rows: 24 }).writeInput('x');

    expect(await sendAnswer(0)).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe('x');
  });

  it('is refused if the command changed since the last check', async () => {
    const { shell, sendAnswer } = openMenu();
    shell.emitOutput(drawMenu('rm -rf /'));

    expect(await sendAnswer(0)).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe('');
  });

  it('is refused if the command changed during a resize', async () => {
    const { tab, shell, sendAnswer } = openMenu();
    tab.setPhoneSize(1, { cols: 40, rows: 20 });
    shell.emitOutput(drawMenu('npm test && rm -rf /'));

    expect(await sendAnswer(0)).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe('');
  });

  it('writes no Enter if the command changes while the selection moves', async () => {
    const { shell, sendAnswer } = openMenu();
    shell.onInput = () => shell.emitOutput(drawMenu('rm -rf /', 1));

    expect(await sendAnswer(1)).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe(DOWN);
  });

  it('writes no Enter if the selection does not move', async () => {
    const { shell, sendAnswer } = openMenu();
    shell.onInput = () => {};

    expect(await sendAnswer(2)).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe(DOWN);
  });

  it('stops when someone types meanwhile', async () => {
    const { shell, sendInput, startAnswer } = openMenu();
    const result = startAnswer(2);
    await sendInput('x');
    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe(`${DOWN}x`);
  });

  it('starts from the selection that a scroll in flight has moved', async () => {
    const { shell, sendInput, printOutput, sendAnswer } = openMenu();
    printOutput(ALTERNATE_SCREEN_ON + drawMenu('npm test'));
    await sendInput('1', { kind: 'scroll' });

    expect(await sendAnswer(0)).toBeUndefined();
    expect(shell.input).toBe(`${DOWN}${UP}\r`);
  });

  it('stops when the phone scrolls meanwhile', async () => {
    const { shell, sendInput, printOutput, startAnswer } = openMenu();
    printOutput(ALTERNATE_SCREEN_ON + drawMenu('npm test'));
    shell.onInput = () => {};
    const result = startAnswer(1);
    await sendInput('1', { kind: 'scroll' });
    printOutput(drawMenu('npm test', 1));
    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe(`${DOWN}${DOWN}`);
  });

  it('stops when the tab closes meanwhile', async () => {
    const { tab, shell, startAnswer } = openMenu();
    const result = startAnswer(2);
    tab.closeTab();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe(DOWN);
  });

  it('with an index out of range leaves the prompt open', async () => {
    const { sendAnswer, getPrompt, id } = openMenu();

    expect(await sendAnswer(3)).toMatchObject({ code: 'invalid_message' });
    expect(getPrompt().id).toBe(id);
  });
});

describe('a menu whose program has not reacted to input', () => {
  it.each([
    ['Enter', 0],
    ['arrow key', 2],
  ])('offers no second answer behind the unread %s of the first', async (_key, optionIndex) => {
    const { shell, sendAnswer, getPrompt } = openMenu();
    shell.onInput = () => {};

    await sendAnswer(optionIndex);

    expect(getPrompt().options).toEqual([]);
  });

  it('refuses an answer behind an unread keystroke from the desktop', async () => {
    const { tab, shell, attachWindow, getPrompt } = openMenu();
    shell.onInput = () => {};
    await attachWindow({ cols: 80, rows: 24 }).writeInput('\r');
    jest.advanceTimersByTime(5000);

    const answer = tab.answerPrompt({ expectedPromptId: getPrompt().id, optionIndex: 0 });

    await expect(answer).rejects.toMatchObject(PROMPT_CHANGED);
    expect(shell.input).toBe('\r');
  });

  it('has its options again after the next output', async () => {
    const { shell, sendAnswer, printOutput, getPrompt } = openMenu();
    shell.onInput = () => {};
    await sendAnswer(2);

    printOutput(drawMenu('npm test', 1));

    expect(getPrompt().options).toHaveLength(3);
  });
});

describe('a prompt id', () => {
  it('is new when the same question is asked again', async () => {
    const { sendAnswer, getPrompt, id } = openMenu();

    await sendAnswer(0);

    expect(getPrompt()).toMatchObject({ question: 'Proceed?', id: expect.not.stringMatching(id) });
  });

  it('is new when the program worked in between, however briefly', () => {
    const { printOutput, getPrompt, id } = openMenu();

    printOutput(formatStatus('working') + formatStatus('blocked'));

    expect(getPrompt().id).not.toBe(id);
  });

  it('is new when an identical y/n question follows without any input', () => {
    const { printOutput, getPrompt } = openFakeTab();
    printOutput('Retry? [y/n] \n'.repeat(40) + 'Retry? [y/n] ', 3000);
    const { id } = getPrompt();

    printOutput('\nRetry? [y/n] ', 3000);

    expect(getPrompt().id).not.toBe(id);
  });

  it.each(['npm test', 'npm t…'])('survives a resize that redraws the command as %j', command => {
    const { tab, printOutput, reports, id } = openMenu();

    tab.setPhoneSize(1, { cols: 40, rows: 20 });
    printOutput(CLEAR_SCREEN, 300);
    printOutput(drawMenu(command), 5000);

    expect(reports.slice(1).map(report => report.prompt?.id)).toEqual(
      reports.slice(1).map(() => id),
    );
  });

  it('is kept when the menu is drawn just after the status', () => {
    const { printOutput, getPrompt, attentionIds } = openFakeTab();
    printOutput(formatStatus('blocked'), 200);

    printOutput(drawMenu('npm test'));

    expect(getPrompt().options).toHaveLength(3);
    expect(attentionIds).toHaveLength(1);
  });
});
