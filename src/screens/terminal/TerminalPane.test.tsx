import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  COMPUTER_ID,
  createComputer,
  createTab,
  createWaitingTab,
  OTHER_TAB_ID,
  PROMPT_ID,
  TAB_ID,
} from '../../../test/fakeRelay/records';
import { renderTerminal } from '../../../test/support/renderTerminal';

test("the first resume carries the phone's size", async () => {
  const { relay } = await renderTerminal();

  expect(relay.getMessages('resume')).toMatchObject([
    { tabId: TAB_ID, cols: expect.any(Number), rows: expect.any(Number) },
  ]);
});

test('the layout passes of a rotation send one resize, with the last size', async () => {
  const { relay } = await renderTerminal();

  for (const layout of [
    { width: 832, height: 90 },
    { width: 738, height: 250 },
  ]) {
    fireEvent(screen.getByTestId('terminal-view'), 'layout', { nativeEvent: { layout } });
  }

  await waitFor(() => expect(relay.getLastMessage('resize').rows).toBeGreaterThan(10));
  expect(relay.getMessages('resize')).toHaveLength(1);
});

test('a dropped socket shows the banner with the attempt', async () => {
  const { relay } = await renderTerminal();

  act(() => relay.dropSocket());

  expect(screen.getByText('Reconnecting (attempt 1)')).toBeOnTheScreen();
});

test('going to the background closes the stream, which returns the size to the desktop', async () => {
  const { relay, setPhase } = await renderTerminal();

  await setPhase('background');

  expect(relay.getMessages('close_stream')).toHaveLength(1);
});

test('returning to the foreground resumes by seq, under the banner', async () => {
  const { relay, setPhase } = await renderTerminal({ screenFields: { seq: 7 } });
  await setPhase('background');

  await setPhase('active');

  expect(relay.getLastMessage('resume').seq).toBe(7);
  expect(screen.getByText('Connecting')).toBeOnTheScreen();
});

test('a computer that goes offline disables the input and says so', async () => {
  const { sendMessage } = await renderTerminal();

  await sendMessage({ type: 'computers', computers: [createComputer({ online: false })] });

  expect(await screen.findByText('Studio is offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Enter')).toBeDisabled();
});

test('a tab that closes has its own state', async () => {
  const { sendMessage } = await renderTerminal();

  await sendMessage({ type: 'tab_closed', tabId: TAB_ID });

  expect(await screen.findByText('This tab was closed')).toBeOnTheScreen();
});

test('a tab that is missing from a stale list is not reported as closed', async () => {
  const { device, relay } = await renderTerminal();
  relay.isReachable = false;
  act(() => relay.dropSocket());

  act(() => device.pushGateway.emitWaiting({ computerId: COMPUTER_ID, tabId: OTHER_TAB_ID }));

  expect(await screen.findByText(/^Reconnecting/)).toBeOnTheScreen();
  expect(screen.queryByText('This tab was closed')).not.toBeOnTheScreen();
});

test('no answer is offered over a stale screen', async () => {
  const { setPhase } = await renderTerminal({ tabs: [createWaitingTab()] });
  await screen.findByRole('button', { name: 'Yes' });
  await setPhase('background');

  await setPhase('active');

  expect(screen.queryByRole('button', { name: 'Yes' })).not.toBeOnTheScreen();
});

test("a prompt's option is answered with the prompt's id", async () => {
  const { relay, pressControl } = await renderTerminal({ tabs: [createWaitingTab()] });

  await pressControl('No');

  expect(relay.getLastMessage('answer')).toMatchObject({
    expectedPromptId: PROMPT_ID,
    optionIndex: 1,
  });
});

test('the header switches to another tab that waits', async () => {
  const { pressControl } = await renderTerminal({
    tabs: [createTab(), createWaitingTab({ id: OTHER_TAB_ID, title: 'Review' })],
  });

  await pressControl('Switch tab, 1 waiting');
  await pressControl(/Review/);

  expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
});

test('"Fit to phone" takes the size of a desktop-sized tab', async () => {
  const { relay, pressControl } = await renderTerminal({ screenFields: { cols: 160 } });

  await pressControl('Fit to phone');

  expect(relay.getLastMessage('resize').shouldTakeSize).toBe(true);
});

test('a refused "Fit to phone" names the cause', async () => {
  const { relay, pressControl, sendMessage } = await renderTerminal({
    screenFields: { cols: 160 },
  });
  await pressControl('Fit to phone');

  const { requestId } = relay.getLastMessage('resize');
  await sendMessage({ type: 'error', code: 'desktop_active', message: 'Refused.', requestId });

  expect(await screen.findByText(/^The desktop keeps its size/)).toBeOnTheScreen();
});

test('an option that does not fit above the keypad is answered from the sheet', async () => {
  const tab = createWaitingTab();
  tab.prompt!.options = ['Allow once', 'Allow always', 'Modify', 'No'];
  const { relay, pressControl } = await renderTerminal({ tabs: [tab] });
  expect(screen.getByRole('button', { name: 'No' })).toBeOnTheScreen();

  await pressControl('All 4 options');
  await pressControl('Modify');

  expect(relay.getLastMessage('answer')).toMatchObject({ optionIndex: 2 });
});

test('the tab switcher does not repeat the prompt of the tab on screen', async () => {
  const { pressControl } = await renderTerminal({ tabs: [createWaitingTab()] });

  await pressControl('Switch tab');

  await screen.findByText('Your tabs');
  expect(screen.queryByText('Run this command?')).toBeNull();
});

describe('a phone in landscape with the keyboard open', () => {
  async function renderLandscapeTerminal() {
    jest.mocked(useKeyboardState).mockImplementation(select => select({ isVisible: true }));
    await renderTerminal({ tabs: [createWaitingTab()] });
    const layout = { width: 844, height: 390 };
    fireEvent(screen.getByTestId('terminal-pane'), 'layout', { nativeEvent: { layout } });
  }

  afterEach(() => {
    jest.mocked(useKeyboardState).mockImplementation(select => select({ isVisible: false }));
  });

  test('gives the rows of the header and the answers to the grid', async () => {
    await renderLandscapeTerminal();

    expect(screen.queryByLabelText('Tab options')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Yes' })).not.toBeOnTheScreen();
  });

  test('keeps the keypad and the text field', async () => {
    await renderLandscapeTerminal();

    expect(screen.getByLabelText('Enter')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });
});
