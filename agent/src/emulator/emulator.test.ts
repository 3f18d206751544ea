import { createHash } from 'node:crypto';
import {
  Attribute,
  DEFAULT_STYLE,
  getRowText,
  getSpanCells,
  MAX_CLUSTER_LENGTH,
  RGB_COLOR_OFFSET,
} from '@roamtab/protocol';
import { Emulator } from './emulator';

function createEmulator(output, cols = 20, rows = 3) {
  const emulator = new Emulator(cols, rows);
  emulator.write(output);
  return emulator;
}

const getSpans = output => createEmulator(output).getScreen().rows[0].spans;
const getTexts = ({ rows }) => rows.map(getRowText);
const printLines = count => Array.from({ length: count }, (_, index) => `${index}\r\n`).join('');
const printLink = (link, text) => `\x1b]8;;${link}\x1b\\${text}\x1b]8;;\x1b\\`;

function collectEvents(name, output) {
  const emulator = new Emulator(20, 3);
  const values = [];
  emulator.on(name, value => values.push(value));
  emulator.write(output);
  return values;
}

describe('cell widths', () => {
  test.each([
    ['⏺', 1],
    ['✻', 1],
    ['⠋', 1],
    ['e\u0301', 1],
    ['漢', 2],
    ['한', 2],
    ['😀', 2],
    ['✅', 2],
    ['❤️', 2],
    ['👍🏽', 2],
    ['🇯🇵', 2],
    ['👨‍👩‍👧‍👦', 2],
  ])('%s is one cell of width %i', (text, width) => {
    const { rows, cursorCol } = createEmulator(`${text}|`).getScreen();
    expect(rows[0].spans.flatMap(getSpanCells)).toEqual([text, '|']);
    expect([rows[0].spans[0].cellWidth, cursorCol]).toEqual([width, width + 1]);
  });

  test('an emoji sequence that is split over two writes is one cell', () => {
    const emulator = createEmulator('👩\u200d');
    emulator.write('💻');
    expect(emulator.getScreen().cursorCol).toBe(2);
  });

  test('a byte order mark and a zero-width space take no column', () => {
    expect(createEmulator('\ufeffa\u200bb').getScreen().cursorCol).toBe(2);
  });
});

describe('screen capture', () => {
  test('a cell has its colours and attributes', () => {
    expect(getSpans('\x1b[1;3;4;9;38;2;1;2;3;48;5;200mx')[0].style).toEqual({
      foreground: RGB_COLOR_OFFSET + 0x010203,
      background: 200,
      attributes: Attribute.bold | Attribute.italic | Attribute.underline | Attribute.strikethrough,
      link: null,
    });
  });

  test('an OSC 8 link covers its text and nothing after it', () => {
    const styles = getSpans(`${printLink('https://a.test/', 'docs')} x`).map(span => span.style);
    expect(styles).toEqual([{ ...DEFAULT_STYLE, link: 'https://a.test/' }, DEFAULT_STYLE]);
  });

  test('a link whose target alone changes is captured again', () => {
    const emulator = createEmulator(printLink('https://a.test/', 'docs'));
    emulator.getScreen();
    emulator.write(`\r${printLink('https://b.test/', 'docs')}`);
    expect(emulator.getScreen().rows[0].spans[0].style.link).toBe('https://b.test/');
  });

  test('trailing blanks are kept only where they show', () => {
    const screen = createEmulator('\x1b[31ma  \r\n\x1b[44mb  ').getScreen();
    expect(getTexts(screen)).toEqual(['a', 'b  ', '']);
  });

  test('a redraw of the same text gives the same screen object', () => {
    const emulator = createEmulator('same');
    const screen = emulator.getScreen();
    emulator.write('\x1b[2J\x1b[Hsame');
    expect(emulator.getScreen()).toBe(screen);
  });

  test('a row keeps its identity when it scrolls', () => {
    const emulator = createEmulator('a\r\nb\r\nc');
    const row = emulator.getScreen().rows[2];
    emulator.write('\r\n');
    expect(emulator.getScreen().rows[1]).toBe(row);
  });

  test('a full reset shows the cursor again', () => {
    expect(createEmulator('\x1b[?25l').getScreen().isCursorVisible).toBe(false);
    expect(createEmulator('\x1b[?25l\x1bc').getScreen().isCursorVisible).toBe(true);
  });

  test('the size is clamped to the limits of the protocol', () => {
    const { cols, rows } = new Emulator(5000, 0);
    expect([cols, rows]).toEqual([1000, 1]);
  });
});

