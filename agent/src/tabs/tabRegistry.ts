import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { TabReport } from '@roamtab/protocol';

import { clampSize } from '../emulator';
import type { GridSize } from '../platform/shell/shellProcess';
import { spawnShell } from '../platform/shell/spawnShell';
import { RequestError } from '../requestError';
import { MAX_LAUNCH_COMMAND_LENGTH } from './sanitizeReport';
import { Tab } from './tab';

/** macOS has 511 PTYs for all programs together, and launchd allows 256 descriptors. */
export const MAX_TAB_COUNT = 100;
const DEFAULT_SIZE = { cols: 100, rows: 30 };

export interface OpenTabOptions {
  /** An absolute path. */
  cwd: string;
  launchCommand?: string | null;
  env?: NodeJS.ProcessEnv;
  size?: GridSize;
}

export interface TabRegistryEvents {
  /** A tab opened or changed. */
  report: [report: TabReport];
  attention: [tabId: string, promptId: string];
  closed: [tabId: string];
}

/** The open tabs of this computer, oldest first. */
export class TabRegistry extends EventEmitter<TabRegistryEvents> {
  private readonly tabs = new Map<string, Tab>();

  constructor(private readonly startShell = spawnShell) {
    super();
  }

  /** Emits the tab's first `report` before it returns. */
  openTab({ cwd, env, size: requestedSize, launchCommand: command }: OpenTabOptions): Tab {
    if (this.tabs.size >= MAX_TAB_COUNT) {
      const message = `This computer has ${MAX_TAB_COUNT} tabs open. Close one first.`;
      throw new RequestError('limit_exceeded', message);
    }
    const launchCommand = command?.trim() || null;
    if (launchCommand && launchCommand.length > MAX_LAUNCH_COMMAND_LENGTH) {
      const message = `The command is longer than ${MAX_LAUNCH_COMMAND_LENGTH} characters.`;
      throw new RequestError('limit_exceeded', message);
    }
    const id = randomUUID();
    const size = clampSize(requestedSize ?? DEFAULT_SIZE);
    const shell = this.startShell({ tabId: id, cwd, env, size });
    const tab = new Tab(shell, { id, cwd, launchCommand, size });
    this.tabs.set(id, tab);
    tab.on('report', report => this.emit('report', report));
    tab.on('attention', promptId => this.emit('attention', id, promptId));
    tab.on('closed', () => {
      this.tabs.delete(id);
      this.emit('closed', id);
    });
    this.emit('report', tab.toReport());
    return tab;
  }

  findTab(tabId: string): Tab | undefined {
    return this.tabs.get(tabId);
  }

  getTab(tabId: string): Tab {
    const tab = this.findTab(tabId);
    if (!tab) {
      throw new RequestError('not_found', 'This tab is closed.');
    }
    return tab;
  }

  listTabs(): Tab[] {
    return [...this.tabs.values()];
  }

  closeTab(tabId: string): void {
    this.getTab(tabId).closeTab();
  }

  closeAllTabs(): void {
    this.listTabs().forEach(tab => tab.closeTab());
  }

  /** The phone's socket has closed. */
  removePhone(peerId: number): void {
    this.tabs.forEach(tab => tab.removePeer(peerId));
  }
}
