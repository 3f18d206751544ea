import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS, findChromium } from './test/support/findChromium';

export default defineConfig({
  globalSetup: './test/support/globalSetup.ts',
  // Jest runs the `.test.ts` files.
  testMatch: '*.spec.ts',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'acceptance', testDir: 'test/acceptance' },
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // These limits detect a hang on a loaded machine. Benchmarks measure speed.
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    actionTimeout: 45_000,
    colorScheme: 'dark',
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGS,
    },
  },
});
