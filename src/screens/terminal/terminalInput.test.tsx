import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTab } from '../../../test/fakeRelay/records';
import { createJpeg } from '../../../test/support/createJpeg';
import { renderTerminal } from '../../../test/support/renderTerminal';
import { clearDrafts } from '../../store/draftStore';

beforeEach(clearDrafts);

describe('keypad', () => {
  test('each key sends its name', async () => {
    const terminal = await renderTerminal();
    const keysByLabel = {
      Esc: 'escape',
      Tab: 'tab',
      'Shift+Tab': 'shift_tab',
      'Ctrl+C': 'interrupt',
      'Left arrow': 'left',
      'Up arrow': 'up',
      'Down arrow': 'down',
      'Right arrow': 'right',
      Newline: 'newline',
      Enter: 'enter',
    };

    Object.keys(keysByLabel).forEach(label => fireEvent.press(screen.getByLabelText(label)));

    expect(terminal.getInputs()).toEqual(
      Object.values(keysByLabel).map(data => ({ kind: 'key', data })),
    );
  });

  test('a held arrow repeats', async () => {
    const terminal = await renderTerminal();

    fireEvent(screen.getByLabelText('Down arrow'), 'longPress');

    await waitFor(() => expect(terminal.getInputs().length).toBeGreaterThan(2));
  });

  test.each([
    ['Ctrl+R', '\x12'],
    ['Ctrl+\\', '\x1c'],
    ['Ctrl+_', '\x1f'],
  ])('the sheet sends %s', async (label, data) => {
    const terminal = await renderTerminal();

    await terminal.pressControl('More keys');
    await terminal.pressControl(label);

    expect(terminal.getInputs()).toEqual([{ kind: 'raw', data }]);
  });

  test('a key while reconnecting is refused with a toast', async () => {
    const terminal = await renderTerminal();
    terminal.relay.isReachable = false;
    act(() => terminal.relay.dropSocket());

    await terminal.pressControl('Enter');

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(terminal.getInputs()).toEqual([]);
  });

  test('Launch cmd is disabled without a launch command', async () => {
    await renderTerminal();

    expect(screen.getByLabelText('Launch cmd')).toBeDisabled();
  });

  test('Launch cmd inserts the command without Enter', async () => {
    const terminal = await renderTerminal({ tabs: [createTab({ launchCommand: 'codex' })] });

    await terminal.pressControl('Launch cmd');

    expect(terminal.getInputs()).toEqual([{ kind: 'text', data: 'codex' }]);
  });
});

describe('text field', () => {
  test("an input method's intermediate text is never sent", async () => {
    const terminal = await renderTerminal();

    ['n', 'ni h', 'ni hao', '你好'].forEach(terminal.typeDraft);
    await terminal.pressControl('Send');

    expect(terminal.getInputs()).toEqual([{ kind: 'text', data: '你好' }]);
  });

  test('the keyboard may not capitalize, correct or curl a command', async () => {
    await renderTerminal();

    expect(screen.getByLabelText('Message').props).toMatchObject({
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
      smartInsertDelete: false,
    });
  });

  test('the draft stays until the agent acknowledges it', async () => {
    const terminal = await renderTerminal();
    terminal.typeDraft('git status');

    await terminal.pressControl('Send');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('git status');
    await terminal.acknowledgeInput();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('text typed during a send is kept', async () => {
    const terminal = await renderTerminal();
    terminal.typeDraft('git');
    await terminal.pressControl('Send');

    terminal.typeDraft('git status');
    await terminal.acknowledgeInput();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(' status');
  });

  test('a draft that is sent again after a reconnect keeps its inputId', async () => {
    const terminal = await renderTerminal();
    terminal.typeDraft('deploy');
    await terminal.pressControl('Send');
    await act(async () => terminal.relay.dropSocket());
    await terminal.setPhase('inactive');
    await terminal.setPhase('active');

    await terminal.pressControl('Send');

    const [firstInput, secondInput] = terminal.relay.getMessages('input');
    expect(secondInput).toMatchObject({ data: 'deploy', inputId: firstInput.inputId });
  });
});

describe('paste', () => {
  test('clipboard text is sent as a paste', async () => {
    const terminal = await renderTerminal();
    terminal.device.clipboard.setText('one\ntwo');

    await terminal.pressControl('Paste');

    expect(terminal.getInputs()).toEqual([{ kind: 'paste', data: 'one\ntwo' }]);
  });

  test('more than 100 KB is sent only after confirmation', async () => {
    const terminal = await renderTerminal();
    terminal.device.clipboard.setText('x'.repeat(150 * 1024));

    await terminal.pressControl('Paste');
    expect(await screen.findByText('Send 150 KB of text?')).toBeOnTheScreen();
    expect(terminal.getInputs()).toEqual([]);
    await terminal.pressControl('Send it all');

    expect(terminal.getInputs()).toHaveLength(1);
  });

  test('several lines ask first while bracketed paste is off', async () => {
    const terminal = await renderTerminal({ screenFields: { isBracketedPaste: false } });
    terminal.device.clipboard.setText('one\ntwo');

    await terminal.pressControl('Paste');

    expect(await screen.findByText('Send text with line breaks?')).toBeOnTheScreen();
    expect(terminal.getInputs()).toEqual([]);
  });
});

describe('images', () => {
  test('denied photo access leads to the system settings', async () => {
    const terminal = await renderTerminal();
    terminal.device.imagePicker.isDenied = true;

    await terminal.pressControl('Attach images');
    await terminal.pressControl('Open Settings');

    expect(terminal.device.systemLinks.openSettingsCount).toBe(1);
  });

  test('an upload that loses its connection says that it was not sent', async () => {
    const terminal = await renderTerminal();
    terminal.device.imagePicker.setSelection([{ fileName: 'a.jpg', bytes: createJpeg(1000) }]);
    await terminal.pressControl('Attach images');
    await screen.findByText(/^Sending/);

    act(() => terminal.relay.dropSocket());

    expect(await screen.findByText('Not sent: the connection dropped.')).toBeOnTheScreen();
  });

  test('a file of another type names the cause and offers no Retry', async () => {
    const terminal = await renderTerminal();
    terminal.device.imagePicker.setSelection([{ fileName: 'a.gif', bytes: Buffer.from('GIF89a') }]);

    await terminal.pressControl('Attach images');

    expect(await screen.findByText(/^Only JPEG, PNG, HEIC and WebP/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Retry')).not.toBeOnTheScreen();
  });
});
