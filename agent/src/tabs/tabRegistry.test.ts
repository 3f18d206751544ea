import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import which from 'which';

import { FakeShell } from '../../../dev/replay/fakeShell';
import {
  describeWithProgram,
  getScreenText,
  sendInput,
  useRealTabs,
  waitForText,
  waitOnTab,
} from '../../../test/support/tabs/realTab';
import { MAX_TAB_COUNT, TabRegistry } from './tabRegistry';

const tabs = useRealTabs();

function writeHomeFile(name, text) {
  const path = join(tabs.home, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text, { mode: 0o755 });
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

for (const [shell, profileName] of [
  ['bash', '.bash_profile'],
  ['zsh', '.zprofile'],
  ['fish', '.config/fish/config.fish'],
  ['dash', '.profile'],
]) {
  describeWithProgram(shell)(`a ${shell} tab`, () => {
    const openTab = options => tabs.openTab({ env: { SHELL: shell }, ...options });

    beforeEach(() => {
      writeHomeFile(profileName, '');
      // Without this directory, fish starts a background job that reads every manual page.
      writeHomeFile('.local/share/fish/generated_completions/empty', '');
    });

    it('types the launch command after a slow profile that consumes input', async () => {
      writeHomeFile(
        profileName,
        `${process.execPath} -e 'process.stdin.resume(); setTimeout(process.exit, 1000)'`,
      );

      const tab = openTab({ launchCommand: "printf '%s-%s\\n' launched 日本語" });

      await waitForText(tab, 'launched-日本語');
    });

    it("finds a program that only the profile adds to a service manager's PATH", async () => {
      writeHomeFile('tools/profile-tool', '#!/bin/sh\necho tool-$((6*7))');
      writeHomeFile(profileName, 'export PATH="$HOME/tools:$PATH"');
      const serviceEnv = { PATH: '/usr/bin:/bin', HOME: tabs.home, SHELL: which.sync(shell) };
      const replacedEnv = jest.replaceProperty(process, 'env', serviceEnv);

      // As from the phone, which passes no environment.
      const tab = tabs.registry.openTab({ cwd: tabs.home, launchCommand: 'profile-tool' });
      replacedEnv.restore();

      await waitForText(tab, 'tool-42');
    });

    it('is running during a program and exited after ^C', async () => {
      const tab = openTab({ launchCommand: 'sleep 100' });
      await waitOnTab(tab, () => tab.toReport().programName === 'sleep');
      expect(tab.toReport().state).toBe('running');

      await sendInput(tab, 'interrupt', 'key');

      await waitOnTab(tab, () => tab.toReport().state === 'exited');
      expect(tab.toReport().programName).toBe(shell);
    });

    it('reports the directory after cd', async () => {
      const directory = join(tabs.home, 'my 项目');
      mkdirSync(directory);

      const tab = openTab({ launchCommand: "cd 'my 项目'" });

      await waitOnTab(tab, () => tab.toReport().cwd === directory);
    });
  });
}

describe('a tab', () => {
  it("has the caller's variables and its own id", async () => {
    const tab = tabs.openTab({
      env: { COLOR: 'teal' },
      launchCommand: 'echo "$COLOR/$ROAMTAB_TAB_ID"',
    });

    await waitForText(tab, `teal/${tab.id}`);
  });

  it("finds a program that only the caller's PATH has", async () => {
    writeHomeFile('venv/project-tool', '#!/bin/sh\necho tool-$((6*7))');
    const PATH = `${tabs.home}/venv:${process.env.PATH}`;

    await waitForText(tabs.openTab({ env: { PATH }, launchCommand: 'project-tool' }), 'tool-42');
  });

  it("does not type the launch command into the profile's question", async () => {
    writeHomeFile('.bash_profile', 'read -p "Update? [Y/n] " reply');
    const tab = tabs.openTab({ launchCommand: 'echo "reply=$reply."' });
    await waitOnTab(tab, () => tab.toReport().state === 'waiting');

    await sendInput(tab, 'n\r');

    await waitForText(tab, 'reply=n.');
  });

  it('is running after the shell replaces itself with a program', async () => {
    const tab = tabs.openTab({ launchCommand: 'exec sleep 100' });

    await waitOnTab(tab, () => tab.toReport().programName === 'sleep');
    expect(tab.toReport().state).toBe('running');
  });

  it('goes away when its shell ends', async () => {
    const onClose = jest.fn();
    const tab = tabs.openTab({ launchCommand: 'exit' });
    tab.attachWindow({ size: { cols: 80, rows: 24 }, onOutput: () => {}, onClose });

    await new Promise(resolve => tabs.registry.once('closed', resolve));

    expect(tabs.registry.listTabs()).toEqual([]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('ends a shell that ignores SIGHUP when it is closed', async () => {
    const tab = tabs.openTab({ launchCommand: "trap '' HUP; echo pid=$$." });
    const [, pid] = await waitOnTab(tab, () => /pid=(\d+)\./.exec(getScreenText(tab)));

    tabs.registry.closeTab(tab.id);

    await waitOnTab(tab, () => !isRunning(Number(pid)));
  });

  it('gives the PTY the size of the phone', async () => {
    const tab = tabs.openTab({ launchCommand: 'stty size' });

    tab.setPhoneSize(1, { cols: 47, rows: 21 });

    await waitForText(tab, '21 47');
  });

  it('delivers a large paste whole to a program that starts reading late', async () => {
    const text = '0123456789 日本語\t'.repeat(20_000);
    const command = `stty raw -echo; echo ready-$((6*7)); sleep 1; head -c ${Buffer.byteLength(text)} >part; mv part received`;
    const tab = tabs.openTab({ launchCommand: command });
    await waitForText(tab, 'ready-42');

    await sendInput(tab, text, 'paste');

    await waitOnTab(tab, () => existsSync(join(tabs.home, 'received')));
    expect(readFileSync(join(tabs.home, 'received'), 'utf8')).toBe(text);
  });

  it.each([10_000, 800_000])('takes ^C behind %i unread bytes, and runs none', async byteCount => {
    const tab = tabs.openTab({ launchCommand: 'sleep 100' });
    await waitOnTab(tab, () => tab.toReport().programName === 'sleep');
    await sendInput(tab, 'touch ran\n'.repeat(byteCount / 10), 'paste');

    await sendInput(tab, 'interrupt', 'key');
    await waitOnTab(tab, () => tab.toReport().state === 'exited');
    await sendInput(tab, 'echo done-$((6*7))\r');

    await waitForText(tab, 'done-42');
    expect(existsSync(join(tabs.home, 'ran'))).toBe(false);
  });

  it('stops a flood of random bytes on ^C, while another tab keeps working', async () => {
    const floodedTab = tabs.openTab({ launchCommand: 'cat /dev/urandom' });
    await waitOnTab(floodedTab, () => floodedTab.toReport().programName === 'cat');
    await waitForText(tabs.openTab({ launchCommand: 'echo other-$((6*7))' }), 'other-42');

    await sendInput(floodedTab, 'interrupt', 'key');

    await waitOnTab(floodedTab, () => floodedTab.toReport().programName === 'bash');
  });
});

describe('opening a tab', () => {
  it.each([
    ['a missing shell', () => ({ env: { SHELL: '/missing/zsh' } }), 'shell_failed'],
    ['a missing directory', () => ({ cwd: join(tabs.home, 'missing') }), 'directory_not_found'],
    ['a file as its directory', () => ({ cwd: process.execPath }), 'directory_not_found'],
    ['an oversized command', () => ({ launchCommand: 'x'.repeat(300_000) }), 'limit_exceeded'],
  ])('is refused with %s', (_name, getOptions, code) => {
    expect(() => tabs.openTab(getOptions())).toThrow(expect.objectContaining({ code }));
    expect(tabs.registry.listTabs()).toEqual([]);
  });

  it('is refused at the tab limit', () => {
    const registry = new TabRegistry(() => new FakeShell());
    for (let count = 0; count < MAX_TAB_COUNT; count++) {
      registry.openTab({ cwd: '/' });
    }

    expect(() => registry.openTab({ cwd: '/' })).toThrow('100 tabs');
    registry.closeAllTabs();
  });
});
