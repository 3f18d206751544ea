import { existsSync, readFileSync, statSync } from 'node:fs';

import { buildAgent } from '../../dev/stack/Agent';
import { waitUntil } from '../../dev/stack/waitUntil';
import { TestStack } from '../support/TestStack';
import { Desktop, TAB_PROMPT } from './Desktop';

jest.setTimeout(120_000);

let stack;
let account;
let desktop;

const requestAsPhone = (method, path, body) =>
  stack.relay.sendRequest(method, path, { body, accessToken: account.accessToken });
const readAccountFile = () =>
  JSON.parse(readFileSync(desktop.getPath('state/account.json'), 'utf8'));

const waitForConnection = connection =>
  waitUntil(
    `the connection to be ${connection}`,
    async () => (await desktop.getStatus()).connection === connection,
  );

function logIn({ password = account.password, relayUrl = stack.relay.url, args = [] } = {}) {
  return desktop.runCommand(
    [
      'login',
      '--relay',
      relayUrl,
      '--email',
      account.email,
      '--password-stdin',
      '--name',
      'Studio',
      ...args,
    ],
    { input: `${password}\r\n` },
  );
}

async function logInAndConnect(options) {
  await logIn(options);
  await waitForConnection('online');
}

beforeAll(async () => {
  await buildAgent();
  stack = await TestStack.start();
});

beforeEach(async () => {
  desktop = new Desktop();
  account = await stack.createAccount();
});

afterEach(() => desktop.dispose());
afterAll(() => stack.stop());

describe('login', () => {
  test('a login brings the computer online, with the tabs that were already open', async () => {
    const tabId = await desktop.openTab();

    await logInAndConnect();

    expect(await requestAsPhone('GET', '/computers')).toMatchObject([
      { name: 'Studio', online: true },
    ]);
    expect(await requestAsPhone('GET', '/tabs')).toMatchObject([{ id: tabId }]);
  });

  test('only this user can read the tokens', async () => {
    await logIn({ args: ['--no-start'] });

    expect(statSync(desktop.getPath('state/account.json')).mode & 0o777).toBe(0o600);
  });

  test('a wrong password fails and keeps the current session', async () => {
    await logInAndConnect();

    const result = await logIn({ password: 'wrong password' });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/password/i) });
    expect((await desktop.getStatus()).connection).toBe('online');
  });

  test('signing in again keeps one computer', async () => {
    await logInAndConnect();

    await logInAndConnect();

    expect(await requestAsPhone('GET', '/computers')).toMatchObject([{ online: true }]);
  });

  test('the prompts sign in without showing the password', async () => {
    const window = desktop.openWindow('exec roamtab login');
    for (const [prompt, answer] of [
      ["The relay's address", stack.relay.url],
      ['How do you want to sign in?', '\x1b[B'],
      ['◆  E-mail', ` ${account.email.toUpperCase()}`],
      ['◆  Password', account.password],
    ]) {
      await window.waitForText(prompt);
      window.typeText(`${answer}\r`);
    }

    expect(await window.exitCode).toBe(0);
    expect(window.getLines().join('\n')).not.toContain(account.password);
  });

  test('a short code that the phone approves signs the computer in', async () => {
    const window = desktop.openWindow(`exec roamtab login --code --relay ${stack.relay.url}`);
    const [userCode] = await waitUntil('the code', () =>
      /[A-Z]{4}-[A-Z]{4}/.exec(window.getScreenText()),
    );

    await requestAsPhone('POST', '/auth/device/approve', { userCode });

    expect(await window.exitCode).toBe(0);
    await waitForConnection('online');
  });
});

describe('session', () => {
  test('an invalid access token is refreshed, and the new tokens are stored', async () => {
    await logIn({ args: ['--no-start'] });
    const { tokens, ...rest } = readAccountFile();
    desktop.writeFile(
      'state/account.json',
      JSON.stringify({ ...rest, tokens: { ...tokens, accessToken: 'expired' } }),
    );

    await desktop.runCommand(['start']);

    await waitForConnection('online');
    expect(readAccountFile().tokens.refreshToken).not.toBe(tokens.refreshToken);
  });

  test('after a lost connection, the computer returns with its tabs', async () => {
    const proxy = await stack.startProxy();
    await logInAndConnect({ relayUrl: proxy.url });
    proxy.cutLink();
    await waitForConnection('reconnecting');
    const tabId = await desktop.openTab();

    proxy.restoreLink();

    await waitForConnection('online');
    expect(await requestAsPhone('GET', '/tabs')).toMatchObject([{ id: tabId }]);
  });

  test.each([
    ['stop closes the tabs for phones too', () => desktop.runCommand(['stop', '--force']), 0],
    [
      'a shutdown leaves phones the last known tabs',
      async () => process.kill((await desktop.getStatus()).pid),
      1,
    ],
  ])('%s', async (_title, stopAgent, expectedTabCount) => {
    await desktop.openTab();
    await logInAndConnect();

    await stopAgent();

    await waitUntil('offline', async () => !(await requestAsPhone('GET', '/computers'))[0].online);
    await waitUntil(
      'the stored tabs',
      async () => (await requestAsPhone('GET', '/tabs')).length === expectedTabCount,
    );
  });

  test('a name given in the app shows in status', async () => {
    await logInAndConnect();
    const [{ id }] = await requestAsPhone('GET', '/computers');

    await requestAsPhone('PATCH', `/computers/${id}`, { name: 'Laptop' });

    await waitUntil(
      'the new name',
      async () => (await desktop.getStatus()).account.computerName === 'Laptop',
    );
  });

  test('logout ends the session on the relay and keeps the tabs', async () => {
    await logInAndConnect();
    await desktop.openTab();
    const { refreshToken } = readAccountFile().tokens;

    await desktop.runCommand(['logout']);

    expect(await desktop.getStatus()).toMatchObject({ connection: 'signed_out', tabCount: 1 });
    expect(existsSync(desktop.getPath('state/account.json'))).toBe(false);
    await expect(requestAsPhone('POST', '/auth/refresh', { refreshToken })).rejects.toThrow('401');
  });

  test('deleting the account is announced in the window, and the tab keeps running', async () => {
    await logInAndConnect();
    const window = desktop.openWindow('exec roamtab');
    await window.waitForText(TAB_PROMPT);

    await requestAsPhone('DELETE', '/account');

    await window.waitForText('Signed out: the account was deleted');
    expect(window.getScreenText()).toContain(TAB_PROMPT);
    window.typeText('\recho alive-$((1+1))\r');
    await window.waitForText('alive-2');
  });

  test('a revocation that no window saw is announced at the next attach', async () => {
    await logInAndConnect();
    await requestAsPhone('DELETE', '/account');
    await waitForConnection('revoked');

    await desktop.openWindow('exec roamtab').waitForText('Signed out: the account was deleted');
  });

  test('status names the cause of a revocation, also after a restart', async () => {
    await logInAndConnect();
    const [{ id }] = await requestAsPhone('GET', '/computers');

    await requestAsPhone('DELETE', `/computers/${id}`);
    await waitForConnection('revoked');
    await desktop.runCommand(['stop']);

    expect((await desktop.runCommand(['status'])).stdout).toContain(
      'this computer was removed in the app',
    );
    expect(readAccountFile().tokens).toBeNull();
  });
});
