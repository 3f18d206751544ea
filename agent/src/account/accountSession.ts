import { randomUUID } from 'node:crypto';

import { type StoredTokens, TokenSession } from '@roamtab/protocol';

import type { Account } from './accountFile';

/** A token session for `account` that reports each rotation, and null when the relay refuses it. */
export async function restoreSession(
  account: Account,
  saveTokens: (tokens: StoredTokens | null) => void,
): Promise<TokenSession> {
  const session = new TokenSession({
    http: {
      // axios takes longer to load than the rest of the agent, and the first tab does not need it.
      async sendRequest(request, accessToken) {
        const { HttpClient } = await import('@roamtab/protocol/src/auth/httpClient');
        return new HttpClient(account.relayUrl).sendRequest(request, accessToken);
      },
    },
    storage: {
      loadTokens: async () => account.tokens,
      saveTokens: async tokens => saveTokens(tokens),
      clearTokens: async () => saveTokens(null),
    },
    createRotationId: randomUUID,
    onRefused() {},
  });
  await session.restoreTokens();
  return session;
}

/** Ends the session on the relay. Resolves false if the relay could not be told. */
export async function endRemoteSession(account: Account): Promise<boolean> {
  const session = await restoreSession(account, () => {});
  try {
    await session.sendRequest({ method: 'POST', path: '/auth/logout' });
    return true;
  } catch {
    // Without a token, the relay had ended the session already.
    return session.accessToken === null;
  }
}
