import { readFileSync } from 'node:fs';

import { buildAgent } from '../../dev/stack/Agent';
import { waitUntil } from '../../dev/stack/waitUntil';
import { Desktop, TAB_PROMPT } from './Desktop';

// Turns on the alternate screen, mouse tracking, bracketed paste and application cursor keys.
const FULL_SCREEN_PROGRAM = String.raw`printf '\e[?1049h\e[?1002h\e[?2004h\e[?1h%s' full-$((1+1)); cat`;

let desktop;

/** Runs the command between two readings of the terminal's settings, and keeps the window open. */
const wrapCommand = command =>
  `stty -g >before; ${command}; status=$?; stty -g >after; echo "exited with $status"; cat`;

function expectCleanTerminal({ terminal }) {
  expect(terminal.buffer.active.type).toBe('normal');
  expect(terminal.modes).toMatchObject({
    mouseTrackingMode: 'none',
    bracketedPasteMode: false,
    applicationCursorKeysMode: false,
  });
  expect(readFileSync(desktop.getPath('after'), 'utf8')).toBe(
    readFileSync(desktop.getPath('before'), 'utf8'),
  );
}

beforeAll(buildAgent);
beforeEach(() => void (desktop = new Desktop()));
afterEach(() => desktop.dispose());

describe('opening', () => {
  test("the tab has the caller's directory, environment and size", async () => {
    desktop.writeFile('my project/file', '');
    await desktop.runCommand(['start']);
    const window = await desktop.openAttachedWindow(
      'cd "my project"; GREETING=hello exec roamtab',
      {
        cols: 91,
        rows: 17,
      },
    );

    window.typeText('echo "[${PWD##*/} $GREETING $(stty size)]"\r');

    await window.waitForText('[my project hello 17 91]');
  });

  test("a launch command's arguments arrive unchanged, and the shell returns after it", async () => {
    const window = desktop.openWindow(
      `exec roamtab run -- printf '<%s>' 'a b' '$HOME' "it's" --help`,
    );

    await window.waitForText(`<a b><$HOME><it's><--help>${TAB_PROMPT}`);
  });

  test.each([
    ['a command line', 'echo got-$((1+1)) && true'],
    ['the path of a program', "./my tools/it's 好"],
  ])('a single argument may be %s', async (_name, argument) => {
    desktop.writeFile("my tools/it's 好", '#!/bin/sh\necho got-$((1+1))\n', 0o700);
    await desktop.openTab(argument);

    const window = desktop.openWindow('roamtab attach');

    await window.waitForText('got-2');
  });

  test('a shell that ends at once ends the command', async () => {
    desktop.writeFile('.bash_profile', 'exit 1');

    const window = desktop.openWindow('exec roamtab');

    await window.exitCode;
    // The second text appears if the window attached before the shell ended.
    expect(window.getScreenText()).toMatch(/ended as soon as it started|\[Tab \w+ closed]/);
  });

  test('inside a tab, the command explains itself and opens nothing', async () => {
    const window = await desktop.openAttachedWindow();

    window.typeText('roamtab\r');

    await window.waitForText('This is already a Roamtab tab');
    expect(await desktop.listTabs()).toHaveLength(1);
  });

  test('the id of a tab that is gone does not count as being inside one', async () => {
    await desktop.openAttachedWindow('ROAMTAB_TAB_ID=gone exec roamtab');

    expect(await desktop.listTabs()).toHaveLength(1);
  });
});

