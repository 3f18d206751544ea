import { InputLog } from './InputLog';

/** The user sent key1, draft2 and key3, and then draft2 again. */
function createLog() {
  const log = new InputLog();
  const tokens = [log.createKeystroke(), log.createDraftText(), log.createKeystroke()];
  [...tokens, tokens[1]].forEach(token => log.recordSend(token));
  return log;
}

test.each([
  ['a draft that arrives the first time', 'key1;draft2;key3;'],
  ['a draft that arrives the second time', 'key1;key3;draft2;'],
  ['lost keystrokes', 'draft2;'],
])('accepts %s', (_title, receivedInput) => {
  expect(createLog().findViolation(receivedInput)).toBeNull();
});

test.each([
  ['draft2; was written twice', 'key1;draft2;key3;draft2;'],
  ['key1; was written out of order', 'key3;key1;draft2;'],
  ['key9; was written but never sent', 'key9;draft2;'],
  ['draft2; left the text field but was never written', 'key1;key3;'],
])('reports that %s', (violation, receivedInput) => {
  expect(createLog().findViolation(receivedInput)).toContain(violation);
});
