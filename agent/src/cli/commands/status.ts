import { readAccount } from '../../account/accountFile';
import { describeSignOut, getStoredAccountStatus } from '../../account/accountStatus';
import type { AccountStatus } from '../../daemon/messages';
import { getAgentPaths } from '../../platform/agentPaths';
import { requestIfRunning } from '../daemonClient';
import { ExitCode } from '../exitCode';
import { formatTabCount, removeControlCharacters } from '../tabText';

function describeConnection({ connection, reason }: AccountStatus): string {
  switch (connection) {
    case 'signed_out':
      return 'Signed out. `roamtab login` lets your phone reach this computer.';
    case 'revoked':
      return describeSignOut(reason);
    case 'stopped':
      return 'Offline';
    case 'connecting':
      return 'Connecting';
    case 'online':
      return 'Online';
    case 'reconnecting':
      return 'Reconnecting: the relay cannot be reached';
    case 'outdated':
      return `Offline. ${reason ?? 'Roamtab and the relay have different versions.'}`;
  }
}

export async function printStatus({ json }: { json?: boolean }): Promise<void> {
  const agentStatus = await requestIfRunning({ type: 'status' });
  const status = agentStatus ?? getStoredAccountStatus(readAccount(getAgentPaths()));
  if (!agentStatus) {
    process.exitCode = ExitCode.notRunning;
  }
  if (json) {
    const defaults = { isRunning: Boolean(agentStatus), pid: null, version: null, tabCount: 0 };
    console.log(JSON.stringify({ ...defaults, ...status }, null, 2));
    return;
  }
  const fields = {
    Roamtab: agentStatus
      ? `Running with ${formatTabCount(agentStatus.tabCount)} (process ${agentStatus.pid}, version ${agentStatus.version})`
      : 'Not running. `roamtab` or `roamtab start` starts it.',
    Status: describeConnection(status),
    Account: status.account?.email,
    Computer: status.account?.computerName,
    Relay: status.account?.relayUrl,
  };
  for (const [label, value] of Object.entries(fields)) {
    if (value) {
      console.log(label.padEnd(10) + removeControlCharacters(value));
    }
  }
}
