import type { FileReader } from '../../src/services/deviceServices';

export class FakeFileReader implements FileReader {
  private readonly files = new Map<string, Uint8Array>();

  /** Returns the URI of the new file. */
  addFile(fileName: string, bytes: Uint8Array): string {
    const uri = `file:///fake/${this.files.size}/${encodeURIComponent(fileName)}`;
    this.files.set(uri, bytes);
    return uri;
  }

  getBytes(uri: string): Uint8Array {
    const bytes = this.files.get(uri);
    if (!bytes) {
      throw new Error(`No file at uri=${uri}`);
    }
    return bytes;
  }

  async getByteCount(uri: string): Promise<number> {
    return this.getBytes(uri).length;
  }

  async readRange(uri: string, startOffset: number, endOffset: number): Promise<Uint8Array> {
    return this.getBytes(uri).slice(startOffset, endOffset);
  }
}
