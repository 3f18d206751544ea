import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** Returns the response's body, or throws the result of `createRefusal` or `createNetworkError`. */
export type RouteHandler = (body: never) => unknown;

export function createRefusal(status: number, code: string, message: string): AxiosError {
  const response = {
    status,
    statusText: '',
    headers: {},
    config: {} as InternalAxiosRequestConfig,
    data: { code, message },
  };
  return new AxiosError(message, AxiosError.ERR_BAD_REQUEST, undefined, undefined, response);
}

export function createNetworkError(code = AxiosError.ERR_NETWORK): AxiosError {
  return new AxiosError('Network Error', code);
}

/** A fake of the relay's HTTP API with scripted routes, keyed like `GET /computers`. */
export class FakeHttpApi {
  private readonly requests: { route: string; body: unknown }[] = [];

  constructor(readonly routes: Record<string, RouteHandler>) {}

  readonly adapter: AxiosAdapter = async config => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    this.requests.push({ route, body });
    const handler = this.routes[route];
    if (!handler) {
      throw createRefusal(404, 'not_found', `FakeHttpApi has no route "${route}".`);
    }
    return { status: 200, statusText: '', headers: {}, config, data: await handler(body as never) };
  };

  /** The bodies of the requests to `route`, oldest first. */
  getBodies(route: string): unknown[] {
    return this.requests.filter(request => request.route === route).map(({ body }) => body);
  }
}
