import type { DaemonMessage } from '../../daemon/messages';
import { WINDOW_RESET_SEQUENCE } from '../../emulator/windowReset';
import { disableOutputProcessing, resetRawMode } from '../../platform/rawMode';
import {
  connectToDaemon,
  createConnectionLostError,
  type DaemonChannel,
  sendRequest,
} from '../daemonClient';
import { COLOR_QUERY, ColorReplyReader } from './colorQuery';
import { MenuKeyScanner } from './menuKeyScanner';
import { getWindowSize } from './windowSize';

/** A program that does not read its input must not keep a detached command from exiting. */
const UNREAD_INPUT_TIMEOUT_MS = 1000;

export interface AttachTarget {
  tabId: string;
  /** What to type into the tab. */
  input?: string;
  /** True if the window showed this tab just before. */
  isReturning?: boolean;
}

export interface AttachResult {
  cause: 'menu_key' | 'tab_closed';
  menuKey: string;
}

/** Forwards keys and resizes to the tab. Returns a function that stops it. */
function forwardInput(channel: DaemonChannel, menuKey: string, onMenuKey: () => void): () => void {
  const { stdin, stdout } = process;
  const scanner = new MenuKeyScanner(menuKey);
  const colorReader = new ColorReplyReader(colors =>
    channel.sendMessage({ type: 'colors', colors }),
  );
  const sendSize = (): void => channel.sendMessage({ type: 'resize', size: getWindowSize() });
  const handleChunk = (chunk: Buffer): void => {
    const { input, bytesAfterKey } = scanner.scanChunk(colorReader.removeReplies(chunk));
    channel.sendBytes(input);
    if (bytesAfterKey) {
      stopForwarding();
      stdin.unshift(bytesAfterKey);
      onMenuKey();
    }
  };
  const stopForwarding = (): void => {
    stdin.off('data', handleChunk).pause();
    stdout.off('resize', sendSize);
  };
  stdin.on('data', handleChunk).resume();
  stdout.on('resize', sendSize);
  return stopForwarding;
}

async function passBytes(
  channel: DaemonChannel,
  { tabId, input = '', isReturning = false }: AttachTarget,
): Promise<AttachResult> {
  const channelEnd = new Promise<AttachResult['cause'] | 'connection_lost'>(resolve => {
    channel.on('message', message => {
      if ((message as DaemonMessage).type === 'tab_closed') {
        resolve('tab_closed');
      }
    });
    channel.on('close', () => resolve('connection_lost'));
  });
  // Writes to a terminal block, so a slow one backs up in the background process, which then skips ahead.
  channel.on('bytes', bytes => process.stdout.write(bytes));
  // Node reads up to 2 MiB from one socket before it looks at the keyboard again.
  channel.socket.on('data', () => {
    channel.socket.pause();
    setImmediate(() => channel.socket.resume());
  });
  const size = getWindowSize();
  const { menuKey } = await sendRequest(channel, { type: 'attach', tabId, size, isReturning });
  process.stdout.write(COLOR_QUERY);
  channel.sendBytes(Buffer.from(input));

  let stopForwarding = (): void => {};
  const menuKeyPress = new Promise<'menu_key'>(resolve => {
    stopForwarding = forwardInput(channel, menuKey, () => resolve('menu_key'));
  });
  const cause = await Promise.race([channelEnd, menuKeyPress]);
  stopForwarding();
  if (cause === 'connection_lost') {
    throw createConnectionLostError();
  }
  return { cause, menuKey };
}

/** Shows a tab in this window, which is in raw mode, until the menu key is pressed or the tab closes. */
export async function attachWindow(target: AttachTarget): Promise<AttachResult> {
  const channel = await connectToDaemon();
  if (!channel) {
    throw createConnectionLostError();
  }
  disableOutputProcessing();
  try {
    return await passBytes(channel, target);
  } finally {
    // Ended, not destroyed, so that the last keys still reach the tab.
    channel.removeAllListeners('bytes').socket.end();
    setTimeout(() => channel.socket.destroy(), UNREAD_INPUT_TIMEOUT_MS).unref();
    process.stdout.write(WINDOW_RESET_SEQUENCE);
    resetRawMode();
  }
}
