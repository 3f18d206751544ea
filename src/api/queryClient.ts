import { QueryClient, type QueryFunction } from '@tanstack/react-query';

export const queryKeys = {
  account: ['account'],
  computers: ['computers'],
  phoneSessions: ['phoneSessions'],
  savedDirectories: ['savedDirectories'],
  tabs: ['tabs'],
} as const;

export function createQueryClient(): QueryClient {
  // Nothing waits for the network: a request fails at once and its screen offers Retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Query options for a list that the socket keeps current, and that HTTP loads at first and on a pull. */
export function createLiveQueryOptions<Data>(
  queryKey: readonly string[],
  loadList: () => Promise<Data>,
): { queryKey: readonly string[]; queryFn: QueryFunction<Data>; staleTime: number } {
  return {
    queryKey,
    staleTime: Infinity,
    async queryFn({ client }) {
      const dataBefore = client.getQueryData<Data>(queryKey);
      const response = await loadList();
      // A socket event that arrived meanwhile is newer than the response.
      const dataAfter = client.getQueryData<Data>(queryKey);
      return dataAfter === undefined || dataAfter === dataBefore ? response : dataAfter;
    },
  };
}
