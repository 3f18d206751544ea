import { POETRY_RUN } from './database';
import { ManagedProcess, type ProcessOptions } from './ManagedProcess';
import { LOOPBACK_ADDRESS } from './ports';

export interface RelayOptions extends Omit<ProcessOptions, 'input'> {
  databaseUrl: string;
  jwtSecret: string;
  port: number;
  smtpPort: number;
  /** Addresses on the local network to serve. With none, the relay binds to loopback. */
  networkAddresses?: string[];
}

export class Relay {
  /** Replaced by each `start`. */
  process!: ManagedProcess;
  readonly port: number;
  readonly url: string;

  constructor(private readonly options: RelayOptions) {
    this.port = options.port;
    this.url = `http://${LOOPBACK_ADDRESS}:${options.port}`;
  }

  /** Can be called again after `stop`, and then listens on the same port. */
  async start(): Promise<void> {
    const { databaseUrl, jwtSecret, smtpPort, networkAddresses = [], onOutput } = this.options;
    const host = networkAddresses.length > 0 ? '0.0.0.0' : LOOPBACK_ADDRESS;
    this.process = new ManagedProcess(
      'relay',
      [...POETRY_RUN, 'roamtab-relay', 'serve', '--host', host, '--port', String(this.port)],
      {
        environment: {
          DATABASE_URL: databaseUrl,
          JWT_SECRET: jwtSecret,
          ALLOWED_HOSTS: ['localhost', LOOPBACK_ADDRESS, ...networkAddresses].join(','),
          SMTP_HOST: LOOPBACK_ADDRESS,
          SMTP_PORT: String(smtpPort),
          SMTP_SECURITY: 'none',
          ...this.options.environment,
        },
        onOutput,
      },
    );
    await this.process.waitUntilServing(`${this.url}/health`);
  }

  stop(signal?: NodeJS.Signals): Promise<void> {
    return this.process.stop(signal);
  }

  /** Calls the HTTP API and returns the JSON body, if any. Rejects on a status outside 2xx. */
  async sendRequest<Result = unknown>(
    method: string,
    path: string,
    { body, accessToken }: { body?: object; accessToken?: string } = {},
  ): Promise<Result> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
