import { text as readText } from 'node:stream/consumers';

import {
  type ComputerIdentity,
  type DeviceCodeResponse,
  HttpClient,
  parseRelayUrl,
  storedTokensSchema,
  type TokenResponse,
} from '@roamtab/protocol';

import { readInstallation, writeInstallation } from '../../account/accountFile';
import { endRemoteSession } from '../../account/accountSession';
import { waitForApproval } from '../../account/deviceLogin';
import { getAgentPaths } from '../../platform/agentPaths';
import { getDefaultComputerName, getOperatingSystem } from '../../platform/computerInfo';
import { RequestError } from '../../requestError';
import { AGENT_VERSION } from '../../version';
import { createUsageError } from '../exitCode';
import { askEmail, askIsCodeChosen, askPassword, askRelayUrl } from '../loginPrompts';
import { replaceAccount } from '../replaceAccount';
import { connectOrStartDaemon } from '../startDaemon';

interface LoginOptions {
  relay?: string;
  code?: boolean;
  email?: string;
  passwordStdin?: boolean;
  name?: string;
  start: boolean;
}

interface LoginResult {
  response: TokenResponse;
  email: string | null;
}

function parseRelayOption(text: string): string {
  try {
    return parseRelayUrl(text);
  } catch (error) {
    throw createUsageError((error as Error).message);
  }
}

async function logInWithCode(http: HttpClient, computer: ComputerIdentity): Promise<LoginResult> {
  const code = await http.sendRequest<DeviceCodeResponse>({
    method: 'POST',
    path: '/auth/device/code',
    body: { computer },
  });
  console.log(
    `\nIn the Roamtab app, open Computers, choose "Add a computer" and enter:\n\n    ${code.userCode}\n`,
  );
  console.log(
    `Waiting for the app. The code works for ${Math.round(code.expiresInSeconds / 60)} minutes.`,
  );
  return { response: await waitForApproval(http, code), email: null };
}

async function logInWithPassword(
  http: HttpClient,
  computer: ComputerIdentity,
  options: LoginOptions,
): Promise<LoginResult> {
  const email = (options.email ?? (await askEmail())).trim();
  const password = options.passwordStdin
    ? (await readText(process.stdin)).replace(/\r?\n$/, '')
    : await askPassword();
  const body = { email, password, computer };
  return { response: await http.sendRequest({ method: 'POST', path: '/auth/login', body }), email };
}

export async function logIn(options: LoginOptions): Promise<void> {
  const paths = getAgentPaths();
  const installation = readInstallation(paths);
  const relayUrl = parseRelayOption(options.relay || (await askRelayUrl(installation.relayUrl)));
  const computer = {
    installationId: installation.id,
    name: options.name?.trim() || getDefaultComputerName(),
    os: getOperatingSystem(),
    agentVersion: AGENT_VERSION,
  };
  const http = new HttpClient(relayUrl);
  const isCodeChosen =
    options.code ?? (!options.email && !options.passwordStdin && (await askIsCodeChosen()));
  const { response, email } = isCodeChosen
    ? await logInWithCode(http, computer)
    : await logInWithPassword(http, computer, options);
  const tokens = storedTokensSchema.safeParse(response).data;
  if (!tokens) {
    throw new RequestError('invalid_response', `${relayUrl} is not a Roamtab relay.`);
  }

  writeInstallation(paths, { ...installation, relayUrl });
  const replacedAccount = await replaceAccount({
    relayUrl,
    email,
    computerName: computer.name,
    tokens,
  });
  // Within one account, the relay has already ended this computer's earlier session.
  if (replacedAccount?.tokens && replacedAccount.tokens.accountId !== tokens.accountId) {
    await endRemoteSession(replacedAccount);
  }
  if (options.start) {
    (await connectOrStartDaemon()).socket.destroy();
  }
  console.log(
    `Signed in${email ? ` as ${email}` : ''}. Run \`roamtab\` to open a tab; Ctrl+\\ leaves it running.`,
  );
}
