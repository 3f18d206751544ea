import type { TokenSession } from '@roamtab/protocol';

const PATH = '/push/token';

export function sendPushToken(
  session: TokenSession,
  token: string,
  language: string,
): Promise<void> {
  return session.send({ method: 'POST', path: PATH, body: { token, language } });
}

export function deletePushToken(session: TokenSession): Promise<void> {
  return session.send({ method: 'DELETE', path: PATH });
}
