import { type ChildProcess, spawn } from 'node:child_process';
import { closeSync, openSync, statSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { getAgentPaths } from '../platform/agentPaths';
import { ensurePrivateDirectory } from '../platform/privateDirectory';
import { RequestError } from '../requestError';
import { connectToDaemon, type DaemonChannel } from './daemonClient';

const START_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 5;
const MAX_LOG_BYTE_COUNT = 1024 * 1024;

function spawnDaemon(): ChildProcess {
  const { logFile, stateDirectory } = getAgentPaths();
  ensurePrivateDirectory(path.dirname(logFile));
  const logByteCount = statSync(logFile, { throwIfNoEntry: false })?.size ?? 0;
  const logDescriptor = openSync(logFile, logByteCount > MAX_LOG_BYTE_COUNT ? 'w' : 'a', 0o600);
  // It runs in the root directory, so that it keeps no project or mount busy.
  const child = spawn(process.execPath, [process.argv[1]!, 'daemon'], {
    cwd: path.parse(homedir()).root,
    env: {
      ...process.env,
      ROAMTAB_STATE_DIRECTORY: process.env.ROAMTAB_STATE_DIRECTORY && stateDirectory,
    },
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
    windowsHide: true,
  });
  closeSync(logDescriptor);
  child.unref();
  return child;
}

/** Connects to the background process, and starts it first if it is not running. */
export async function connectOrStartDaemon(): Promise<DaemonChannel> {
  let channel = await connectToDaemon();
  if (channel) {
    return channel;
  }
  const child = spawnDaemon();
  const deadlineMs = performance.now() + START_TIMEOUT_MS;
  // A child that lost to a simultaneous start exits with 0, and the winner's socket answers.
  while (!child.exitCode && !child.signalCode && performance.now() < deadlineMs) {
    await sleep(POLL_INTERVAL_MS);
    channel = await connectToDaemon();
    if (channel) {
      return channel;
    }
  }
  throw new RequestError(
    'start_failed',
    `The background process did not start. Its log is ${getAgentPaths().logFile}`,
  );
}
