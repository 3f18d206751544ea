import { createHash } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

import envPaths from 'env-paths';

/** `sun_path` holds 104 bytes on macOS and 108 on Linux, including the terminating NUL. */
const MAX_SOCKET_PATH_BYTE_COUNT = 103;

export interface AgentPaths {
  stateDirectory: string;
  accountFile: string;
  installationFile: string;
  settingsFile: string;
  logFile: string;
  uploadDirectory: string;
  socketPath: string;
  /** The directory that holds the socket; null for a Windows named pipe, which is not a file. */
  socketDirectory: string | null;
}

function getSocketPaths(
  stateDirectory: string,
): Pick<AgentPaths, 'socketPath' | 'socketDirectory'> {
  // The socket lives beside the state: XDG_RUNTIME_DIR is deleted at logout, while tabs go on.
  const socketPath = path.join(stateDirectory, 'agent.sock');
  const isWindows = process.platform === 'win32';
  if (!isWindows && Buffer.byteLength(socketPath) <= MAX_SOCKET_PATH_BYTE_COUNT) {
    return { socketPath, socketDirectory: stateDirectory };
  }
  const digest = createHash('sha256').update(stateDirectory).digest('hex').slice(0, 24);
  if (isWindows) {
    return { socketPath: `\\\\.\\pipe\\roamtab-${digest}`, socketDirectory: null };
  }
  // Not TMPDIR: it differs between a desktop session and ssh, and may be too long itself.
  const socketDirectory = `/tmp/roamtab-${process.getuid?.()}`;
  return { socketPath: path.join(socketDirectory, `${digest}.sock`), socketDirectory };
}

export function getAgentPaths(environment: NodeJS.ProcessEnv = process.env): AgentPaths {
  const override = environment.ROAMTAB_STATE_DIRECTORY;
  const overrideDirectory = override ? path.resolve(override) : null;
  const defaults = envPaths('roamtab', { suffix: '' });
  const stateDirectory = overrideDirectory ?? defaults.data;
  return {
    stateDirectory,
    accountFile: path.join(stateDirectory, 'account.json'),
    installationFile: path.join(stateDirectory, 'installation.json'),
    settingsFile: path.join(overrideDirectory ?? defaults.config, 'settings.json'),
    logFile: path.join(overrideDirectory ?? defaults.log, 'agent.log'),
    uploadDirectory: overrideDirectory
      ? path.join(overrideDirectory, 'uploads')
      : // Windows has no user ids; its temporary directory is per user already.
        path.join(tmpdir(), `roamtab-uploads-${process.getuid?.() ?? 'user'}`),
    ...getSocketPaths(stateDirectory),
  };
}
