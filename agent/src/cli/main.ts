#!/usr/bin/env node
import { CommanderError } from 'commander';

import { ExitCode, getExitCode } from './exitCode';
import { createProgram, getUserArguments } from './program';

// `roamtab list | head -1` closes the pipe early, and a closed window fails every write.
process.stdout.on('error', () => {});

createProgram()
  .parseAsync(getUserArguments(), { from: 'user' })
  .catch((error: Error) => {
    if (error instanceof CommanderError) {
      // Commander has printed the help, the version or its own message.
      process.exitCode = error.exitCode === 0 ? 0 : ExitCode.usage;
      return;
    }
    process.exitCode = getExitCode(error);
    if (process.exitCode !== ExitCode.cancelled) {
      console.error(`roamtab: ${error.message}`);
    }
  });
