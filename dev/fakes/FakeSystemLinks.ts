import type { SystemLinks } from '../../src/services/deviceServices';

export class FakeSystemLinks implements SystemLinks {
  openSettingsCount = 0;
  readonly openedUrls: string[] = [];

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async openInBrowser(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
