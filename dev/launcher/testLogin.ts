import type { Credentials } from '../stack/Agent';
import type { MailSink } from '../stack/MailSink';
import type { Relay } from '../stack/Relay';

/** Makes the test login valid, also after its account was deleted or its password was reset. */
export async function prepareTestLogin(
  relay: Relay,
  mailSink: MailSink,
  { email, password }: Credentials,
): Promise<void> {
  const openSession = (path: string, body: object = {}): Promise<{ accessToken: string }> =>
    relay.sendRequest('POST', path, { body: { email, password, ...body } });

  async function resetPassword(): Promise<{ accessToken: string }> {
    await relay.sendRequest('POST', '/auth/reset', { body: { email } });
    return openSession('/auth/reset/confirm', { code: await mailSink.waitForResetCode(email) });
  }

  const { accessToken } = await openSession('/auth/login')
    .catch(() => openSession('/auth/signup'))
    .catch(resetPassword);
  await relay.sendRequest('POST', '/auth/logout', { accessToken });
}
