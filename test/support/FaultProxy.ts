import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_ADDRESS } from '../../dev/stack/ports';

/** A TCP proxy on loopback that can cut or stall its connections. */
export class FaultProxy {
  private mode: 'forwarding' | 'stalled' | 'cut' = 'forwarding';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, client => this.acceptClient(client));

  constructor(private readonly targetPort: number) {}

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  get url(): string {
    return `http://${LOOPBACK_ADDRESS}:${this.port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, LOOPBACK_ADDRESS), 'listening');
  }

  async stop(): Promise<void> {
    this.cutLink();
    await once(this.server.close(), 'close');
  }

  /** Closes the open connections. New ones succeed. */
  dropConnections(): void {
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Closes the open connections, and each new one until `restoreLink`. */
  cutLink(): void {
    this.mode = 'cut';
    this.dropConnections();
  }

  /** Keeps connections open but forwards nothing until `restoreLink`, like a half-open socket. */
  stallLink(): void {
    this.mode = 'stalled';
    this.sockets.forEach(socket => socket.pause());
  }

  restoreLink(): void {
    this.mode = 'forwarding';
    this.sockets.forEach(socket => socket.resume());
  }

  private acceptClient(client: Socket): void {
    if (this.mode === 'cut') {
      client.destroy();
      return;
    }
    const target = connect({ host: LOOPBACK_ADDRESS, port: this.targetPort, noDelay: true });
    this.forwardData(client, target);
    this.forwardData(target, client);
  }

  // `pipe` would resume a stalled source when its destination drains.
  private forwardData(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.on('data', chunk => destination.write(chunk) || source.pause());
    destination.on('drain', () => this.mode === 'forwarding' && source.resume());
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.end();
    });
    if (this.mode === 'stalled') {
      source.pause();
    }
  }
}
