import { mkdtempSync, realpathSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getRowText } from '@roamtab/protocol';
import which from 'which';

import { TabRegistry } from '../../../agent/src/tabs/tabRegistry';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { shouldSkipTest } from '../shouldSkipTest';

const TIMEOUT_MS = 20_000;

/** `describe`, or `describe.skip` where `program` is missing outside CI. */
export function describeWithProgram(program) {
  return shouldSkipTest(which.sync(program, { nothrow: true })) ? describe.skip : describe;
}

export function getScreenText(tab) {
  return tab.emulator.getScreen().rows.map(getRowText).join('\n').trimEnd();
}

/** Resolves to the first truthy result of `read`. */
export async function waitOnTab(tab, read) {
  try {
    return await waitUntil(String(read), read, TIMEOUT_MS);
  } catch (error) {
    throw new Error(`${error.message}\n${JSON.stringify(tab.toReport())}\n${getScreenText(tab)}`);
  }
}

export function waitForText(tab, text) {
  return waitOnTab(tab, () => getScreenText(tab).includes(text));
}

export function waitForPrompt(tab) {
  return waitOnTab(tab, () => tab.toReport().prompt);
}

export function sendInput(tab, data, kind = 'raw') {
  return tab.writeFromPhone(1, { type: 'input', tabId: tab.id, data, kind });
}

export function sendAnswer(tab, prompt, optionIndex) {
  return tab.answerPrompt({
    type: 'answer',
    tabId: tab.id,
    expectedPromptId: prompt.id,
    optionIndex,
  });
}

/** Gives each test of the enclosing block a registry of real shells and an empty home directory. */
export function useRealTabs() {
  const context = {
    home: '',
    registry: new TabRegistry(),
    openTab: ({ env = {}, ...options } = {}) =>
      context.registry.openTab({
        cwd: context.home,
        env: { PATH: process.env.PATH, HOME: context.home, SHELL: 'bash', HISTFILE: '', ...env },
        ...options,
      }),
  };
  beforeEach(() => {
    context.home = realpathSync(mkdtempSync(join(tmpdir(), 'roamtab-tab-')));
    context.registry = new TabRegistry();
  });
  afterEach(async () => {
    context.registry.closeAllTabs();
    // A shell may still write its history while it ends.
    await rm(context.home, { recursive: true, force: true, maxRetries: 5 });
  });
  return context;
}
