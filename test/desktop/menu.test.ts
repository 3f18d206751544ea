import { existsSync } from 'node:fs';

import { buildAgent } from '../../dev/stack/Agent';
import { waitUntil } from '../../dev/stack/waitUntil';
import { Desktop, TAB_PROMPT } from './Desktop';
import { MENU_KEY } from './TerminalWindow';

let desktop;

beforeAll(buildAgent);
beforeEach(() => void (desktop = new Desktop()));
afterEach(() => desktop.dispose());

describe('switching', () => {
  test('the menu switches to a tab by its number', async () => {
    await desktop.openTab('echo first-$((1+1))');
    const window = await desktop.openAttachedWindow();

    await window.openMenu();
    window.typeText('1');

    await window.waitForText('first-2');
  });

  test('the menu opens a new tab', async () => {
    const window = await desktop.openAttachedWindow();

    await window.openMenu();
    window.typeText('n');

    await waitUntil(
      'a window on the new tab',
      async () => (await desktop.listTabs())[1]?.windowCount === 1,
    );
  });

  test('Escape returns from the menu to the tab', async () => {
    const window = await desktop.openAttachedWindow();

    await window.openMenu();
    window.typeText('\x1b');
    await window.waitForText(TAB_PROMPT);
    window.typeText('echo back-$((1+1))\r');

    await window.waitForText('back-2');
  });

  test('returning from the menu adds only the missed lines to the scrollback', async () => {
    const script = 'seq 1 50; until [ -e go ]; do sleep 0.1; done; seq 51 100; touch printed';
    const window = desktop.openWindow(`roamtab run '${script}'`);
    await window.waitForText('49\n50');
    window.typeText(MENU_KEY);
    await window.waitForText('Detach');
    desktop.writeFile('go', '');
    await waitUntil('the output', () => existsSync(desktop.getPath('printed')));

    window.typeText('\x1b');

    await window.waitForText('99\n100');
    const numbers = window.getLines().filter(line => /^\d+$/.test(line));
    expect(numbers).toEqual(Array.from({ length: 100 }, (_, index) => String(index + 1)));
  });

  test('pressing the key twice sends it to the program', async () => {
    const window = await desktop.openAttachedWindow();
    window.typeText(
      'stty raw; echo ready-$((1+1)); head -c 1 | od -An -tx1 | sed "s/ *1c/received/"\r',
    );
    await window.waitForText('ready-2');

    await window.openMenu();
    window.typeText(MENU_KEY);

    await window.waitForText('received\n');
  });

  test('late key release and mouse reports choose nothing in the menu', async () => {
    await desktop.openTab();
    const window = await desktop.openAttachedWindow();

    window.typeText(`${MENU_KEY}\x1b[92;5:3u\x1b[<35;1;1Md`);

    expect(await window.exitCode).toBe(0);
  });

  test('the key can be changed', async () => {
    await desktop.runCommand(['start']);
    await desktop.runCommand(['config', 'menu-key', 'Ctrl+G']);

    const window = await desktop.openAttachedWindow();

    await window.openMenu('\x07');
  });

  test('with several tabs, attach asks which one', async () => {
    await desktop.openTab();
    await desktop.openTab('echo second-$((1+1))');
    const window = desktop.openWindow('exec roamtab attach');
    await window.waitForText('Attach to which tab?');

    window.typeText('\x1b[B\r');

    await window.waitForText('second-2');
  });
});
