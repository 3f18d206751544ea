import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_ADDRESS } from '../../dev/stack/ports';
import type { Relay } from '../../dev/stack/Relay';
import type { FaultProxy } from '../support/FaultProxy';

export interface Route {
  relay: Relay;
  proxy: FaultProxy;
}

/** One client's network: a load balancer with a breakable route to each relay process. */
export class ClientLink {
  /** The route of the client's open WebSocket, if it has one. */
  socketRoute: Route | null = null;
  /** Sees each chunk from the relay, and returns false to discard it. */
  filterResponse: ((chunk: Buffer, client: Socket) => boolean) | null = null;
  /** Sees each chunk from the client before its route does. */
  onRequest: ((chunk: Buffer, route: Route) => void) | null = null;
  private socketClient: Socket | null = null;
  private readonly bypassedRoutes = new Set<Route>();
  private readonly clients = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, client => this.acceptClient(client));

  constructor(
    readonly routes: Route[],
    private connectionIndex: number,
  ) {}

  get url(): string {
    return `http://${LOOPBACK_ADDRESS}:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, LOOPBACK_ADDRESS), 'listening');
  }

  async stop(): Promise<void> {
    this.dropConnections();
    await once(this.server.close(), 'close');
  }

  dropConnections(): void {
    this.clients.forEach(client => client.destroy());
  }

  /** Stalls the open connections of `route`, and sends new ones another way. */
  async bypassRoute(route: Route, durationMs: number): Promise<void> {
    this.bypassedRoutes.add(route);
    route.proxy.stallLink();
    await delay(durationMs);
    route.proxy.restoreLink();
    this.bypassedRoutes.delete(route);
  }

  private acceptClient(client: Socket): void {
    const routes = this.routes.filter(
      route => !this.bypassedRoutes.has(route) && route.relay.process.isRunning,
    );
    if (routes.length === 0) {
      client.destroy();
      return;
    }
    const route = routes[this.connectionIndex++ % routes.length];
    const target = connect({ host: LOOPBACK_ADDRESS, port: route.proxy.port, noDelay: true });
    this.clients.add(client);
    client.once('data', chunk => {
      if (chunk.includes('GET /ws?')) {
        this.socketClient = client;
        this.socketRoute = route;
      }
    });
    client.on('data', chunk => {
      this.onRequest?.(chunk, route);
      target.write(chunk);
    });
    target.on(
      'data',
      chunk => (this.filterResponse?.(chunk, client) ?? true) && client.write(chunk),
    );
    // A close event follows each error.
    [client, target].forEach(socket => socket.on('error', () => {}));
    target.on('close', () => client.end());
    client.on('close', () => {
      this.clients.delete(client);
      if (this.socketClient === client) {
        this.socketRoute = null;
      }
      // What the client has already sent still arrives, however late.
      target.end();
    });
  }
}
