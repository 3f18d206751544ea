import { ENTER_DELAY_MS, InputWriter, MAX_PENDING_BYTE_COUNT } from './inputWriter';

let writer;
let written;
let freeByteCount;

beforeEach(() => {
  jest.useFakeTimers();
  written = '';
  freeByteCount = Infinity;
  const tryWrite = bytes => {
    const accepted = bytes.subarray(0, Math.min(freeByteCount, bytes.length));
    freeByteCount -= accepted.length;
    written += accepted.toString();
    return accepted.length;
  };
  writer = new InputWriter({ tryWrite, drainInput: () => Buffer.alloc(0) });
});

function resumeReading() {
  freeByteCount = Infinity;
  jest.advanceTimersByTime(100);
}

describe("the phone's Enter", () => {
  it('is held for 300 ms after text, with the input behind it', () => {
    writer.writeFromPhone('ls', true);
    writer.writeFromPhone('\r', false);
    writer.writeFromPhone('q', false);

    jest.advanceTimersByTime(ENTER_DELAY_MS - 1);
    expect(written).toBe('ls');
    jest.advanceTimersByTime(1);
    expect(written).toBe('ls\rq');
  });

  it('is held from when a slow program has taken the text', () => {
    freeByteCount = 0;
    writer.writeFromPhone('ls', true);
    writer.writeFromPhone('\r', false);
    jest.advanceTimersByTime(5000);

    resumeReading();

    expect(written).toBe('ls');
  });

  it('is not held after a key', () => {
    writer.writeFromPhone('\t', false);
    writer.writeFromPhone('\r', false);

    expect(written).toBe('\t\r');
  });

  it('is cancelled by ^C', () => {
    writer.writeFromPhone('ls', true);
    writer.writeFromPhone('\r', false);

    writer.writeFromPhone('\x03', false);
    jest.advanceTimersByTime(1000);

    expect(written).toBe('ls\x03');
  });

  it('delays neither the desktop nor replies', () => {
    writer.writeFromPhone('ls', true);
    writer.writeFromPhone('\r', false);

    writer.writeNow('\r');
    writer.writeReply('\x1b[0n');

    expect(written).toBe('ls\r\x1b[0n');
  });
});

describe('while the program does not read', () => {
  const paste = `\x1b[200~${'x'.repeat(100)}\x1b[201~`;

  beforeEach(() => {
    freeByteCount = 10;
    writer.writeFromPhone(paste, true);
  });

  it('keeps a reply out of the middle of a paste', () => {
    writer.writeReply('\x1b[0n');

    resumeReading();

    expect(written).toBe(`${paste}\x1b[0n`);
  });

  it('lets ^C end the paste and discard its remainder', () => {
    writer.writeFromPhone('\x03', false);

    resumeReading();

    expect(written).toBe('\x1b[200~xxxx\x1b[201~\x03');
  });

  it('refuses input past the limit', () => {
    expect(() => writer.writeFromPhone('x'.repeat(MAX_PENDING_BYTE_COUNT), true)).toThrow(
      expect.objectContaining({ code: 'input_overflow' }),
    );
  });

  it('drops replies past their limit', () => {
    for (let count = 0; count < 1000; count++) {
      writer.writeReply('r'.repeat(1024));
    }

    resumeReading();

    expect(written).toHaveLength(paste.length + 64 * 1024);
  });

  it("resolves a window's write once the program has taken it", async () => {
    const onWritten = jest.fn();
    writer.writeNow('a').then(onWritten);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onWritten).not.toHaveBeenCalled();

    freeByteCount = Infinity;
    await jest.advanceTimersByTimeAsync(100);

    expect(onWritten).toHaveBeenCalled();
  });
});
