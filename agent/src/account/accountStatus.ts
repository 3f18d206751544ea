import type { AccountStatus } from '../daemon/messages';
import type { Account } from './accountFile';

const SIGN_OUT_CAUSES: Record<string, string> = {
  account_deleted: 'the account was deleted',
  computer_removed: 'this computer was removed in the app',
  password_reset: 'the password was reset',
};

export function describeSignOut(reason: string | null): string {
  const cause = SIGN_OUT_CAUSES[reason ?? ''] ?? 'the session has ended';
  return `Signed out: ${cause}. Run \`roamtab login\` to sign in again.`;
}

/** The status of `account` while it has no connection to the relay. */
export function getStoredAccountStatus(account: Account | null): AccountStatus {
  if (!account?.tokens) {
    return {
      account: null,
      connection: account ? 'revoked' : 'signed_out',
      reason: account?.revocationReason ?? null,
    };
  }
  const { relayUrl, email, computerName } = account;
  return { account: { relayUrl, email, computerName }, connection: 'stopped', reason: null };
}
