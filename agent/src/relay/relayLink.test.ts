import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeFrame, FrameKind, zAgentMessage } from '@roamtab/protocol';
import { WebSocketServer } from 'ws';

import { waitUntil } from '../../../dev/stack/waitUntil';
import { TabRegistry } from '../tabs/tabRegistry';
import { decodePeerFrame, encodePeerFrame } from './peerFrame';
import { RelayLink } from './relayLink';

const PEER_ID = 0xfffffffe;
const COMPUTER_ID = randomUUID();
const PNG = Buffer.from('\x89PNG\r\n\x1a\n and the rest of the image', 'latin1');

/** The relay's end of the socket. It checks each of the agent's messages against the schema. */
class FakeRelaySocket {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  socket;
  messages = [];
  frames = [];

  constructor() {
    this.server.on('connection', socket => {
      this.socket = socket;
      socket.on('message', (data, isBinary) => {
        if (isBinary) {
          this.frames.push(decodePeerFrame(data));
          return;
        }
        const message = zAgentMessage.parse(JSON.parse(data));
        this.messages.push(message);
        if (message.type === 'hello') {
          this.sendMessage({ type: 'hello_ack', accountId: randomUUID(), computerName: 'Studio' });
        }
      });
    });
  }

  sendMessage(message) {
    this.socket.send(JSON.stringify(message));
  }

  waitForMessage(type, isMatch = () => true) {
    return waitUntil(type, () =>
      this.messages.find(message => message.type === type && isMatch(message)),
    );
  }

  async sendRequest(request) {
    const requestId = this.messages.length;
    this.sendMessage({ type: 'from_phone', peerId: PEER_ID, message: { ...request, requestId } });
    return (await this.waitForMessage('to_phone', ({ message }) => message.requestId === requestId))
      .message;
  }

  sendChunk(streamId, body) {
    this.socket.send(
      encodePeerFrame(
        PEER_ID,
        encodeFrame({ kind: FrameKind.uploadChunk, streamId, frameIndex: 0, body }),
      ),
    );
  }
}

let directory;
let relay;
let tabs;
let link;
let onRevoked;

const openTab = () => tabs.openTab({ cwd: directory, env: { SHELL: '/bin/sh', HOME: directory } });
const listUploads = () => readdirSync(path.join(directory, 'uploads'));

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'roamtab-')));
  relay = new FakeRelaySocket();
  await once(relay.server, 'listening');
  tabs = new TabRegistry();
  onRevoked = jest.fn();
  link = new RelayLink({
    relayUrl: `http://127.0.0.1:${relay.server.address().port}`,
    session: { accessToken: 'token', refreshTokens: jest.fn() },
    tabs,
    uploadDirectory: path.join(directory, 'uploads'),
    getComputerName: () => 'Studio',
    onComputerName() {},
    onRevoked,
  });
  await waitUntil('the link', () => link.state.status === 'live');
});

afterEach(() => {
  link.closeLink();
  tabs.closeAllTabs();
  relay.server.close();
  rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  jest.restoreAllMocks();
});

