import { Channel } from '../daemon/channel';
import { connectSocket } from '../daemon/connectSocket';
import type {
  CommandMessage,
  DaemonMessage,
  ListedTab,
  CommandRequest,
  LocalResults,
} from '../daemon/messages';
import { getAgentPaths } from '../platform/agentPaths';
import { RequestError } from '../requestError';
import { LOCAL_PROTOCOL_VERSION } from '../version';

const REPLY_TIMEOUT_MS = 15_000;

export type DaemonChannel = Channel<CommandMessage>;

/** Returns null if the background process is not running. */
export async function connectToDaemon(): Promise<DaemonChannel | null> {
  const socket = await connectSocket(getAgentPaths());
  return socket && new Channel(socket);
}

export function createConnectionLostError(): RequestError {
  return new RequestError(
    'connection_lost',
    `The background process ended unexpectedly. Its log is ${getAgentPaths().logFile}`,
  );
}

/** Sends the connection's request and waits for the reply. */
export function sendRequest<Request extends CommandRequest>(
  channel: DaemonChannel,
  request: Request,
): Promise<LocalResults[Request['type']]> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      reject(new RequestError('timeout', 'The background process does not answer.'));
      channel.socket.destroy();
    }, REPLY_TIMEOUT_MS);
    channel.once('close', () => {
      clearTimeout(timeout);
      reject(createConnectionLostError());
    });
    channel.once('message', data => {
      clearTimeout(timeout);
      const reply = data as DaemonMessage;
      if (reply.type === 'result') {
        resolve(reply.value as LocalResults[Request['type']]);
      } else if (reply.type === 'error') {
        reject(new RequestError(reply.code, reply.message));
      }
    });
    channel.sendMessage({ ...request, version: LOCAL_PROTOCOL_VERSION });
  });
}

/** Resolves undefined if the background process is not running. */
export async function requestIfRunning<Request extends CommandRequest>(
  request: Request,
): Promise<LocalResults[Request['type']] | undefined> {
  const channel = await connectToDaemon();
  return channel ? sendRequest(channel, request) : undefined;
}

export async function fetchTabs(): Promise<ListedTab[]> {
  return (await requestIfRunning({ type: 'list' })) ?? [];
}
