import zlib from 'react-zlib-js';
import Buffer from 'react-zlib-js/buffer';

const DICTIONARY_BYTE_COUNT = 2048;

/** Inflates one socket's message frames, each with the end of the earlier ones as its dictionary. */
export class MessageInflater {
  private dictionary = Buffer.concat([]);

  /** Returns null if `body` is corrupt, after which no later frame can be inflated. */
  inflateMessage(body: Uint8Array): string | null {
    try {
      const json = zlib.inflateSync(Buffer.from(body), { dictionary: this.dictionary });
      const history = Buffer.concat([this.dictionary, json]);
      this.dictionary = Buffer.from(history.subarray(-DICTIONARY_BYTE_COUNT));
      return json.toString();
    } catch {
      return null;
    }
  }
}
