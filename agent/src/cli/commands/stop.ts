import { once } from 'node:events';

import { connectToDaemon, fetchTabs, sendRequest } from '../daemonClient';
import { createCancelledError } from '../exitCode';
import { askUser } from '../prompts';
import { formatTabCount } from '../tabText';

async function confirmClosingTabs(): Promise<void> {
  const tabCount = (await fetchTabs()).length;
  if (tabCount === 0) {
    return;
  }
  const warning = `Stopping closes ${formatTabCount(tabCount)}.`;
  const isConfirmed = await askUser(`${warning} Add --force to stop anyway.`, ({ confirm }) =>
    confirm({ message: `${warning} Stop?`, initialValue: false }),
  );
  if (!isConfirmed) {
    throw createCancelledError();
  }
}

export async function stopAgent({ force }: { force?: boolean }): Promise<void> {
  if (!force) {
    await confirmClosingTabs();
  }
  const channel = await connectToDaemon();
  if (!channel) {
    console.log('Roamtab is not running.');
    return;
  }
  // The connection closes when the process has exited, so a start can follow at once.
  await Promise.all([sendRequest(channel, { type: 'stop' }), once(channel, 'close')]);
  console.log('Roamtab has stopped.');
}
