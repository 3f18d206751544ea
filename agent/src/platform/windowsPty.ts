import { release } from 'node:os';

import type { IWindowsPty } from '@xterm/headless';

/**
 * xterm's `windowsPty` option; empty on other systems. ConPTY adds blank rows when it grows, and its
 * repaint would overwrite the lines that xterm otherwise takes back from the scrollback.
 */
export function getWindowsPty(): IWindowsPty {
  return process.platform === 'win32'
    ? { backend: 'conpty', buildNumber: Number(release().split('.')[2]) }
    : {};
}
