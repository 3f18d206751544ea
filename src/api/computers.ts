import type { Computer, DirectoryListingMessage, PendingComputer } from '@roamtab/protocol';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../services/services';
import { createLiveQueryOptions, queryKeys } from './queryClient';

function sortOnlineFirst(computers: Computer[]): Computer[] {
  return [...computers].sort((first, second) => Number(second.online) - Number(first.online));
}

export function useComputers(): UseQueryResult<Computer[]> {
  const { session } = useServices();
  return useQuery({
    ...createLiveQueryOptions(queryKeys.computers, () =>
      session.sendRequest<Computer[]>({ method: 'GET', path: '/computers' }),
    ),
    select: sortOnlineFirst,
  });
}

export function useComputer(computerId: string | undefined): Computer | undefined {
  return useComputers().data?.find(computer => computer.id === computerId);
}

export function useRenameComputer(): UseMutationResult<
  Computer,
  Error,
  Pick<Computer, 'id' | 'name'>
> {
  const { session } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id, name }) =>
      session.sendRequest<Computer>({ method: 'PATCH', path: `/computers/${id}`, body: { name } }),
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.computers }),
  });
}

/** Takes the computer's id. */
export function useRemoveComputer(): UseMutationResult<void, Error, string> {
  const { session } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: id => session.sendRequest({ method: 'DELETE', path: `/computers/${id}` }),
    // Its tabs and saved directories go with it.
    onSuccess: () => client.invalidateQueries(),
  });
}

/** Takes the short code that `roamtab login` shows. */
export function useLookUpDeviceCode(): UseMutationResult<PendingComputer, Error, string> {
  const { session } = useServices();
  return useMutation({
    mutationFn: userCode =>
      session.sendRequest<PendingComputer>({
        method: 'POST',
        path: '/auth/device/lookup',
        body: { userCode },
      }),
  });
}

export function useApproveDeviceCode(): UseMutationResult<void, Error, string> {
  const { session } = useServices();
  return useMutation({
    mutationFn: userCode =>
      session.sendRequest({ method: 'POST', path: '/auth/device/approve', body: { userCode } }),
  });
}

export function useDirectoryListing(
  computerId: string,
  path: string,
): UseQueryResult<DirectoryListingMessage> {
  const { relay } = useServices();
  return useQuery({
    queryKey: ['directoryListing', computerId, path],
    queryFn: () => relay.sendRequest({ type: 'list_directory', computerId, path }),
    gcTime: 0,
  });
}
