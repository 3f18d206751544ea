import { type DeviceCodeResponse, type HttpClient, type TokenResponse } from '@roamtab/protocol';

import { RequestError } from '../requestError';

/** RFC 8628, section 3.5. */
const SLOW_DOWN_SECONDS = 5;
const RETRYABLE_CODES = ['authorization_pending', 'slow_down', 'network_error', 'timeout'];

/** Polls until the user has entered the short code in the app. */
export async function waitForApproval(
  http: Pick<HttpClient, 'sendRequest'>,
  { deviceCode, expiresInSeconds, intervalSeconds }: DeviceCodeResponse,
): Promise<TokenResponse> {
  const deadlineMs = Date.now() + expiresInSeconds * 1000;
  let delaySeconds = intervalSeconds;
  while (Date.now() < deadlineMs) {
    await new Promise(resolve => setTimeout(resolve, delaySeconds * 1000));
    try {
      return await http.sendRequest({
        method: 'POST',
        path: '/auth/device/token',
        body: { deviceCode },
      });
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      if (error.code === 'expired_token') {
        break;
      }
      if (error.code === 'slow_down' || error.status === 429) {
        delaySeconds += SLOW_DOWN_SECONDS;
      } else if (!RETRYABLE_CODES.includes(error.code)) {
        throw error;
      }
    }
  }
  throw new RequestError('expired_token', 'The code has expired. Run `roamtab login` again.');
}
