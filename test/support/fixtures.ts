import { test as base, expect } from '@playwright/test';
import which from 'which';
import type { Agent } from '../../dev/stack/Agent';
import { startBuiltPreview, type PreviewServer } from '../../dev/stack/previewServer';
import type { FaultProxy } from './FaultProxy';
import { Phone } from './Phone';
import { shouldSkipTest } from './shouldSkipTest';
import { TestStack, type TestAccount } from './TestStack';

interface WorkerFixtures {
  stack: TestStack;
  preview: PreviewServer;
}

interface TestFixtures {
  /** A new account for each test. */
  account: TestAccount;
  /** An online agent of `account`, with no tabs. */
  agent: Agent;
  /** The phone's link to the relay. */
  phoneProxy: FaultProxy;
  /** The app in `page`, not yet launched. An uncaught exception in it fails the test. */
  phone: Phone;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const stack = await TestStack.start();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  preview: [
    async ({ stack }, use) => {
      const preview = await startBuiltPreview(
        process.env.ROAMTAB_PREVIEW_DIRECTORY!,
        stack.relay.url,
      );
      await use(preview);
      await preview.stop();
    },
    { scope: 'worker' },
  ],
  account: async ({ stack }, use) => use(await stack.createAccount()),
  agent: async ({ stack, account }, use) => {
    const agent = await stack.startAgent(account);
    await use(agent);
    await agent.stop();
  },
  phoneProxy: async ({ stack, preview }, use) => use(await stack.startProxy(preview.port)),
  phone: async ({ page, phoneProxy }, use) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
    await use(new Phone(page, phoneProxy.url));
    expect(pageErrors).toEqual([]);
  },
});

/** Skips the current test where `program` is missing, except in CI. */
export function requireProgram(program: string): void {
  test.skip(shouldSkipTest(which.sync(program, { nothrow: true })), `${program} is not installed`);
}

export { expect };
