import { NUMBER_BASE } from './format';

/** Builds a frame body as a string, which the sender encodes as UTF-8. */
export class BodyWriter {
  body = '';

  writeOpcode(opcode: number): void {
    this.body += String.fromCharCode(opcode);
  }

  writeNumber(value: number): void {
    let rest = value;
    while (rest >= NUMBER_BASE) {
      this.body += String.fromCharCode(NUMBER_BASE + (rest % NUMBER_BASE));
      rest = Math.floor(rest / NUMBER_BASE);
    }
    this.body += String.fromCharCode(rest);
  }

  writeSignedNumber(value: number): void {
    this.writeNumber(value < 0 ? -2 * value - 1 : 2 * value);
  }

  /** Writes text that ends at the next opcode. */
  writeText(text: string): void {
    this.body += text;
  }

  writeSizedText(text: string): void {
    this.writeNumber(text.length);
    this.body += text;
  }
}
