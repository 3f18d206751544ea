import { existsSync, statSync } from 'node:fs';

import { version } from '../../agent/package.json';
import { buildAgent } from '../../dev/stack/Agent';
import { waitUntil } from '../../dev/stack/waitUntil';
import { Desktop } from './Desktop';

let desktop;

beforeAll(buildAgent);
beforeEach(() => void (desktop = new Desktop()));
afterEach(() => desktop.dispose());

describe('command line', () => {
  test('--version prints the version', async () => {
    expect(await desktop.runCommand(['--version'])).toMatchObject({
      exitCode: 0,
      stdout: `${version}\n`,
    });
  });

  test.each([
    [['lst'], 2, 'Did you mean'],
    [['list', '--jsn'], 2, 'unknown option'],
    [[], 2, 'Attaching needs a terminal'],
    [['login'], 2, '--relay'],
    [['login', '--relay', 'http://relay.example.com', '--code'], 2, 'must use https'],
    [['config', 'colour'], 2, 'There is no setting "colour"'],
    [['config', 'keepAwake', 'maybe'], 2, 'expected true or false'],
    [['close', 'abc'], 4, 'No tab has the id "abc"'],
    [['run', '--detach', '--cwd', 'missing'], 4, 'Folder not found'],
  ])('%j exits with %i and says %j', async (args, exitCode, message) => {
    expect(await desktop.runCommand(args)).toMatchObject({
      exitCode,
      stderr: expect.stringContaining(message),
    });
  });

  test('status and list do not start the background process', async () => {
    expect(await desktop.listTabs()).toEqual([]);
    expect((await desktop.runCommand(['status'])).exitCode).toBe(3);
  });

  test('list aligns wide characters and prints no control characters', async () => {
    desktop.writeFile('代码\x1b[2J/file', '');
    await desktop.runCommand(['run', '--detach', '--cwd', '~/代码\x1b[2J']);

    const [heading, row] = (await desktop.runCommand(['list'])).stdout.split('\n');

    expect(heading).toMatch(/FOLDER {6}TITLE$/);
    expect(row).toContain('~/代码 [2J  ');
  });

  test('close takes the start of an id, in either case', async () => {
    const [closedId, keptId] = [await desktop.openTab(), await desktop.openTab()];

    await desktop.runCommand(['close', closedId.slice(0, 8).toUpperCase()]);

    expect(await desktop.listTabs()).toMatchObject([{ id: keptId }]);
  });

  test('close with one unknown id closes nothing', async () => {
    await desktop.runCommand(['close', await desktop.openTab(), 'unknown']);

    expect(await desktop.listTabs()).toHaveLength(1);
  });

  test('stop keeps open tabs unless it is confirmed', async () => {
    await desktop.openTab();

    expect((await desktop.runCommand(['stop'])).stderr).toContain('Stopping closes 1 tab.');
    expect(await desktop.listTabs()).toHaveLength(1);
  });
});

describe('background process', () => {
  test('simultaneous starts share one process', async () => {
    await Promise.all(Array.from({ length: 4 }, () => desktop.openTab()));

    expect(await desktop.listTabs()).toHaveLength(4);
  });

  test('simultaneous starts replace the socket of a killed process', async () => {
    await desktop.runCommand(['start']);
    process.kill((await desktop.getStatus()).pid, 'SIGKILL');
    await waitUntil('the exit', async () => (await desktop.runCommand(['status'])).exitCode === 3);

    await Promise.all([desktop.openTab(), desktop.openTab()]);

    expect(await desktop.listTabs()).toHaveLength(2);
  });

  test('only this user can open the socket', async () => {
    desktop.writeFile('state/file', '');
    await desktop.runCommand(['start']);

    expect(statSync(desktop.stateDirectory).mode & 0o777).toBe(0o700);
    expect(statSync(desktop.getPath('state/agent.sock')).mode & 0o777).toBe(0o600);
  });

  test('a state directory too long for a socket path works', async () => {
    await desktop.dispose();
    desktop = new Desktop('long'.repeat(40));

    await desktop.openTab();

    expect(await desktop.listTabs()).toHaveLength(1);
  });

  test('a missing shell costs an error and no other tab', async () => {
    await desktop.openTab();

    const result = await desktop.runCommand(['run', '--detach'], {
      environment: { SHELL: '/missing/shell' },
    });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('/missing/shell'),
    });
    expect(await desktop.listTabs()).toHaveLength(1);
  });

  test.each(['account.json', 'settings.json'])('tabs open although %s is damaged', async name => {
    desktop.writeFile(`state/${name}`, '{"version": 1, ');

    await desktop.openTab();

    expect(await desktop.listTabs()).toHaveLength(1);
  });

  test('a working program prevents idle sleep, until the setting is turned off', async () => {
    await desktop.openTab('sleep 600');
    await waitUntil('the inhibitor to start', () => existsSync(desktop.getPath('inhibited')));

    await desktop.runCommand(['config', 'keepAwake', 'false']);

    await waitUntil('the inhibitor to end', () => !existsSync(desktop.getPath('inhibited')));
  });
});
