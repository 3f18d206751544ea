import axios, { type AxiosInstance, isAxiosError } from 'axios';
import { z } from 'zod';
import { RequestError } from '../requestError';

const REQUEST_TIMEOUT_MS = 15_000;

// Looser than the generated schema, so that a code from a newer relay still shows its message.
const refusalSchema = z.object({ code: z.string(), message: z.string() });

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT'
      ? new RequestError('timeout', `The relay did not answer in ${REQUEST_TIMEOUT_MS / 1000} s.`)
      : new RequestError(
          'network_error',
          `The relay is unreachable: ${error.message || error.code}`,
        );
  }
  const { data, status } = error.response;
  const refusal = refusalSchema.safeParse(data);
  // A body of another form comes from a proxy or a captive portal, whose 401 must not end the session.
  return refusal.success
    ? new RequestError(refusal.data.code, refusal.data.message, status)
    : new RequestError('network_error', `The relay's address answered with HTTP ${status}.`);
}

export class HttpClient {
  private readonly client: AxiosInstance;

  constructor(relayUrl: string) {
    this.client = axios.create({
      baseURL: relayUrl,
      timeout: REQUEST_TIMEOUT_MS,
      maxRedirects: 0,
      // Under Node, a request without TLS would show its password or token to HTTP_PROXY.
      proxy: relayUrl.startsWith('http:') ? false : undefined,
    });
  }

  /** Rejects with `RequestError`. */
  async sendRequest<Response = void>(
    request: HttpRequest,
    accessToken?: string,
  ): Promise<Response> {
    try {
      const response = await this.client.request<Response>({
        method: request.method,
        url: request.path,
        data: request.body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      });
      return response.data;
    } catch (error) {
      throw convertError(error);
    }
  }
}
