import type { TabReport } from '@roamtab/protocol';
import { pathToFileURL } from 'node:url';
import { ManagedProcess, runCommand, type ProcessOptions } from './ManagedProcess';
import { resolveRepositoryPath } from './paths';

export const AGENT_SCRIPT_PATH = resolveRepositoryPath('agent/dist/roamtab.js');
/** Runs in any directory. */
export const DEMO_TOOL_COMMAND = [
  process.execPath,
  '--import',
  pathToFileURL(require.resolve('tsx')).href,
  resolveRepositoryPath('dev/demoTool/main.ts'),
];

export interface Credentials {
  email: string;
  password: string;
}

export interface AgentOptions extends Omit<ProcessOptions, 'input'> {
  name: string;
  stateDirectory: string;
  /** The directory of tabs that name none. */
  workingDirectory: string;
}

let agentBuild: Promise<unknown> | undefined;

/** Builds once per process. The output is replaced atomically, so processes can build at once. */
export async function buildAgent(): Promise<void> {
  await (agentBuild ??= runCommand([process.execPath, 'agent/build.mjs']));
}

/** A desktop agent with its own state directory, apart from the developer's real one. */
export class Agent {
  /** Replaced by each `start`. */
  process!: ManagedProcess;
  readonly name: string;
  readonly workingDirectory: string;
  /** What a `roamtab` command needs in order to reach this agent. */
  readonly environment: NodeJS.ProcessEnv;

  constructor(private readonly options: AgentOptions) {
    this.name = options.name;
    this.workingDirectory = options.workingDirectory;
    this.environment = {
      ROAMTAB_STATE_DIRECTORY: options.stateDirectory,
      ROAMTAB_KEEP_AWAKE: 'false',
      ...options.environment,
    };
  }

  /** Runs `roamtab` with `args` and returns its standard output. */
  runCommand(args: string[], input?: string): Promise<string> {
    return runCommand([process.execPath, AGENT_SCRIPT_PATH, ...args], {
      environment: this.environment,
      input,
    });
  }

  async signIn(relayUrl: string, { email, password }: Credentials): Promise<void> {
    const args = ['--relay', relayUrl, '--email', email, '--name', this.name];
    await this.runCommand(['login', ...args, '--password-stdin', '--no-start'], password);
  }

  async start(): Promise<void> {
    this.process = new ManagedProcess('agent', [process.execPath, AGENT_SCRIPT_PATH, 'daemon'], {
      environment: this.environment,
      onOutput: this.options.onOutput,
    });
    await this.process.waitUntilReady(() => this.process.stdout.includes('Roamtab is running.'));
  }

  stop(signal?: NodeJS.Signals): Promise<void> {
    return this.process.stop(signal);
  }

  /** The `connection` field of `roamtab status --json`, such as `online` or `revoked`. */
  async getConnectionState(): Promise<string> {
    return JSON.parse(await this.runCommand(['status', '--json'])).connection;
  }

  async listTabs(): Promise<TabReport[]> {
    return JSON.parse(await this.runCommand(['list', '--json']));
  }

  /** Returns the tab's id. A `command` of one element is typed as a whole command line. */
  async openTab(command: string[] = [], cwd = this.workingDirectory): Promise<string> {
    return (await this.runCommand(['run', '--detach', '--cwd', cwd, '--', ...command])).trim();
  }
}
