import { MAX_BODY_BYTE_COUNT, NUMBER_BASE, ScreenDecodeError } from './format';

/** Hermes limits the arguments of one call. */
const DECODE_CHUNK_BYTE_COUNT = 8192;
const MAX_NUMBER_DIGIT_COUNT = 8;

/** Hermes has no TextDecoder. These built-ins validate and decode UTF-8 in native code. */
function decodeUtf8(bytes: Uint8Array): string {
  let latin1Text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_BYTE_COUNT);
    latin1Text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  try {
    return decodeURIComponent(escape(latin1Text));
  } catch {
    throw new ScreenDecodeError('The body is not valid UTF-8');
  }
}

export class BodyReader {
  private readonly body: string;
  private readonly textPattern = /[^\x00-\x1f]*/y;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    if (bytes.length > MAX_BODY_BYTE_COUNT) {
      throw new ScreenDecodeError(
        `The body has ${bytes.length} bytes; the limit is ${MAX_BODY_BYTE_COUNT}`,
      );
    }
    this.body = decodeUtf8(bytes);
  }

  isAtEnd(): boolean {
    return this.offset >= this.body.length;
  }

  peekCharCode(): number {
    if (this.offset >= this.body.length) {
      throw new ScreenDecodeError(`The body is truncated at offset ${this.offset}`);
    }
    return this.body.charCodeAt(this.offset);
  }

  readCharCode(): number {
    const charCode = this.peekCharCode();
    this.offset += 1;
    return charCode;
  }

  readNumber(): number {
    let value = 0;
    let weight = 1;
    for (let digitIndex = 0; digitIndex < MAX_NUMBER_DIGIT_COUNT; digitIndex += 1) {
      const charCode = this.readCharCode();
      if (charCode < NUMBER_BASE) {
        return value + charCode * weight;
      }
      if (charCode >= 2 * NUMBER_BASE) {
        break;
      }
      value += (charCode - NUMBER_BASE) * weight;
      weight *= NUMBER_BASE;
    }
    throw new ScreenDecodeError(`The number before offset ${this.offset} is malformed`);
  }

  readSignedNumber(): number {
    const value = this.readNumber();
    return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
  }

  /** Reads up to the next opcode. */
  readText(): string {
    const startOffset = this.offset;
    this.textPattern.lastIndex = startOffset;
    this.textPattern.test(this.body);
    this.offset = this.textPattern.lastIndex;
    return this.body.slice(startOffset, this.offset);
  }

  readSizedText(minLength: number, maxLength: number): string {
    const length = checkRange(
      'text length',
      this.readNumber(),
      minLength,
      Math.min(maxLength, this.body.length - this.offset),
    );
    this.offset += length;
    return this.body.slice(this.offset - length, this.offset);
  }
}

export function checkRange(name: string, value: number, min: number, max: number): number {
  if (value < min || value > max) {
    throw new ScreenDecodeError(`${name} is ${value}; expected ${min} to ${max}`);
  }
  return value;
}
