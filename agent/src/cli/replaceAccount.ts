import { type Account, readAccount, writeAccount } from '../account/accountFile';
import { getAgentPaths } from '../platform/agentPaths';
import { requestIfRunning } from './daemonClient';

/**
 * Stores `account` and returns the one that it replaces. A running background process does it
 * itself, since it may be writing rotated tokens to the same file.
 */
export async function replaceAccount(account: Account | null): Promise<Account | null> {
  const replacedAccount = await requestIfRunning({ type: 'set_account', account });
  if (replacedAccount !== undefined) {
    return replacedAccount;
  }
  const paths = getAgentPaths();
  const storedAccount = readAccount(paths);
  writeAccount(paths, account);
  return storedAccount;
}
