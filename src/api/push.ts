import type { TokenSession } from '@roamtab/protocol';

const PATH = '/push/token';

export function sendPushToken(
  session: TokenSession,
  token: string,
  language: string,
): Promise<void> {
  return session.sendRequest({ method: 'POST', path: PATH, body: { token, language } });
}

export function deletePushToken(session: TokenSession): Promise<void> {
  return session.sendRequest({ method: 'DELETE', path: PATH });
}
