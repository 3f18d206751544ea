import { clearDrafts, setDraftText, submitDraft, useDraftStore } from './draftStore';

const TAB_ID = 'tab';

/** Returns the inputs of a send that is never acknowledged. */
async function submitAndFail(text) {
  const send = jest.fn().mockRejectedValue(new Error('not_connected'));
  setDraftText(TAB_ID, text);
  await expect(submitDraft(TAB_ID, send)).rejects.toThrow('not_connected');
  return send.mock.calls[0];
}

beforeEach(clearDrafts);

test('a failed send keeps the text', async () => {
  await submitAndFail('deploy');

  expect(useDraftStore.getState()[TAB_ID].text).toBe('deploy');
});

test('text added after a failed send is a new input, and the rest keeps its inputId', async () => {
  const [firstInput] = await submitAndFail('deploy');

  const inputs = await submitAndFail('deploy now');

  expect(inputs).toEqual([firstInput, expect.objectContaining({ data: ' now' })]);
  expect(inputs[1].inputId).not.toBe(firstInput.inputId);
});

test('an edit within the sent text makes it a new input', async () => {
  const [firstInput] = await submitAndFail('deploy');

  const inputs = await submitAndFail('redeploy');

  expect(inputs.map(input => input.data)).toEqual(['redeploy']);
  expect(inputs[0].inputId).not.toBe(firstInput.inputId);
});

test('the same text after an acknowledgement is a new input', async () => {
  const send = jest.fn(async () => setDraftText(TAB_ID, 'yy'));
  setDraftText(TAB_ID, 'y');
  await submitDraft(TAB_ID, send);

  const [secondInput] = await submitAndFail('y');

  expect(secondInput.inputId).not.toBe(send.mock.calls[0][0].inputId);
});
