import type { HttpRequest, SavedDirectory, SavedDirectoryRequest } from '@roamtab/protocol';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../services/services';
import { queryKeys } from './queryClient';

const PATH = '/saved-directories';

export function useSavedDirectories(): UseQueryResult<SavedDirectory[]> {
  const { session } = useServices();
  return useQuery({
    queryKey: queryKeys.savedDirectories,
    queryFn: () => session.sendRequest<SavedDirectory[]>({ method: 'GET', path: PATH }),
  });
}

/** Stays pending until the list shows the change. */
function useListChange<Variables>(
  createRequest: (variables: Variables) => HttpRequest,
): UseMutationResult<unknown, Error, Variables> {
  const { session } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: variables => session.sendRequest<unknown>(createRequest(variables)),
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.savedDirectories }),
  });
}

/** Creates the entry, or replaces the one with `id`. */
export function useSaveDirectory(): UseMutationResult<
  unknown,
  Error,
  SavedDirectoryRequest & { id?: string }
> {
  return useListChange(({ id, ...body }) =>
    id ? { method: 'PUT', path: `${PATH}/${id}`, body } : { method: 'POST', path: PATH, body },
  );
}

/** Takes the entry's id. */
export function useDeleteSavedDirectory(): UseMutationResult<unknown, Error, string> {
  return useListChange(id => ({ method: 'DELETE', path: `${PATH}/${id}` }));
}

/** Takes the whole list in its new order, and shows that order at once. */
export function useReorderSavedDirectories(): UseMutationResult<void, Error, SavedDirectory[]> {
  const { session } = useServices();
  const client = useQueryClient();
  const queryKey = queryKeys.savedDirectories;
  return useMutation({
    // Quick taps reach the relay in order.
    scope: { id: 'savedDirectoryOrder' },
    mutationFn: directories =>
      session.sendRequest({
        method: 'PUT',
        path: `${PATH}/order`,
        body: { ids: directories.map(({ id }) => id) },
      }),
    async onMutate(directories) {
      await client.cancelQueries({ queryKey });
      const previousDirectories = client.getQueryData<SavedDirectory[]>(queryKey);
      client.setQueryData(queryKey, directories);
      return previousDirectories;
    },
    onError(_error, _directories, previousDirectories) {
      client.setQueryData(queryKey, previousDirectories);
      void client.invalidateQueries({ queryKey });
    },
  });
}
