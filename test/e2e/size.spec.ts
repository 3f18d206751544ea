import { DesktopWindow } from '../support/DesktopWindow';
import { expect, test } from '../support/fixtures';
import { SHELL_PROMPT } from '../support/TestStack';
import { Touchscreen } from '../support/Touchscreen';

/** Prints the PTY's size once, and again on each SIGWINCH. */
const SIZE_LOGGER = `clear; node -e 'f=()=>console.log("size",...process.stdout.getWindowSize());f();process.stdout.on("resize",f);process.stdin.on("data",()=>console.log("end"))'`;

async function readColumnCounts(phone, minCount: number): Promise<number[]> {
  await expect.poll(() => phone.getTerminalRow(/^size/).count()).toBeGreaterThanOrEqual(minCount);
  // Input follows any resize on the same socket, so its echo ends the log.
  await phone.tapButton('Enter');
  await expect(phone.getTerminalRow('end')).toBeAttached();
  const rows = await phone.getTerminalRow(/^size/).allTextContents();
  return rows.map(row => Number(row.split(' ')[1]));
}

test.use({ hasTouch: true });

test.describe(() => {
  test.beforeEach(async ({ phone, account, agent: _agent }) => {
    await phone.launchSignedIn(account);
    await phone.openNewTab();
    await phone.runCommand(SIZE_LOGGER.replace('node', process.execPath));
    await expect(phone.getTerminalRow(/^size/)).toBeAttached();
    await phone.getField('Message').fill('half a thought');
  });

  test('a pinch narrows the PTY once', async ({ phone, page }) => {
    const touchscreen = await Touchscreen.attachToPage(page);
    await touchscreen.dragFingers(
      [
        [150, 300],
        [230, 300],
      ],
      [
        [30, 300],
        [350, 300],
      ],
    );

    const columnCounts = await readColumnCounts(phone, 2);
    expect(columnCounts).toHaveLength(2);
    expect(columnCounts[1]).toBeLessThan(columnCounts[0]);
  });

  for (const [device, viewport] of Object.entries({
    phone: { width: 390, height: 844 },
    tablet: { width: 820, height: 1180 },
  })) {
    test.describe(() => {
      test.use({ viewport });

      test(`rotating a ${device} resizes the PTY and keeps the draft`, async ({ phone, page }) => {
        await page.setViewportSize({ width: viewport.height, height: viewport.width });

        const columnCounts = await readColumnCounts(phone, 2);
        expect(columnCounts.at(-1)).not.toBe(columnCounts[0]);
        await expect(phone.getField('Message')).toHaveValue('half a thought');
      });
    });
  }
});

test.describe('with a desktop window attached', () => {
  const WIDE_LINE = 'word '.repeat(14) + 'last';
  let desktopWindow: DesktopWindow;

  async function readColumnCount(agent): Promise<number> {
    return (await agent.listTabs())[0].cols;
  }

  test.beforeEach(async ({ phone, account, agent }) => {
    desktopWindow = new DesktopWindow(agent, await agent.openTab([`clear; echo ${WIDE_LINE}`]));
    await desktopWindow.waitForOutput(SHELL_PROMPT);
    await phone.launchSignedIn(account);
    await phone.openTab('bash');
    await expect(phone.getTerminalRow(WIDE_LINE)).toBeAttached();
  });

  test('Wrap to fit rewraps the rows without resizing the PTY', async ({ phone, page, agent }) => {
    await page.getByRole('switch', { name: 'Wrap to fit' }).tap();

    await expect(phone.getTerminalRow(WIDE_LINE)).toHaveCount(0);
    await expect(phone.getTerminalRow(/word last$/)).toBeAttached();
    expect(await readColumnCount(agent)).toBe(80);
  });

  test('Wrap to fit is still on after a restart', async ({ phone, page }) => {
    await page.getByRole('switch', { name: 'Wrap to fit' }).tap();
    await page.reload();
    await phone.openTab('bash');

    await expect(page.getByRole('switch', { name: 'Wrap to fit' })).toBeChecked();
  });

  test('Fit to phone says why an active window keeps the size', async ({ phone, agent }) => {
    desktopWindow.typeText('typed');
    await expect(phone.getTerminalRow(/typed$/)).toBeAttached();

    await phone.tapButton('Fit to phone');

    await expect(phone.getText(/^The desktop keeps its size/)).toBeVisible();
    expect(await readColumnCount(agent)).toBe(80);
  });
});
