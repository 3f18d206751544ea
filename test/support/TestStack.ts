import { createHmac, randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Agent, buildAgent, type Credentials } from '../../dev/stack/Agent';
import { CleanupStack } from '../../dev/stack/CleanupStack';
import { buildDatabaseUrl, dropDatabase, prepareDatabase } from '../../dev/stack/database';
import { MailSink } from '../../dev/stack/MailSink';
import { reservePort } from '../../dev/stack/ports';
import { Relay } from '../../dev/stack/Relay';
import { waitUntil } from '../../dev/stack/waitUntil';
import { FaultProxy } from './FaultProxy';

export const SHELL_PROMPT = 'dev$';
export const DEFAULT_COMPUTER_NAME = 'Workstation';

export interface TestAccount extends Credentials {
  accountId: string;
  /** The tokens of one phone session. */
  accessToken: string;
  refreshToken: string;
}

export interface TestAgentOptions {
  name?: string;
  /** Defaults to the stack's relay. A `FaultProxy` address makes the agent's link breakable. */
  relayUrl?: string;
  environment?: NodeJS.ProcessEnv;
}

const createHexString = (byteCount: number): string => randomBytes(byteCount).toString('hex');

/**
 * The real relay on its own database and port, with a mail sink. `stop` also stops the agents,
 * proxies and further relays that it started.
 */
export class TestStack {
  readonly databaseUrl = buildDatabaseUrl(`roamtab_test_${createHexString(6)}`);
  readonly mailSink = new MailSink();
  relay!: Relay;
  private readonly jwtSecret = createHexString(32);
  private readonly cleanups = new CleanupStack();

  static async start(relayEnvironment: NodeJS.ProcessEnv = {}): Promise<TestStack> {
    const stack = new TestStack();
    try {
      stack.cleanups.addCleanup(() => dropDatabase(stack.databaseUrl));
      await prepareDatabase(stack.databaseUrl);
      await stack.cleanups.startService(stack.mailSink);
      stack.relay = await stack.startRelay(relayEnvironment);
      return stack;
    } catch (error) {
      await stack.stop();
      throw error;
    }
  }

  stop(): Promise<void> {
    return this.cleanups.runCleanups();
  }

  /** Starts a relay process on this stack's database. Several need `REDIS_URL` to cooperate. */
  async startRelay(environment: NodeJS.ProcessEnv = {}): Promise<Relay> {
    return this.cleanups.startService(
      new Relay({
        databaseUrl: this.databaseUrl,
        jwtSecret: this.jwtSecret,
        port: await reservePort(),
        smtpPort: this.mailSink.port,
        environment: {
          RATE_LIMIT_MULTIPLIER: '1000',
          REDIS_URL: undefined,
          PUSH_GATEWAY_URL: undefined,
          ...environment,
        },
      }),
    );
  }

  startProxy(targetPort = this.relay.port): Promise<FaultProxy> {
    return this.cleanups.startService(new FaultProxy(targetPort));
  }

  async createAccount(): Promise<TestAccount> {
    const body = { email: `user-${createHexString(4)}@example.com`, password: createHexString(8) };
    const tokens = await this.relay.sendRequest<Omit<TestAccount, keyof Credentials>>(
      'POST',
      '/auth/signup',
      { body },
    );
    return { ...body, ...tokens };
  }

  /** Returns `accessToken` as the relay would have signed it with an expiry in the past. */
  createExpiredToken(accessToken: string): string {
    const [header, payload] = accessToken.split('.');
    const claims = { ...JSON.parse(Buffer.from(payload!, 'base64url').toString()), exp: 1 };
    const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
    return `${content}.${createHmac('sha256', this.jwtSecret).update(content).digest('base64url')}`;
  }

  /** Resolves once the agent is online. Its tabs run bash in an empty home, `workingDirectory`. */
  async startAgent(credentials: Credentials, options: TestAgentOptions = {}): Promise<Agent> {
    const directory = await realpath(await mkdtemp(join(tmpdir(), 'roamtab-test-')));
    this.cleanups.addCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
    const homeDirectory = join(directory, 'home');
    await mkdir(homeDirectory);
    await writeFile(
      join(homeDirectory, '.bash_profile'),
      `PS1='${SHELL_PROMPT} '\nunset PROMPT_COMMAND HISTFILE\n`,
    );
    const agent = new Agent({
      name: options.name ?? DEFAULT_COMPUTER_NAME,
      stateDirectory: join(directory, 'state'),
      workingDirectory: homeDirectory,
      environment: {
        HOME: homeDirectory,
        SHELL: '/bin/bash',
        TMPDIR: directory,
        BASH_SILENCE_DEPRECATION_WARNING: '1',
        ...options.environment,
      },
    });
    await buildAgent();
    await agent.signIn(options.relayUrl ?? this.relay.url, credentials);
    await this.cleanups.startService(agent);
    await waitUntil(
      'the agent to be online',
      async () => (await agent.getConnectionState()) === 'online',
    );
    return agent;
  }
}