describe('while attached', () => {
  test('resizing the window resizes the tab', async () => {
    const window = await desktop.openAttachedWindow();

    window.setSize(120, 40);
    await waitUntil('the resize', async () => (await desktop.listTabs())[0].cols === 120);
    window.typeText('stty size\r');

    await window.waitForText('40 120');
  });

  test('a bare line feed keeps its column', async () => {
    const window = await desktop.openAttachedWindow();

    window.typeText(String.raw`stty -opost; printf '\rab\ncd'; stty opost` + '\r');

    await window.waitForText('ab\n  cd');
  });

  test('input that is not UTF-8 arrives unchanged', async () => {
    const window = await desktop.openAttachedWindow();
    window.typeText('stty raw; echo ready-$((1+1)); head -c 3 | od -An -tx1 | tr -d " "\r');
    await window.waitForText('ready-2');

    window.pty.write(Buffer.from([0xff, 0xc3, 0x41]));

    await window.waitForText('ffc341');
  });

  test('a large paste arrives whole', async () => {
    const window = await desktop.openAttachedWindow();
    window.typeText('stty raw -echo; echo ready-$((1+1)); head -c 1000000 | wc -c\r');
    await window.waitForText('ready-2');

    window.typeText('x'.repeat(1_000_000));

    await window.waitForText('1000000\n');
  });

  test("a program learns the window's background colour", async () => {
    const window = desktop.openWindow('exec roamtab');
    for (const [code, color] of [
      [10, '0000/0000/0000'],
      [11, 'ffff/ffff/eeee'],
    ]) {
      window.terminal.parser.registerOscHandler(code, () => {
        window.typeText(`\x1b]${code};rgb:${color}\x07`);
        return true;
      });
    }
    await window.waitForText(TAB_PROMPT);

    window.typeText(String.raw`printf '\e]11;?\e\\'; cat` + '\r');

    await window.waitForText('rgb:ffff/ffff/eeee');
  });

  test('the bundled emulator gives an emoji two columns', async () => {
    const window = await desktop.openAttachedWindow();

    window.typeText(String.raw`printf '\xf0\x9f\x9a\x80\e[6n'; cat` + '\r');

    await window.waitForText(';3R');
  });

  test('two windows share a tab', async () => {
    const firstWindow = await desktop.openAttachedWindow();
    const secondWindow = await desktop.openAttachedWindow('exec roamtab attach', {
      cols: 60,
      rows: 20,
    });

    secondWindow.typeText('echo shared-$((1+1))\r');

    await firstWindow.waitForText('shared-2');
    expect(await desktop.listTabs()).toMatchObject([{ windowCount: 2, cols: 60 }]);
  });

  test('a window smaller than its tab shows the part that fits, until it is typed in', async () => {
    const smallWindow = await desktop.openAttachedWindow('exec roamtab', { cols: 20, rows: 5 });
    const largeWindow = await desktop.openAttachedWindow('exec roamtab attach');

    largeWindow.typeText(String.raw`clear; printf '%030d\n' 1 2` + '\r');
    await smallWindow.waitForText(`${'0'.repeat(20)}\n${'0'.repeat(20)}\n${TAB_PROMPT}`);
    smallWindow.typeText('stty size\r');

    await smallWindow.waitForText('\n5 20');
  });

  test("a window's scrollback loses no line when a smaller one takes the size", async () => {
    const largeWindow = await desktop.openAttachedWindow();
    largeWindow.typeText('seq 1 50\r');
    await largeWindow.waitForText('\n50');
    const smallWindow = await desktop.openAttachedWindow('exec roamtab attach', {
      cols: 40,
      rows: 8,
    });

    smallWindow.typeText('seq 51 70\r');
    await largeWindow.waitForText('\n70');

    expect(largeWindow.getLines().filter(line => /^\d+$/.test(line))).toEqual(
      Array.from({ length: 70 }, (_, index) => String(index + 1)),
    );
  });

  test('a stalled window holds up nobody, and catches up when it reads again', async () => {
    const stalledWindow = await desktop.openAttachedWindow();
    const otherWindow = await desktop.openAttachedWindow('exec roamtab attach');
    stalledWindow.pty.pause();

    otherWindow.typeText('seq 400000; echo finished-$((1+1))\r');
    await otherWindow.waitForText('finished-2');
    stalledWindow.pty.resume();

    await stalledWindow.waitForText('400000\nfinished-2');
  });

  test('Ctrl+C stops a flood of random bytes, and another tab is unharmed', async () => {
    const otherWindow = await desktop.openAttachedWindow();
    const window = await desktop.openAttachedWindow();
    let outputLength = 0;
    window.pty.onData(output => (outputLength += output.length));
    window.typeText('cat /dev/urandom\r');
    await waitUntil('the flood', () => outputLength > 500_000);

    otherWindow.typeText('echo unharmed-$((1+1))\r');
    await otherWindow.waitForText('unharmed-2');
    window.typeText('\x03');

    await waitUntil('the flood to end', async () =>
      (await desktop.listTabs()).every(tab => tab.state === 'exited'),
    );
  });
});

describe('leaving', () => {
  test('detaching from a full-screen program leaves the terminal clean and the tab open', async () => {
    const window = await desktop.openAttachedWindow(wrapCommand('roamtab'));
    window.typeText(`${FULL_SCREEN_PROGRAM}\r`);
    await window.waitForText('full-2');

    await window.openMenu();
    window.typeText('d');

    await window.waitForText('exited with 0');
    expectCleanTerminal(window);
    expect(await desktop.listTabs()).toMatchObject([{ windowCount: 0 }]);
  });

  test('the key and its shortcut may arrive together, in the kitty encoding', async () => {
    const window = await desktop.openAttachedWindow();

    window.typeText('\x1b[92;5ud');

    expect(await window.exitCode).toBe(0);
  });

  test('a killed background process leaves the terminal clean', async () => {
    const window = await desktop.openAttachedWindow(wrapCommand('roamtab'));
    window.typeText(`${FULL_SCREEN_PROGRAM}\r`);
    await window.waitForText('full-2');

    process.kill((await desktop.getStatus()).pid, 'SIGKILL');

    await window.waitForText('exited with 1');
    expect(window.getScreenText()).toContain('ended unexpectedly');
    expectCleanTerminal(window);
  });

  test('a terminated command leaves the terminal clean', async () => {
    const window = await desktop.openAttachedWindow(
      wrapCommand(`sh -c 'echo $$ >pid; exec roamtab'`),
    );
    window.typeText(`${FULL_SCREEN_PROGRAM}\r`);
    await window.waitForText('full-2');

    process.kill(Number(readFileSync(desktop.getPath('pid'), 'utf8')), 'SIGTERM');

    await window.waitForText('exited with 143');
    expectCleanTerminal(window);
  });

  test('leaving the shell closes the tab and ends the command', async () => {
    const window = await desktop.openAttachedWindow();

    window.typeText('exit\r');

    expect(await window.exitCode).toBe(0);
    expect(await desktop.listTabs()).toEqual([]);
  });

  test('after the window is closed, attaching restores the scrollback', async () => {
    const firstWindow = await desktop.openAttachedWindow();
    firstWindow.typeText('seq -f line-%g 300\r');
    await firstWindow.waitForText('line-300');
    await firstWindow.dispose();

    const window = await desktop.openAttachedWindow('exec roamtab attach');

    expect(window.getLines().filter(line => line.startsWith('line-'))).toHaveLength(300);
  });

  test('attaching restores the screen and modes of a full-screen program', async () => {
    const firstWindow = desktop.openWindow(
      `exec roamtab attach ${await desktop.openTab(FULL_SCREEN_PROGRAM)}`,
    );
    await firstWindow.waitForText('full-2');
    await firstWindow.dispose();

    const window = desktop.openWindow('exec roamtab attach');
    const { terminal } = window;

    await waitUntil('mouse tracking', () => terminal.modes.mouseTrackingMode === 'drag');
    expect(terminal.buffer.active.type).toBe('alternate');
    expect(window.getScreenText()).toContain('full-2');
  });
});
