// The import order matters. While it loads, the addon reads its width table through
// `new DataView(buffer.buffer)`, which gives wrong emoji widths if that Buffer is pooled.
import { restoreBufferPool } from './disableBufferPool';
import { UnicodeGraphemesAddon } from '@xterm/addon-unicode-graphemes';
import { Terminal } from '@xterm/headless';
import { MAX_HISTORY_LINE_COUNT } from '@roamtab/protocol';
import { getWindowsPty } from '../platform/windowsPty';

restoreBufferPool();

export function createTerminal(cols: number, rows: number): Terminal {
  const terminal = new Terminal({
    cols,
    rows,
    scrollback: MAX_HISTORY_LINE_COUNT,
    allowProposedApi: true,
    // A parse error would log terminal content.
    logLevel: 'off',
    windowsPty: getWindowsPty(),
    windowOptions: {
      getCellSizePixels: true,
      getWinSizeChars: true,
      getWinSizePixels: true,
      popTitle: true,
      pushTitle: true,
    },
  });
  terminal.loadAddon(new UnicodeGraphemesAddon());
  return terminal;
}
