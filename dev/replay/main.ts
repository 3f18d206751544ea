import { resolve } from 'node:path';

import { readRecording, RecordingError } from './recording';
import { replayRecording } from './replayRecording';

const USAGE = 'Usage: npm run --silent replay -- FILE.cast';

async function runReplay([path, ...otherArguments]: string[]): Promise<number> {
  if (path === '--help' || path === '-h') {
    console.log(USAGE);
    return 0;
  }
  if (path === undefined || otherArguments.length > 0) {
    console.error(USAGE);
    return 2;
  }
  try {
    // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
    const recording = readRecording(resolve(process.env.INIT_CWD ?? '.', path));
    console.log(JSON.stringify(await replayRecording(recording), null, 2));
    return 0;
  } catch (error) {
    if (!(error instanceof RecordingError)) {
      throw error;
    }
    console.error(error.message);
    return 1;
  }
}

void runReplay(process.argv.slice(2)).then(exitCode => (process.exitCode = exitCode));
