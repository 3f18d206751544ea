import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDatabaseUrl, dropDatabase } from '../../dev/stack/database';
import { ManagedProcess } from '../../dev/stack/ManagedProcess';
import { assertPortIsFree, reservePort, LOOPBACK_ADDRESS } from '../../dev/stack/ports';
import { getPreviewCacheDirectory } from '../../dev/stack/previewServer';
import { waitUntil } from '../../dev/stack/waitUntil';
import { expect, test } from '../support/fixtures';

const START_TIMEOUT_MS = 180_000;
const databaseUrl = buildDatabaseUrl(`roamtab_test_${randomBytes(6).toString('hex')}`);
const ports = { relay: 0, preview: 0, metro: 0 };
let stateDirectory: string;
let launcher: ManagedProcess;

function startLauncher(environment = { DATABASE_URL: databaseUrl }) {
  const portOptions = Object.entries(ports).map(([name, port]) => `--${name}-port=${port}`);
  return new ManagedProcess(
    'npm run dev',
    [
      process.execPath,
      '--import=tsx',
      'dev/launcher/main.ts',
      `--state-directory=${stateDirectory}`,
      ...portOptions,
    ],
    { environment },
  );
}

const readPrintedValue = (label: string) => launcher.stdout.match(`${label} +(\\S+)`)![1];

test.describe.configure({ mode: 'serial', timeout: 2 * START_TIMEOUT_MS });

test.beforeAll(async () => {
  test.setTimeout(START_TIMEOUT_MS);
  for (const name of Object.keys(ports)) {
    ports[name] = await reservePort();
  }
  stateDirectory = await mkdtemp(join(tmpdir(), 'roamtab-dev-'));
  launcher = startLauncher();
  await waitUntil(
    'the launcher',
    () => launcher.stdout.includes('Ctrl+C') || !launcher.isRunning,
    START_TIMEOUT_MS,
  );
  expect(launcher.isRunning, launcher.output).toBe(true);
});

test.afterAll(async () => {
  await launcher.stop();
  await dropDatabase(databaseUrl);
  await rm(stateDirectory, { recursive: true });
  await rm(getPreviewCacheDirectory(ports.preview), { recursive: true, force: true });
});

test('the printed login shows the demo tool waiting in the preview', async ({ page }) => {
  await page.setViewportSize({ width: 900, height: 920 });
  await page.goto(readPrintedValue('Preview'), { timeout: START_TIMEOUT_MS });
  const app = page.frameLocator('iframe');
  await app
    .getByRole('textbox', { name: 'E-mail' })
    .fill(readPrintedValue('E-mail'), { timeout: START_TIMEOUT_MS });
  await app.getByRole('textbox', { name: 'Password' }).fill(readPrintedValue('Password'));
  await app.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(app.getByText('Do you want to proceed?')).toBeVisible();

  await page.getByRole('button', { name: 'Emit a waiting event' }).click();
  await expect(app.getByTestId('terminal-rows')).toContainText('Do you want to proceed?');
});

for (const [name, path] of [
  ['relay', '/health'],
  ['preview', '/relay/health'],
  ['metro', '/package.json'],
]) {
  test(`the ${name} port refuses a foreign Host or Origin`, async ({ request }) => {
    const isServed = headers =>
      request.get(`http://${LOOPBACK_ADDRESS}:${ports[name]}${path}`, { headers }).then(
        response => response.ok(),
        () => false,
      );

    expect(await isServed({})).toBe(true);
    expect(await isServed({ Host: 'rebound.example' })).toBe(false);
    expect(await isServed({ Origin: 'http://rebound.example' })).toBe(false);
  });
}

test('a taken port fails in one line that names the option', async () => {
  const secondLauncher = startLauncher();

  expect(await secondLauncher.exited).toBe(1);
  expect(secondLauncher.output).toMatch(/^Port \d+ is in use: .*--relay-port.*$/m);
});

test('SIGINT stops every program and releases the ports', async () => {
  launcher.sendSignal('SIGINT');

  expect(await launcher.exited).toBe(0);
  for (const [name, port] of Object.entries(ports)) {
    await expect(assertPortIsFree(port, LOOPBACK_ADDRESS, name)).resolves.toBeUndefined();
  }
});

test('an unreachable PostgreSQL fails in one line with the remedy', async () => {
  const emptySocketDirectory = encodeURIComponent(stateDirectory);
  const failedLauncher = startLauncher({
    DATABASE_URL: `postgresql:///roamtab?host=${emptySocketDirectory}`,
  });

  expect(await failedLauncher.exited).toBe(1);
  expect(failedLauncher.output).toMatch(/^PostgreSQL is unreachable: start it.*$/m);
});
