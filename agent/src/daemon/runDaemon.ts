import { createServer } from 'node:net';

import { logError } from '../log';
import { getAgentPaths } from '../platform/agentPaths';
import { removeOldUploads } from '../uploads/removeOldUploads';
import { Agent } from './agent';
import { listenExclusively } from './listenExclusively';
import { serveConnection } from './serveConnection';

const UPLOAD_CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
/** Time for the last messages to reach the windows. */
const EXIT_DELAY_MS = 100;

function cleanUploadDirectory(directory: string): void {
  try {
    removeOldUploads(directory);
  } catch (error) {
    logError('Removing old uploads failed', error);
  }
}

/** Runs the background process until `roamtab stop` or a signal ends it. */
export async function runDaemon(): Promise<void> {
  const paths = getAgentPaths();
  const agent = new Agent(paths);
  const server = createServer();
  const exitProcess = (): void => {
    server.close();
    agent.dispose();
    setTimeout(() => process.exit(), EXIT_DELAY_MS);
  };
  // After `roamtab stop`, phones see the tabs close. After a signal, such as a shutdown, they keep
  // the last known tabs and learn that running programs were interrupted.
  const handleStopRequest = (): void => {
    agent.closeTabs();
    exitProcess();
  };

  const isListening = await listenExclusively(server, paths, {
    onListening: () => agent.loadConfiguration(),
    onConnection: socket => serveConnection(socket, agent, handleStopRequest),
  });
  if (!isListening) {
    console.log('Roamtab is already running.');
    return;
  }
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.on(signal, exitProcess);
  }
  // Exiting would end every program in every tab, which is worse than one failed operation.
  process.on('uncaughtException', error => logError('Unexpected error', error));
  process.stderr.on('error', () => {});
  cleanUploadDirectory(paths.uploadDirectory);
  setInterval(() => cleanUploadDirectory(paths.uploadDirectory), UPLOAD_CLEANUP_INTERVAL_MS);
  console.log('Roamtab is running.');
}
