import {
  COMPUTER_ID,
  createComputer,
  createTab,
  OTHER_COMPUTER_ID,
  OTHER_TAB_ID,
  TAB_ID,
} from '../../test/fakeRelay/records';
import { createLiveQueryOptions, createQueryClient, queryKeys } from './queryClient';
import { applyRelayEvent } from './relayEvents';

function createClient() {
  const client = createQueryClient();
  client.setQueryData(queryKeys.tabs, [createTab()]);
  return client;
}

function createStateEvent(tab) {
  return { type: 'state', tabId: tab.id, state: tab.state, tab };
}

test("a state event replaces its tab's record", () => {
  const client = createClient();

  applyRelayEvent(client, createStateEvent(createTab({ state: 'running' })));

  expect(client.getQueryData(queryKeys.tabs)).toEqual([createTab({ state: 'running' })]);
});

test('a state event of an unknown tab adds it', () => {
  const client = createClient();

  applyRelayEvent(client, createStateEvent(createTab({ id: OTHER_TAB_ID })));

  expect(client.getQueryData(queryKeys.tabs).map(tab => tab.id)).toEqual([TAB_ID, OTHER_TAB_ID]);
});

test("a computer's unchanged list leaves the cached array as it is", () => {
  const client = createQueryClient();
  const otherTab = createTab({ id: OTHER_TAB_ID, computerId: OTHER_COMPUTER_ID });
  const cachedTabs = client.setQueryData(queryKeys.tabs, [createTab(), otherTab]);

  applyRelayEvent(client, { type: 'tabs', computerId: COMPUTER_ID, tabs: [createTab()] });

  expect(client.getQueryData(queryKeys.tabs)).toBe(cachedTabs);
});

test("a removed computer's tabs are removed", () => {
  const client = createClient();

  applyRelayEvent(client, { type: 'computers', computers: [createComputer({ id: 'other' })] });

  expect(client.getQueryData(queryKeys.tabs)).toEqual([]);
});

test('a slow HTTP response does not undo a newer event', async () => {
  const client = createClient();
  async function loadStaleTabs() {
    applyRelayEvent(client, { type: 'tab_closed', tabId: TAB_ID });
    return [createTab()];
  }

  await client.fetchQuery({
    ...createLiveQueryOptions(queryKeys.tabs, loadStaleTabs),
    staleTime: 0,
  });

  expect(client.getQueryData(queryKeys.tabs)).toEqual([]);
});
