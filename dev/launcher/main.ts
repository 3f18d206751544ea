import { CleanupStack } from '../stack/CleanupStack';
import { SetupError } from '../stack/SetupError';
import { parseOptions, USAGE } from './options';
import { startDevStack } from './startDevStack';

const LABEL_WIDTH = 10;
const cleanups = new CleanupStack();
let isStopping = false;

async function stopAndExit(error?: unknown): Promise<void> {
  // Ctrl+C also reaches the child processes, whose exits are then no failure.
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  await cleanups.runCleanups();
  process.exit(error ? 1 : 0);
}

async function runDevStack(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (options.shouldPrintUsage) {
    console.log(USAGE);
    return;
  }
  console.log('Starting Roamtab…');
  const { processes, summary } = await startDevStack(options, cleanups);
  const rows = Object.entries(summary).map(
    ([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`,
  );
  console.log(`\n${rows.join('\n')}\n\nPress Ctrl+C to stop.`);

  const child = await Promise.race(processes.map(each => each.exited.then(() => each)));
  throw new SetupError(`The ${child.name} process exited:\n${child.output.slice(-2000)}`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopAndExit());
}
runDevStack().catch(stopAndExit);
