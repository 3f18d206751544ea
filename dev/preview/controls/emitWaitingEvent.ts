import type { Tab } from '@roamtab/protocol';
import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { RELAY_PATH } from '../relayPath';

/** Acts as a tap on the notification of a waiting tab, or of the first tab if none waits. */
export async function emitWaitingEvent(device: FakeDeviceServices): Promise<void> {
  const tokens = await device.tokenStorage.loadTokens();
  const response = await fetch(`${RELAY_PATH}/tabs`, {
    headers: { Authorization: `Bearer ${tokens?.accessToken}` },
  });
  if (!response.ok) {
    throw new Error('Sign in first, or restart the app to renew its token.');
  }
  const tabs: Tab[] = await response.json();
  const tab = tabs.find(({ state }) => state === 'waiting') ?? tabs[0];
  if (!tab) {
    throw new Error('Open a tab first.');
  }
  device.pushGateway.emitWaiting({ computerId: tab.computerId, tabId: tab.id });
}
