import { buildSocketUrl, PROTOCOL_VERSION, type RelayToPhoneMessage } from '@roamtab/protocol';
import { once } from 'node:events';
import WebSocket from 'ws';

import { waitUntil } from '../../dev/stack/waitUntil';
import { shouldSkipTest } from '../support/shouldSkipTest';
import { TestStack } from '../support/TestStack';
import { runProgram as parseMessages } from './parseMessages';
import { bundleForHermes, isHermesAvailable, runInHermes } from './runInHermes';

const testInHermes = shouldSkipTest(isHermesAvailable) ? test.skip : test;
const TIMEOUT_MS = 240_000;

/** Returns what the real relay sends a phone while a tab opens. */
async function recordPayloads(stack) {
  const account = await stack.createAccount();
  const agent = await stack.startAgent(account);
  const socket = new WebSocket(buildSocketUrl(stack.relay.url, account.accessToken));
  const payloads = [];
  socket.on('message', (data, isBinary) => payloads.push(isBinary ? [...data] : String(data)));
  await once(socket, 'open');
  const hello = { type: 'hello', protocolVersion: PROTOCOL_VERSION, shouldCompressMessages: true };
  socket.send(JSON.stringify(hello));
  await waitUntil('the greeting and both lists', () => payloads.length >= 3);
  await agent.openTab();
  await waitUntil("the tab's state", () => payloads.length >= 4);
  socket.terminate();
  return payloads.slice(0, 4);
}

testInHermes(
  "the app inflates and validates the real relay's messages in Hermes",
  async () => {
    const stack = await TestStack.start();
    const payloads = await recordPayloads(stack).finally(() => stack.stop());
    const bundle = await bundleForHermes(`${__dirname}/parseMessages.ts`);

    const messages = await runInHermes<RelayToPhoneMessage[]>(bundle, payloads);

    expect(messages.map(({ type }) => type)).toEqual(['hello_ack', 'computers', 'tabs', 'state']);
    expect(messages).toEqual(parseMessages(payloads));
  },
  TIMEOUT_MS,
);
