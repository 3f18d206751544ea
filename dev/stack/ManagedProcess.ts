import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { REPOSITORY_DIRECTORY } from './paths';
import { waitUntil } from './waitUntil';

const STOP_TIMEOUT_MS = 10_000;
const MAX_OUTPUT_LENGTH = 4 * 1024 * 1024;

export interface ProcessOptions {
  /** Added to this process's environment. `undefined` removes a variable. */
  environment?: NodeJS.ProcessEnv;
  input?: string;
  onOutput?(text: string): void;
}

const runningChildren = new Set<ChildProcessWithoutNullStreams>();
process.once('exit', () => runningChildren.forEach(child => child.kill()));

/** A child process whose output is kept for error messages, and which never outlives its parent. */
export class ManagedProcess {
  /** Standard output alone. */
  stdout = '';
  /** Standard output and standard error, interleaved. */
  output = '';
  /** The exit code, or null after a signal or a failure to spawn. */
  readonly exited: Promise<number | null>;
  private readonly child: ChildProcessWithoutNullStreams;

  constructor(
    readonly name: string,
    [command, ...args]: [string, ...string[]],
    { environment, input, onOutput }: ProcessOptions = {},
  ) {
    this.child = spawn(command, args, {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, ...environment },
    });
    runningChildren.add(this.child);
    const appendOutput = (text: string): void => {
      this.output = (this.output + text).slice(-MAX_OUTPUT_LENGTH);
      onOutput?.(text);
    };
    this.child.stdout.setEncoding('utf8').on('data', (text: string) => {
      this.stdout = (this.stdout + text).slice(-MAX_OUTPUT_LENGTH);
      appendOutput(text);
    });
    this.child.stderr.setEncoding('utf8').on('data', appendOutput);
    this.child.on('error', error => appendOutput(error.message));
    // A child that exits without reading its input is reported through its exit code.
    this.child.stdin.on('error', () => {}).end(input);
    this.exited = new Promise(resolve =>
      this.child.once('close', exitCode => {
        runningChildren.delete(this.child);
        resolve(exitCode);
      }),
    );
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  get isRunning(): boolean {
    return runningChildren.has(this.child);
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child.kill(signal);
  }

  /** Stops the process and rejects with its output if it exits, or times out, before it is ready. */
  async waitUntilReady(isReady: () => boolean | Promise<boolean>): Promise<void> {
    try {
      await waitUntil(`${this.name} to start`, () => {
        if (!this.isRunning) {
          throw new Error(`${this.name} exited during start-up`);
        }
        return isReady();
      });
    } catch (error) {
      await this.stop();
      throw new Error(`${(error as Error).message}:\n${this.output}`);
    }
  }

  /** Like `waitUntilReady`, for a server that is ready once a GET of `url` succeeds. */
  waitUntilServing(url: string): Promise<void> {
    return this.waitUntilReady(() =>
      fetch(url).then(
        response => response.ok,
        () => false,
      ),
    );
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const killTimer = setTimeout(() => this.child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    this.child.kill(signal);
    if (process.platform !== 'win32') {
      // A process under SIGSTOP handles no signal until it continues.
      this.child.kill('SIGCONT');
    }
    await this.exited;
    clearTimeout(killTimer);
  }
}

/** Runs a command to its end and returns its standard output. Rejects on a non-zero exit code. */
export async function runCommand(
  command: [string, ...string[]],
  options?: ProcessOptions,
): Promise<string> {
  const child = new ManagedProcess(command.join(' '), command, options);
  const exitCode = await child.exited;
  if (exitCode !== 0) {
    throw new Error(`${child.name} exited with code ${exitCode}:\n${child.output}`);
  }
  return child.stdout;
}
