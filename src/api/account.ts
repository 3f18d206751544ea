import type { Account, PhoneSession } from '@roamtab/protocol';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../services/services';
import { requestSessionEnd } from './auth';
import { queryKeys } from './queryClient';

export function useAccount(): UseQueryResult<Account> {
  const { session } = useServices();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => session.sendRequest<Account>({ method: 'GET', path: '/account' }),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => requestSessionEnd(services, { method: 'DELETE', path: '/account' }),
  });
}

export function usePhoneSessions(): UseQueryResult<PhoneSession[]> {
  const { session } = useServices();
  return useQuery({
    queryKey: queryKeys.phoneSessions,
    queryFn: () => session.sendRequest<PhoneSession[]>({ method: 'GET', path: '/sessions' }),
  });
}

/** Takes the session's id. */
export function useSignOutPhone(): UseMutationResult<void, Error, string> {
  const { session } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: id => session.sendRequest({ method: 'DELETE', path: `/sessions/${id}` }),
    onSettled: () => client.invalidateQueries({ queryKey: queryKeys.phoneSessions }),
  });
}
