import type { AnswerMessage, OpenTabMessage, Tab } from '@roamtab/protocol';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/services';
import { createLiveQueryOptions, queryKeys } from './queryClient';
import { updateTabs } from './relayEvents';

/** A component renders again only when the result of `select` changes. */
export function useSelectedTabs<Selection>(
  select?: (tabs: Tab[]) => Selection,
): UseQueryResult<Selection> {
  const { session } = useServices();
  return useQuery({
    ...createLiveQueryOptions(queryKeys.tabs, () =>
      session.sendRequest<Tab[]>({ method: 'GET', path: '/tabs' }),
    ),
    select,
  });
}

/** The tabs of all computers. */
export function useTabs(): UseQueryResult<Tab[]> {
  return useSelectedTabs();
}

/** `data` is null if the tab does not exist. */
export function useTab(tabId: string): UseQueryResult<Tab | null> {
  return useSelectedTabs(tabs => tabs.find(tab => tab.id === tabId) ?? null);
}

/** Calls `listener` for each change of the loaded tabs, before any component renders it. */
export function useTabsListener(listener: (tabs: Tab[], previousTabs: Tab[]) => void): void {
  const client = useQueryClient();
  const handleChange = useEffectEvent(listener);

  useEffect(() => {
    let currentTabs = client.getQueryData<Tab[]>(queryKeys.tabs);
    return client.getQueryCache().subscribe(({ type }) => {
      if (type !== 'updated') {
        return;
      }
      const previousTabs = currentTabs;
      currentTabs = client.getQueryData<Tab[]>(queryKeys.tabs);
      if (currentTabs && previousTabs && currentTabs !== previousTabs) {
        handleChange(currentTabs, previousTabs);
      }
    });
  }, [client]);
}

/** Resolves to the new tab's id. */
export function useOpenTab(): UseMutationResult<
  string,
  Error,
  Pick<OpenTabMessage, 'computerId' | 'cwd' | 'command'>
> {
  const { relay, screens } = useServices();
  return useMutation({
    async mutationFn(request) {
      const reply = await relay.sendRequest({
        type: 'open_tab',
        ...request,
        ...screens.lastGridSize,
      });
      return reply.tabId;
    },
  });
}

/** Takes the tab's id. */
export function useCloseTab(): UseMutationResult<unknown, Error, string> {
  const { relay } = useServices();
  return useMutation({ mutationFn: tabId => relay.sendRequest({ type: 'close_tab', tabId }) });
}

export function useAnswerPrompt(): UseMutationResult<
  unknown,
  Error,
  Pick<AnswerMessage, 'tabId' | 'expectedPromptId' | 'optionIndex'>
> {
  const { relay } = useServices();
  return useMutation({ mutationFn: answer => relay.sendRequest({ type: 'answer', ...answer }) });
}

export function useMuteTab(): UseMutationResult<void, Error, Pick<Tab, 'id' | 'isMuted'>> {
  const { session } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id, isMuted }) =>
      session.sendRequest({ method: 'PATCH', path: `/tabs/${id}`, body: { isMuted } }),
    onSuccess: (_response, { id, isMuted }) =>
      updateTabs(client, tabs => tabs.map(tab => (tab.id === id ? { ...tab, isMuted } : tab))),
  });
}