describe('requests', () => {
  test("open_tab is answered after the new tab's report", async () => {
    const reply = await relay.sendRequest({
      type: 'open_tab',
      computerId: COMPUTER_ID,
      cwd: ` "${directory}/" `,
    });

    expect(relay.messages.slice(1, 3)).toMatchObject([
      { type: 'tab_report', tab: { id: reply.tabId, cwd: directory } },
      { type: 'to_phone', peerId: PEER_ID, message: { type: 'tab_opened' } },
    ]);
  });

  test('open_tab in a missing directory names the computer', async () => {
    expect(
      await relay.sendRequest({ type: 'open_tab', computerId: COMPUTER_ID, cwd: '/missing' }),
    ).toMatchObject({
      type: 'error',
      code: 'directory_not_found',
      message: 'Folder not found on Studio',
    });
  });

  test('close_tab closes the tab and tells the relay', async () => {
    const { id } = openTab();

    expect((await relay.sendRequest({ type: 'close_tab', tabId: id })).type).toBe('done');
    expect(relay.messages).toContainEqual({ type: 'tab_closed', tabId: id });
  });

  test('input for a closed tab gets an error with its id', async () => {
    const tabId = randomUUID();

    expect(await relay.sendRequest({ type: 'input', tabId, data: 'ls' })).toMatchObject({
      code: 'not_found',
      tabId,
    });
  });

  test("resume applies the phone's size and sends a snapshot to that phone", async () => {
    const tab = openTab();

    relay.sendMessage({
      type: 'from_phone',
      peerId: PEER_ID,
      message: { type: 'resume', tabId: tab.id, streamId: 7, cols: 40, rows: 20 },
    });

    expect(await waitUntil('a frame', () => relay.frames[0])).toMatchObject({
      peerId: PEER_ID,
      frame: { kind: FrameKind.snapshot, streamId: 7 },
    });
    expect(tab.toReport()).toMatchObject({ cols: 40, rows: 20 });
  });

  test('an uploaded image is acknowledged and saved', async () => {
    await relay.sendRequest({
      type: 'upload_begin',
      tabId: openTab().id,
      streamId: 1,
      byteCount: PNG.length,
    });
    relay.sendChunk(1, PNG);

    const reply = await relay.sendRequest({ type: 'upload_end', streamId: 1 });

    expect(readFileSync(reply.path)).toEqual(PNG);
    expect(relay.messages.map(({ message }) => message)).toContainEqual({
      type: 'upload_ack',
      streamId: 1,
      byteCount: PNG.length,
    });
  });

  test('an unexpected failure is reported without its details', async () => {
    const tab = openTab();
    jest.spyOn(tab, 'writeFromPhone').mockRejectedValue(new Error('secret'));

    const reply = await relay.sendRequest({ type: 'input', tabId: tab.id, data: 'ls' });

    expect(reply).toMatchObject({
      code: 'internal_error',
      message: expect.not.stringContaining('secret'),
    });
  });
});

describe('faults', () => {
  test('malformed messages are ignored, and their text is not logged', async () => {
    relay.socket.send('secret is not JSON');
    relay.socket.send(Buffer.from([1, 2]));
    relay.sendMessage({ type: 'from_phone', peerId: 1, message: { type: 'secret' } });

    const reply = await relay.sendRequest({
      type: 'list_directory',
      computerId: COMPUTER_ID,
      path: directory,
    });

    expect(reply.type).toBe('directory_listing');
    expect(JSON.stringify(console.error.mock.calls)).not.toContain('secret');
  });

  test.each([
    ['the phone leaves', () => relay.sendMessage({ type: 'peer_left', peerId: PEER_ID })],
    ['the socket drops', () => relay.socket.terminate()],
  ])('a partial upload is removed when %s', async (_event, causeEvent) => {
    await relay.sendRequest({
      type: 'upload_begin',
      tabId: openTab().id,
      streamId: 1,
      byteCount: 1000,
    });
    relay.sendChunk(1, PNG);
    await waitUntil('the partial file', () => listUploads().length === 1);

    causeEvent();

    await waitUntil('its removal', () => listUploads().length === 0);
  });

  test('after a drop, the link returns with its tabs and their unanswered prompts', async () => {
    const tab = openTab();
    const promptId = randomUUID();
    jest.spyOn(tab, 'attentionPromptId', 'get').mockReturnValue(promptId);

    relay.socket.terminate();

    await relay.waitForMessage('hello', ({ tabs }) => tabs[0]?.id === tab.id);
    expect(await relay.waitForMessage('attention')).toMatchObject({ tabId: tab.id, promptId });
  });

  test('a relay that stops reading is abandoned before the send buffer grows without bound', async () => {
    const report = { ...openTab().toReport(), launchCommand: 'x'.repeat(250_000) };
    const stalledSocket = relay.socket;
    stalledSocket.pause();

    for (let index = 0; index < 200; index += 1) {
      tabs.emit('report', report);
    }

    await waitUntil('a new socket', () => relay.socket !== stalledSocket);
    stalledSocket.terminate();
  });

  test('revoked is passed on with its reason', async () => {
    relay.sendMessage({ type: 'revoked', reason: 'account_deleted' });

    await waitUntil('the revocation', () => onRevoked.mock.calls.length > 0);
    expect(onRevoked).toHaveBeenCalledWith('account_deleted');
  });

  test("another protocol version keeps the relay's explanation", async () => {
    relay.sendMessage({ type: 'error', code: 'update_client', message: 'Update Roamtab.' });
    relay.socket.close(4426);

    await waitUntil('the refusal', () => link.state.status === 'incompatible');
    expect(link.versionErrorMessage).toBe('Update Roamtab.');
  });
});
