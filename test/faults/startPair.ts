import { join } from 'node:path';
import type { Agent } from '../../dev/stack/Agent';
import type { CleanupStack } from '../../dev/stack/CleanupStack';
import { waitUntil } from '../../dev/stack/waitUntil';
import type { ScreenStream } from '../../src/services/screen/screenStream';
import { ClientLink } from './ClientLink';
import type { Cluster } from './Cluster';
import { HeadlessPhone } from './HeadlessPhone';
import { ScreenChecker } from './ScreenChecker';
import { GRID_SIZE } from './screenModel';
import { TabProgram } from './TabProgram';
import { FakeUser } from './FakeUser';

/** One account: a phone that views and types into a tab of its agent. */
export interface Pair {
  phone: HeadlessPhone;
  phoneLink: ClientLink;
  agent: Agent;
  agentLink: ClientLink;
  program: TabProgram;
  stream: ScreenStream;
  screenChecker: ScreenChecker;
  user: FakeUser;
}

async function startLink({ stack, relays }: Cluster, cleanups: CleanupStack, routeIndex: number) {
  const routes = await Promise.all(
    relays.map(async relay => ({ relay, proxy: await stack.startProxy(relay.port) })),
  );
  return cleanups.startService(new ClientLink(routes, routeIndex));
}

export async function startPair(
  cluster: Cluster,
  cleanups: CleanupStack,
  pairIndex: number,
): Promise<Pair> {
  const account = await cluster.stack.createAccount();
  // Every other pair starts on different relay processes.
  const phoneLink = await startLink(cluster, cleanups, pairIndex);
  const agentLink = await startLink(cluster, cleanups, 0);
  const agent = await cluster.stack.startAgent(account, { relayUrl: agentLink.url });
  const program = await cleanups.startService(
    new TabProgram(join(agent.workingDirectory, 'program.sock')),
  );

  const phone = new HeadlessPhone(phoneLink.url);
  cleanups.addCleanup(async () => phone.relay.closeConnection());
  await phone.session.saveTokens(account);
  phone.relay.openConnection();
  await waitUntil('the phone to see its computer', () => phone.isComputerOnline);
  const { tabId } = await phone.relay.sendRequest({
    type: 'open_tab',
    computerId: phone.computer!.id,
    command: program.command,
    ...GRID_SIZE,
  });
  await program.waitUntilRunning();

  const stream = phone.viewTab(tabId);
  cleanups.addCleanup(async () => stream.closeStream());
  const screenChecker = new ScreenChecker(stream);
  const user = new FakeUser(phone.input, tabId);
  return { phone, phoneLink, agent, agentLink, program, stream, screenChecker, user };
}
