import { AccountConnection } from '../account/accountConnection';
import {
  applyEnvironment,
  DEFAULT_SETTINGS,
  readSettings,
  type Settings,
} from '../account/settings';
import { logEvent } from '../log';
import type { AgentPaths } from '../platform/agentPaths';
import { getSleepInhibitorCommand } from '../platform/sleepInhibitorCommand';
import { TabRegistry } from '../tabs/tabRegistry';
import { AGENT_VERSION } from '../version';
import type { Channel } from './channel';
import type { DaemonMessage, ListedTab, LocalRequest, LocalResults } from './messages';
import { SleepInhibitor } from './sleepInhibitor';
import { WindowSession } from './windowSession';

type AttachRequest = Extract<LocalRequest, { type: 'attach' }>;
type LocalResult = LocalResults[keyof LocalResults];

/** The state of the background process, and what the command can ask of it. */
export class Agent {
  private readonly tabs = new TabRegistry();
  private readonly windows = new Set<WindowSession>();
  private readonly sleepInhibitor = new SleepInhibitor(getSleepInhibitorCommand());
  private readonly connection: AccountConnection;
  /** A revocation that no window has shown yet. */
  private pendingNotice: string | null = null;
  private settings: Settings = DEFAULT_SETTINGS;

  constructor(private readonly paths: AgentPaths) {
    this.connection = new AccountConnection(paths, this.tabs);
    this.connection.on('revoked', notice => this.announceRevocation(notice));
    this.tabs.on('report', () => this.updateSleepInhibitor());
    this.tabs.on('closed', () => this.updateSleepInhibitor());
  }

  loadConfiguration(): void {
    this.loadSettings();
    this.connection.loadAccount();
  }

  closeTabs(): void {
    this.tabs.closeAllTabs();
  }

  dispose(): void {
    this.connection.closeLink();
    this.closeTabs();
    this.sleepInhibitor.allowSleep();
  }

  async handleRequest(
    request: LocalRequest,
    channel: Channel<DaemonMessage>,
  ): Promise<LocalResult> {
    switch (request.type) {
      case 'status':
        return {
          pid: process.pid,
          version: AGENT_VERSION,
          tabCount: this.tabs.listTabs().length,
          ...this.connection.getStatus(),
        };
      case 'list':
        return this.listTabs();
      case 'open':
        return this.tabs.openTab(request).toReport();
      case 'close':
        this.tabs.closeTab(request.tabId);
        return null;
      case 'attach':
        this.attachWindow(channel, request);
        return { menuKey: this.settings.menuKey };
      case 'set_account':
        this.pendingNotice = null;
        this.windows.forEach(window => window.writer.hideNotice());
        return this.connection.replaceAccount(request.account);
      case 'reload_settings':
        this.loadSettings();
        return null;
    }
  }

  private listTabs(): ListedTab[] {
    const windows = [...this.windows];
    return this.tabs.listTabs().map(tab => ({
      ...tab.toReport(),
      windowCount: windows.filter(window => window.tab === tab).length,
    }));
  }

  private attachWindow(
    channel: Channel<DaemonMessage>,
    { tabId, size, isReturning }: AttachRequest,
  ): void {
    const window = new WindowSession(channel, this.tabs.getTab(tabId), size, isReturning);
    this.windows.add(window);
    channel.on('close', () => this.windows.delete(window));
    if (this.pendingNotice) {
      this.announceRevocation(this.pendingNotice);
    }
  }

  private announceRevocation(notice: string): void {
    this.pendingNotice = this.windows.size === 0 ? notice : null;
    this.windows.forEach(window => window.showNotice(notice));
  }

  /** A mistake in the file keeps the previous settings, so that tabs still open. */
  private loadSettings(): void {
    try {
      this.settings = readSettings(this.paths);
    } catch (error) {
      logEvent((error as Error).message);
    }
    this.settings = applyEnvironment(this.settings, process.env);
    this.updateSleepInhibitor();
  }

  private updateSleepInhibitor(): void {
    if (this.settings.keepAwake) {
      this.sleepInhibitor.setWorking(
        this.tabs.listTabs().some(tab => tab.toReport().state === 'running'),
      );
    } else {
      this.sleepInhibitor.allowSleep();
    }
  }
}
