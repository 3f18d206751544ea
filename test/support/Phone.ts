import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { FAKE_TOKENS_KEY } from '../../dev/fakes/FakeTokenStorage';
import type { Credentials } from '../../dev/stack/Agent';
import { DEFAULT_COMPUTER_NAME, SHELL_PROMPT, type TestAccount } from './TestStack';

export const INSTALL_HINT = 'Install the desktop terminal and sign in with this account.';
export const RECONNECTING_BANNER = /^Reconnecting \(attempt \d+\)$/;

/** Operates the app in the frameless preview. `window.device` holds its fake device services. */
export class Phone {
  /** The visible rows of the terminal, as a screen reader gets them. */
  readonly terminalRows: Locator;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {
    this.terminalRows = page.getByTestId('terminal-row');
  }

  async launchApp(): Promise<void> {
    await this.page.goto(`${this.previewUrl}/phone.html`);
  }

  /** Launches with the account's tokens already stored, as after an earlier sign-in. */
  async launchSignedIn({ accountId, accessToken, refreshToken }: TestAccount): Promise<void> {
    await this.page.addInitScript(
      ([key, tokens]) => {
        // Seeds the first launch only, so that a reload sees what the app stored.
        if (window === top && !sessionStorage.getItem(key)) {
          sessionStorage.setItem(key, 'seeded');
          localStorage.setItem(key, tokens);
        }
      },
      [FAKE_TOKENS_KEY, JSON.stringify({ accountId, accessToken, refreshToken })] as const,
    );
    await this.launchApp();
  }

  /** A string matches the whole label. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens that the navigator keeps mounted below the current one do not match. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** A string matches a whole row, ignoring the spaces around it. */
  getTerminalRow(text: string | RegExp): Locator {
    return this.terminalRows.and(this.page.getByText(text, { exact: true }));
  }

  getComputerCard(name = DEFAULT_COMPUTER_NAME): Locator {
    return this.getButton(new RegExp(`^${name}\\b`));
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  selectSection(name: 'Computers' | 'Folders' | 'Settings'): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  async submitSignIn({ email, password }: Credentials): Promise<void> {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.tapButton('Sign in');
  }

  /** From Computers, opens a tab in the computer's home directory and waits for its prompt. */
  async openNewTab(): Promise<void> {
    await this.getComputerCard().click();
    await this.tapButton('New tab');
    await this.tapButton(/^Home folder/);
    await expect(this.getTerminalRow(SHELL_PROMPT)).toBeAttached();
  }

  /** From Computers, opens the computer's tab whose title starts with `title`. */
  async openTab(title: string): Promise<void> {
    await this.getComputerCard().click();
    await expect(this.getButton('New tab')).toBeVisible();
    await this.tapButton(new RegExp(`^${title}`));
    await expect(this.terminalRows.first()).toBeAttached();
  }

  /** Sends `text` from the text field and waits for the agent's acknowledgement. */
  async sendText(text: string): Promise<void> {
    await this.getField('Message').fill(text);
    await this.tapButton('Send');
    await expect(this.getField('Message')).toHaveValue('');
  }

  async runCommand(commandLine: string): Promise<void> {
    await this.sendText(commandLine);
    await this.tapButton('Enter');
  }

  async readTerminalText(): Promise<string> {
    return (await this.terminalRows.allTextContents())
      .map(row => row.trimEnd())
      .join('\n')
      .trimEnd();
  }

  /** Counts the terminal's pixels of exactly `color`, given as `#RRGGBB`. */
  async countTerminalPixels(color: string): Promise<number> {
    const screenshot = await this.page.getByTestId('terminal-grid').screenshot();
    const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
    const expectedValue = parseInt(color.slice(1), 16);
    let pixelCount = 0;
    for (let offset = 0; offset < pixels.length; offset += 3) {
      pixelCount += Number(pixels.readUIntBE(offset, 3) === expectedValue);
    }
    return pixelCount;
  }

  setAirplaneMode(isOn: boolean): Promise<void> {
    return this.page.evaluate(
      isConnected => window.device.networkStatus.setConnected(isConnected),
      !isOn,
    );
  }

  moveToBackground(): Promise<void> {
    return this.page.evaluate(() => window.device.lifecycle.setPhase('background'));
  }

  /** Returns to the foreground with the device's clock advanced by `backgroundDurationMs`. */
  returnToForeground(backgroundDurationMs = 0): Promise<void> {
    return this.page.evaluate(durationMs => {
      window.device.lifecycle.advanceClock(durationMs);
      window.device.lifecycle.setPhase('active');
    }, backgroundDurationMs);
  }

  /** Picks one file for each entry of `images`, whose keys are file names. */
  async attachImages(images: Record<string, Buffer>, buttonName = 'Attach images'): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (
      await fileChooser
    ).setFiles(
      Object.entries(images).map(([name, buffer]) => ({
        name,
        buffer,
        mimeType: 'application/octet-stream',
      })),
    );
  }

  setClipboardText(text: string): Promise<void> {
    return this.page.evaluate(value => window.device.clipboard.setText(value), text);
  }
}
