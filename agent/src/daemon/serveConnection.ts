import type { Socket } from 'node:net';

import { z } from 'zod';

import { logError } from '../log';
import { RequestError } from '../requestError';
import { LOCAL_PROTOCOL_VERSION } from '../version';
import type { Agent } from './agent';
import { Channel } from './channel';
import {
  type DaemonMessage,
  type LocalRequest,
  requestSchema,
  stopRequestSchema,
} from './messages';

const versionSchema = z.object({ version: z.literal(LOCAL_PROTOCOL_VERSION) });

function parseRequest(data: unknown): LocalRequest {
  if (!versionSchema.safeParse(data).success) {
    throw new RequestError(
      'version_mismatch',
      'The background process is from another version. Run `roamtab stop --force`, which closes its tabs.',
    );
  }
  const result = requestSchema.safeParse(data);
  if (!result.success) {
    throw new RequestError(
      'invalid_message',
      result.error.issues[0]?.message ?? 'Invalid request.',
    );
  }
  return result.data;
}

/** Answers the one request of a connection from the command. */
export function serveConnection(socket: Socket, agent: Agent, onStopRequest: () => void): void {
  const channel = new Channel<DaemonMessage>(socket);
  channel.once('message', async data => {
    // Checked before the version, so that a newer command can always stop an older process.
    if (stopRequestSchema.safeParse(data).success) {
      channel.sendMessage({ type: 'result', value: null });
      onStopRequest();
      return;
    }
    try {
      const request = parseRequest(data);
      channel.sendMessage({ type: 'result', value: await agent.handleRequest(request, channel) });
      if (request.type === 'attach') {
        return;
      }
    } catch (error) {
      if (!(error instanceof RequestError)) {
        logError("Handling the command's request failed", error);
      }
      const code = error instanceof RequestError ? error.code : 'internal_error';
      channel.sendMessage({ type: 'error', code, message: (error as Error).message });
    }
    socket.end();
  });
}
