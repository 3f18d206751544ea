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
interface Tour {
  translate(key: string, values?: Values): string;
  tap(key: string, values?: Values): Promise<void>;
  /** Taps the card or row whose name starts with `title`. */
  tapCard(title: string): Promise<void>;
  fill(key: string, text: string, values?: Values): Promise<void>;
  waitFor(key: string, values?: Values): Promise<void>;
  closeSheet(): Promise<void>;
  openSection(namespace: 'directories' | 'settings'): Promise<void>;
  /** Writes `screenshots/<project>/<name>.png`. */
  capture(name: string): Promise<void>;
}

export const test = base.extend<{ tour: Tour; textScale: number }>({
  textScale: [1, { option: true }],
  tour: async ({ page, phone, locale, viewport, textScale }, use, { project }) => {
    const i18n = createInstance();
    await i18n.init({ resources: { en, zh }, lng: locale, interpolation: { escapeValue: false } });
    const translate = (key: string, values?: Values) =>
      i18n.t(key as never, values as never) as unknown as string;
    const tap = (key: string, values?: Values) =>
      phone.getButton(translate(key, values)).last().click();
    await use({
      translate,
      tap,
      tapCard: title =>
        phone
          .getButton(new RegExp(`^${title}`))
          .first()
          .click(),
      fill: (key, text, values) => phone.getField(translate(key, values)).fill(text),
      waitFor: (key, values) => expect(phone.getText(translate(key, values)).first()).toBeVisible(),
      closeSheet: () =>
        page
          .getByRole('dialog')
          .getByRole('button', { name: translate('common:close'), exact: true })
          .click(),
      async openSection(namespace) {
        if (viewport!.width < sizes.wideLayoutMinWidth) {
          await page.getByRole('tab', { name: translate(`${namespace}:title`) }).click();
        } else if (namespace === 'settings') {
          await tap('settings:title');
        }
      },
      async capture(name) {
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
