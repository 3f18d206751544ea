import fc from 'fast-check';
import { getRowText } from '@roamtab/protocol';
import { terminalOutputArbitrary } from '../../../test/support/terminalOutputArbitrary';
import { Emulator } from './emulator';
import { WINDOW_RESET_SEQUENCE } from './windowReset';

function createEmulator(output) {
  const emulator = new Emulator(20, 6);
  emulator.write(output);
  return emulator;
}

function attachWindow(tab, { windowOutput = '', includesScrollback = true } = {}) {
  const window = createEmulator(windowOutput + tab.serializeForWindow({ includesScrollback }));
  tab.on('windowOutput', data => window.write(data));
  return window;
}

function getState(emulator) {
  const { rows, cursorRow, cursorCol, isCursorVisible } = emulator.getScreen();
  const spans = rows.map(row => row.spans);
  return { spans, cursorRow, cursorCol, isCursorVisible, modes: emulator.getModes() };
}

const getHistoryTexts = emulator => emulator.getHistoryPage(0, 100).rows.map(getRowText);

describe('attaching a window', () => {
  test('restores any screen, cursor and modes', () => {
    const property = fc.property(terminalOutputArbitrary, output => {
      const tab = createEmulator(output);
      expect(getState(attachWindow(tab))).toEqual(getState(tab));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test.each([
    ['the current style and link', '\x1b[1;32m\x1b]8;;https://a.test/\x07', 'x'],
    ['the scroll region', 'a\r\nb\r\nc\r\nd\x1b[2;3r\x1b[3H', '\n\nx'],
    ['origin mode', '\x1b[2;4r\x1b[?6h\n', 'a\x1b[Hb'],
    ['insert mode', 'abc\r\x1b[4h', 'x'],
    ['the line-drawing character set', '\x1b(0', 'lqk'],
    ['a pending wrap', 'x'.repeat(20), 'y'],
    ['the saved cursor', '\x1b[3;5H\x1b7\x1b[H', '\x1b8x'],
    ['the normal screen under the alternate one', '$ vim\x1b[?1049h\x1b[4Htext', '\x1b[?1049lx'],
    ['the kitty flag stack', '\x1b[>1u\x1b[>3u', '\x1b[<u'],
  ])('restores %s', (_name, outputBefore, outputAfter) => {
    const tab = createEmulator(outputBefore);
    const window = attachWindow(tab);
    tab.write(outputAfter);
    expect(getState(window)).toEqual(getState(tab));
  });

  test.each([
    ['blinking text', '\x1b[0;5mx'],
    ['an overline', '\x1b[0;53mx'],
    ['a curly underline', '\x1b[0;4:3mx'],
    ["an underline's palette colour", '\x1b[0;4;58:5:196mx'],
    ["an underline's RGB colour", '\x1b[0;4:2;58:2::1:2:3mx'],
    ["the cursor's shape", '\x1b[3 q'],
  ])('restores %s', (_name, output) => {
    expect(createEmulator(output).serializeForWindow({ includesScrollback: false })).toContain(
      output,
    );
  });

  test.each([
    ['a link', '\x1b]8;;https://a.test/\x07\x1b[4mx'],
    ['an underline whose colour was reset', '\x1b[4;58:5:1m\x1b[59mx'],
  ])('keeps the underline of %s plain', (_name, output) => {
    expect(createEmulator(output).serializeForWindow({ includesScrollback: false })).toContain(
      '\x1b[0;4m',
    );
  });

  test('keeps soft wraps soft', () => {
    const { rows } = attachWindow(createEmulator(`${'x'.repeat(30)}\r\ny`)).getScreen();
    expect(rows.slice(0, 3).map(row => row.isWrapped)).toEqual([false, true, false]);
  });

  test("puts the tab's scrollback after what the window showed", () => {
    const window = attachWindow(createEmulator([...'abcdefgh'].join('\r\n')), {
      windowOutput: '$ roamtab attach',
    });
    expect(getHistoryTexts(window)).toEqual(['$ roamtab attach', 'a', 'b']);
  });

  test('a redraw adds nothing to the scrollback', () => {
    const tab = createEmulator([...'abcdefgh'].join('\r\n'));
    const window = attachWindow(tab, { windowOutput: 'old\x1b[3', includesScrollback: false });
    expect([getHistoryTexts(window), getState(window)]).toEqual([[], getState(tab)]);
  });
});

test("a program restores its title without using the window's title stack", () => {
  const tab = createEmulator('\x1b]2;shell\x07\x1b[22;0;0t\x1b]2;editor\x07');
  const window = attachWindow(tab, { windowOutput: '\x1b]2;window\x07\x1b[22;0t' });
  const titles = [];
  window.on('title', title => titles.push(title));

  tab.write('\x1b[23;0;0t');
  tab.write('\x1b[22;0;0t');
  window.write('\x1b[23;0t');

  expect(titles).toEqual(['shell', 'window']);
});

describe('resetting a window', () => {
  test.each([
    ['the normal screen', '\x1b7$ top\x1b[>1u\x1b[?1;1003;1004;1006;2004;2026h\x1b[?25l\x1b[41m'],
    ['the alternate screen', '$ top\x1b[>1u\x1b[?1049h\x1b[>1u\x1b[2;4r\x1b[?6h\x1b(0text'],
    ['an unfinished sequence', '$ top\x1b]2;tit'],
  ])('leaves it clean from %s', (_name, output) => {
    const window = createEmulator(`${output}${WINDOW_RESET_SEQUENCE} ok`);
    expect(getState(window)).toEqual(getState(createEmulator('$ top ok')));
  });
});
