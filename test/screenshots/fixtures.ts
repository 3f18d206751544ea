import { createInstance } from 'i18next';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Agent } from '../../dev/stack/Agent';
import { resolveRepositoryPath } from '../../dev/stack/paths';
import { en } from '../../src/i18n/locales/en';
import { zh } from '../../src/i18n/locales/zh';
import { sizes } from '../../src/theme/metrics';
import { expect, test as base } from '../support/fixtures';
import { scaleText } from './scaleText';

type Values = Record<string, string | number>;

/** Operates the app by translation key, so that one script serves both languages and layouts. */
interface ScreenshotDriver {
  translateKey(key: string, values?: Values): string;
  tapButton(key: string, values?: Values): Promise<void>;
  /** Taps the card or row whose name starts with `title`. */
  tapCard(title: string): Promise<void>;
  fillField(key: string, text: string, values?: Values): Promise<void>;
  waitForText(key: string, values?: Values): Promise<void>;
  closeSheet(): Promise<void>;
  openSection(namespace: 'directories' | 'settings'): Promise<void>;
  /** Writes `screenshots/<project>/<name>.png`. */
  saveScreenshot(name: string): Promise<void>;
}

export const test = base.extend<{ driver: ScreenshotDriver; textScale: number }>({
  textScale: [1, { option: true }],
  driver: async ({ page, phone, locale, viewport, textScale }, use, { project }) => {
    const i18n = createInstance();
    await i18n.init({ resources: { en, zh }, lng: locale, interpolation: { escapeValue: false } });
    const translateKey = (key: string, values?: Values) =>
      i18n.t(key as never, values as never) as unknown as string;
    const tapButton = (key: string, values?: Values) =>
      phone.getButton(translateKey(key, values)).last().click();
    await use({
      translateKey,
      tapButton,
      tapCard: title =>
        phone
          .getButton(new RegExp(`^${title}`))
          .first()
          .click(),
      fillField: (key, text, values) => phone.getField(translateKey(key, values)).fill(text),
      waitForText: (key, values) =>
        expect(phone.getText(translateKey(key, values)).first()).toBeVisible(),
      closeSheet: () =>
        page
          .getByRole('dialog')
          .getByRole('button', { name: translateKey('common:close'), exact: true })
          .click(),
      async openSection(namespace) {
        if (viewport!.width < sizes.wideLayoutMinWidth) {
          await page.getByRole('tab', { name: translateKey(`${namespace}:title`) }).click();
        } else if (namespace === 'settings') {
          await tapButton('settings:title');
        }
      },
      async saveScreenshot(name) {
        if (textScale !== 1) {
          await page.evaluate(scaleText, textScale);
        }
        // Motion is reduced, so two frames complete every transition.
        await page.evaluate(
          () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
        );
        await page.screenshot({
          path: resolveRepositoryPath(`screenshots/${project.name}/${name}.png`),
          animations: 'disabled',
        });
      },
    });
  },
});

/** Creates `~/code/<name>` on the agent's computer, and returns its absolute path. */
export async function createProjectDirectory(agent: Agent, name: string): Promise<string> {
  const directory = join(agent.workingDirectory, 'code', name);
  await mkdir(directory, { recursive: true });
  return directory;
}

export { expect };