describe('history', () => {
  test.each([
    ['a new terminal', ''],
    ['a full reset', '\x1bc'],
    ['the alternate screen', '\x1b[?1049h\x1b[?1049l'],
  ])('a line keeps its index when older lines are dropped, after %s', (_name, prefix) => {
    const emulator = createEmulator(prefix + printLines(6002));
    expect(emulator.getScreen()).toMatchObject({ historyStartIndex: 1000, historyEndIndex: 6000 });
    expect(getTexts(emulator.getHistoryPage(1234, 2))).toEqual(['1234', '1235']);
  });

  test('a page is clamped to the scrollback', () => {
    const emulator = createEmulator(printLines(5004));
    expect(emulator.getHistoryPage(0, 4)).toMatchObject({ startIndex: 2, rows: { length: 2 } });
    expect(getTexts(emulator.getHistoryPage(5001, 9))).toEqual(['5001']);
  });

  test.each([
    ['a resize', emulator => emulator.resize(10, 3)],
    ['clearing the scrollback', emulator => emulator.write('\x1b[3J')],
    ['a full reset', emulator => emulator.write('\x1bc')],
  ])('%s starts a new epoch', (_name, change) => {
    const emulator = createEmulator(printLines(9));
    change(emulator);
    expect(emulator.getScreen().historyEpoch).toBe(1);
  });

  test('the alternate screen has no scrollback', () => {
    const screen = createEmulator(`${printLines(9)}\x1b[?1049h`).getScreen();
    expect(screen).toMatchObject({ historyEpoch: 0, historyStartIndex: 7, historyEndIndex: 7 });
  });
});

describe('modes', () => {
  test('reports the modes that decide how input is encoded', () => {
    expect(createEmulator('\x1b[?1;1002;1006;1049;2004;2026h\x1b[>5u').getModes()).toEqual({
      isAlternate: true,
      isApplicationCursor: true,
      isBracketedPaste: true,
      isSynchronizedOutput: true,
      mouseTracking: 'drag',
      isSgrMouse: true,
      kittyFlags: 5,
    });
  });

  test.each([
    ['a pop restores the earlier flags', '\x1b[>1u\x1b[>3u\x1b[<u', 1],
    ['popping past the bottom turns them off', '\x1b[=1u\x1b[<9u', 0],
    ['bits can be set and cleared', '\x1b[=1u\x1b[=6;2u\x1b[=2;3u', 5],
    ['the alternate screen has its own', '\x1b[?1049h\x1b[>1u\x1b[?1049l', 0],
  ])('kitty flags: %s', (_name, output, flags) => {
    expect(createEmulator(output).getModes().kittyFlags).toBe(flags);
  });
});

describe('program reports', () => {
  test.each([
    ['title', '\x1b]0;Fix tests\x07', 'Fix tests'],
    ['status', '\x1b]7501;app=codex:state=blocked\x1b\\', 'blocked'],
  ])('emits %s', (name, output, expected) => {
    expect(collectEvents(name, output)).toEqual([expected]);
  });

  test('a status query or an unknown state is not a status', () => {
    expect(collectEvents('status', '\x1b]7501;?\x07\x1b]7501;state=other\x07')).toEqual([]);
  });
});

describe('malformed or extreme output', () => {
  test('the terminal works after random bytes', () => {
    const emulator = new Emulator(80, 24);
    for (let index = 0; index < 250; index += 1) {
      emulator.write(
        createHash('shake256', { outputLength: 4096 }).update(`${index}`).digest('utf8'),
      );
      emulator.getScreen();
    }
    emulator.write('\x18\x1bcready');
    expect(getTexts(emulator.getScreen())[0]).toBe('ready');
  });

  test.each([...'LMSTIZb'])('a huge count in CSI %s does not hang', final => {
    const emulator = createEmulator(`x\x1b[2147483647${final}\x1bcready`);
    expect(getTexts(emulator.getScreen())[0]).toBe('ready');
  });

  test('erasing up to the last cell of a new screen clears it', () => {
    const emulator = createEmulator('old\x1b[3;20H\x1b[1J');
    emulator.write('\x1b[2Hready');
    expect(getTexts(emulator.getScreen())).toEqual(['', 'ready', '']);
  });

  test('a cell takes a bounded number of combining marks', () => {
    const lengths = getSpans(`e${'\u0301'.repeat(200)}`).map(span => span.text.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_CLUSTER_LENGTH);
  });

  test('the oldest links are forgotten once they fill the table', () => {
    const links = Array.from(
      { length: 1000 },
      (_, index) => `https://a.test/${index}/${'x'.repeat(2000)}`,
    );
    const emulator = createEmulator(links.map(link => `${printLink(link, 'x')}\r\n`).join(''));
    const getLink = index => emulator.getHistoryPage(index, 1).rows[0].spans[0].style.link;
    expect([getLink(0), getLink(990)]).toEqual([null, links[990]]);
  });
});
