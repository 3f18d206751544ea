import type { Clipboard } from '../../src/services/deviceServices';

export class FakeClipboard implements Clipboard {
  text = '';

  async getText(): Promise<string> {
    return this.text;
  }

  setText(text: string): void {
    this.text = text;
  }
}
