import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { Agent, buildAgent, DEMO_TOOL_COMMAND } from '../stack/Agent';
import type { CleanupStack } from '../stack/CleanupStack';
import { getDatabaseUrl, prepareDatabase } from '../stack/database';
import { MailSink } from '../stack/MailSink';
import type { ManagedProcess } from '../stack/ManagedProcess';
import { startMetro } from '../stack/metro';
import { REPOSITORY_DIRECTORY } from '../stack/paths';
import { assertPortIsFree, LOOPBACK_ADDRESS } from '../stack/ports';
import { startLivePreview } from '../stack/previewServer';
import { Relay } from '../stack/Relay';
import { SetupError } from '../stack/SetupError';
import type { DevOptions } from './options';
import { loadOrCreateSecrets } from './secrets';
import { prepareTestLogin } from './testLogin';

export interface DevStack {
  processes: ManagedProcess[];
  /** Labels and values to print. */
  summary: Record<string, string>;
}

function getNetworkAddresses(): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap(entries => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0) {
    throw new SetupError('--host found no IPv4 network address: join a network, or omit --host');
  }
  return addresses;
}

const printOutput = (text: string): void => void process.stdout.write(text);

export async function startDevStack(
  options: DevOptions,
  cleanups: CleanupStack,
): Promise<DevStack> {
  const { relayPort, previewPort, metroPort, stateDirectory } = options;
  const networkAddresses = options.isOnLocalNetwork ? getNetworkAddresses() : [];
  const host = options.isOnLocalNetwork ? '0.0.0.0' : LOOPBACK_ADDRESS;
  const phoneHost = networkAddresses[0] ?? LOOPBACK_ADDRESS;
  const phoneRelayUrl = `http://${phoneHost}:${relayPort}`;

  await assertPortIsFree(relayPort, host, '--relay-port');
  await assertPortIsFree(previewPort, LOOPBACK_ADDRESS, '--preview-port');
  if (metroPort !== null) {
    await assertPortIsFree(metroPort, host, '--metro-port');
  }

  const { jwtSecret, ...credentials } = loadOrCreateSecrets(stateDirectory);
  const databaseUrl = getDatabaseUrl();
  await Promise.all([prepareDatabase(databaseUrl), buildAgent()]);

  const mailSink = await cleanups.startService(new MailSink());
  const relay = await cleanups.startService(
    new Relay({
      databaseUrl,
      jwtSecret,
      port: relayPort,
      smtpPort: mailSink.port,
      networkAddresses,
      environment: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING' },
      onOutput: printOutput,
    }),
  );
  await prepareTestLogin(relay, mailSink, credentials);
  mailSink.onMessage = ({ recipient, subject, text }) =>
    console.log(`\nMail to ${recipient}: ${subject}\n\n${text}`);

  const agentDirectory = join(stateDirectory, 'agent');
  const agent = new Agent({
    name: 'Dev computer',
    stateDirectory: agentDirectory,
    workingDirectory: REPOSITORY_DIRECTORY,
  });
  await agent.signIn(relay.url, credentials);
  await cleanups.startService(agent);
  await agent.openTab(DEMO_TOOL_COMMAND);

  const preview = await startLivePreview(previewPort, relay.url);
  cleanups.addCleanup(preview.stop);

  const processes = [relay.process, agent.process];
  if (metroPort !== null) {
    const metro = await startMetro({ host, port: metroPort, relayUrl: phoneRelayUrl });
    cleanups.addCleanup(() => metro.stop());
    processes.push(metro);
  }

  return {
    processes,
    summary: {
      Preview: preview.url,
      'E-mail': credentials.email,
      Password: credentials.password,
      Relay: phoneRelayUrl,
      ...(metroPort !== null && { Metro: `http://${phoneHost}:${metroPort}` }),
      Agent: agentDirectory,
      Mail: 'printed here',
    },
  };
}
