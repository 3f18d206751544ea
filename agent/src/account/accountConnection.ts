import { EventEmitter } from 'node:events';

import { type ConnectionStatus, Timer } from '@roamtab/protocol';

import type { AccountStatus, RelayStatus } from '../daemon/messages';
import { logError, logEvent } from '../log';
import type { AgentPaths } from '../platform/agentPaths';
import type { RelayLink } from '../relay/relayLink';
import type { TabRegistry } from '../tabs/tabRegistry';
import { type Account, readAccount, writeAccount } from './accountFile';
import { restoreSession } from './accountSession';
import { describeSignOut, getStoredAccountStatus } from './accountStatus';

/** Loading the WebSocket and TLS modules blocks the process, so the first tab opens before that. */
const LINK_DELAY_MS = 250;

const RELAY_STATUSES: Record<ConnectionStatus, RelayStatus> = {
  idle: 'connecting',
  connecting: 'connecting',
  unauthorised: 'connecting',
  live: 'online',
  reconnecting: 'reconnecting',
  offline: 'reconnecting',
  incompatible: 'outdated',
};

/** Keeps the background process connected to the relay for as long as it is signed in. */
export class AccountConnection extends EventEmitter<{ revoked: [notice: string] }> {
  private account: Account | null = null;
  private link: RelayLink | null = null;
  /** Distinguishes a replaced session, whose refresh may still be pending, from the current one. */
  private sessionIndex = 0;
  private readonly linkTimer = new Timer(() => void this.openLink());

  constructor(
    private readonly paths: AgentPaths,
    private readonly tabs: TabRegistry,
  ) {
    super();
  }

  loadAccount(): void {
    this.account = readAccount(this.paths);
    this.linkTimer.startTimer(LINK_DELAY_MS);
  }

  /** Stores `account` and returns the one that it replaces. */
  async replaceAccount(account: Account | null): Promise<Account | null> {
    writeAccount(this.paths, account);
    const replacedAccount = this.account;
    this.closeLink();
    this.account = account;
    await this.openLink();
    return replacedAccount;
  }

  getStatus(): AccountStatus {
    const status = getStoredAccountStatus(this.account);
    if (!status.account) {
      return status;
    }
    const connection = RELAY_STATUSES[this.link?.state.status ?? 'idle'];
    const reason = connection === 'outdated' ? this.link?.versionErrorMessage : null;
    return { ...status, connection, reason: reason ?? null };
  }

  closeLink(): void {
    this.sessionIndex += 1;
    this.linkTimer.cancelTimer();
    this.link?.closeLink();
    this.link = null;
  }

  private async openLink(): Promise<void> {
    const { account, sessionIndex } = this;
    if (!account?.tokens) {
      return;
    }
    const { RelayLink } = await import('../relay/relayLink');
    const session = await restoreSession(account, tokens => {
      if (sessionIndex !== this.sessionIndex) {
        return;
      }
      if (tokens) {
        this.updateAccount({ tokens });
      } else {
        this.handleRevocation();
      }
    });
    if (sessionIndex !== this.sessionIndex) {
      return;
    }
    this.link = new RelayLink({
      relayUrl: account.relayUrl,
      session,
      tabs: this.tabs,
      uploadDirectory: this.paths.uploadDirectory,
      getComputerName: () => (this.account ?? account).computerName,
      onComputerName: computerName => this.updateAccount({ computerName }),
      onRevoked: reason => this.handleRevocation(reason),
    });
  }

  private handleRevocation(revocationReason?: string): void {
    this.closeLink();
    this.updateAccount({ tokens: null, email: null, revocationReason });
    const notice = describeSignOut(revocationReason ?? null);
    logEvent(notice);
    this.emit('revoked', notice);
  }

  private updateAccount(changes: Partial<Account>): void {
    this.account &&= { ...this.account, ...changes };
    try {
      writeAccount(this.paths, this.account);
    } catch (error) {
      // A full disk must not end the connection: the account in memory stays valid.
      logError('Saving the account failed', error);
    }
  }
}
