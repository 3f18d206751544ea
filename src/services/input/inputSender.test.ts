import { connectClient } from '../../../test/fakeRelay/connectClient';
import { TAB_ID } from '../../../test/fakeRelay/records';
import { InputSender, MAX_INPUT_LENGTH } from './inputSender';

const enter = { kind: 'key', data: 'enter' };

async function createSender() {
  const { client, fakeRelay } = await connectClient();
  return { sender: new InputSender(client), fakeRelay };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a tab's inputs are numbered, and only the first starts a run", async () => {
  const { sender, fakeRelay } = await createSender();

  sender.sendKeystroke(TAB_ID, enter);
  sender.sendKeystroke(TAB_ID, enter);

  expect(fakeRelay.getMessages('input').map(input => [input.inputIndex, input.isRunStart])).toEqual(
    [
      [0, true],
      [1, undefined],
    ],
  );
});

test('the input after a reported gap starts a new run', async () => {
  const { sender, fakeRelay } = await createSender();
  sender.sendKeystroke(TAB_ID, enter);

  fakeRelay.sendMessage({ type: 'error', code: 'input_gap', message: 'Input 0 is missing.' });
  sender.sendKeystroke(TAB_ID, enter);

  expect(fakeRelay.getLastMessage('input').isRunStart).toBe(true);
});

test('the senderId and the numbering continue on the next socket', async () => {
  const { sender, fakeRelay } = await createSender();
  sender.sendKeystroke(TAB_ID, enter);
  fakeRelay.dropSocket();
  await jest.advanceTimersByTimeAsync(1001);

  sender.sendKeystroke(TAB_ID, enter);

  const [firstInput, secondInput] = fakeRelay.getMessages('input');
  expect(firstInput.senderId).toEqual(expect.any(String));
  expect(secondInput).toMatchObject({ senderId: firstInput.senderId, inputIndex: 1 });
});

test('a keystroke while disconnected is refused and never sent later', async () => {
  const { sender, fakeRelay } = await createSender();
  fakeRelay.dropSocket();

  expect(sender.sendKeystroke(TAB_ID, enter)).toBe(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(fakeRelay.getMessages('input')).toEqual([]);
});

test('text over the limit is refused before it can close the socket', async () => {
  const { sender, fakeRelay } = await createSender();
  const paste = { kind: 'paste', data: 'x'.repeat(MAX_INPUT_LENGTH + 1) };

  await expect(sender.sendAcknowledgedInputs(TAB_ID, paste)).rejects.toMatchObject({
    code: 'input_too_long',
  });
  expect(fakeRelay.getMessages('input')).toEqual([]);
});
