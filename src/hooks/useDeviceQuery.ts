import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AuthenticationMethod, NotificationPermission } from '../services/deviceServices';
import { useServices } from '../services/services';
import { useAppPhase } from './useAppPhase';

/** A system setting. It is read again in the foreground, as the user may have left to change it. */
function useDeviceQuery<Value>(
  name: string,
  readValue: () => Promise<Value>,
): UseQueryResult<Value> {
  return useQuery({
    queryKey: ['device', name],
    queryFn: readValue,
    enabled: useAppPhase() === 'active',
  });
}

export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { pushGateway } = useServices().device;
  return useDeviceQuery('notificationPermission', () => pushGateway.getPermission());
}

export function useAuthenticationMethod(): UseQueryResult<AuthenticationMethod | null> {
  const { biometrics } = useServices().device;
  return useDeviceQuery('authenticationMethod', () => biometrics.getMethod());
}
