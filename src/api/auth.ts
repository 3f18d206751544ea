import type { HttpRequest, TokenResponse } from '@roamtab/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AppleCredential } from '../services/deviceServices';
import { type Services, useServices } from '../services/services';
import { useSessionStore } from '../store/sessionStore';

export interface Credentials {
  email: string;
  password: string;
}

function useSessionStart<Body>(path: string): UseMutationResult<void, Error, Body> {
  const { http, session, relay } = useServices();
  return useMutation({
    async mutationFn(body: Body) {
      const tokens = await http.sendRequest<TokenResponse>({
        method: 'POST',
        path,
        body: { ...body, deviceName: relay.deviceName },
      });
      await session.saveTokens(tokens);
      useSessionStore.setState({ status: 'signed_in', wasRevoked: false });
    },
  });
}

export async function endSession(
  { session }: Pick<Services, 'session'>,
  { wasRevoked = false } = {},
): Promise<void> {
  try {
    await session.clearTokens();
  } finally {
    useSessionStore.setState({ status: 'signed_out', wasRevoked });
  }
}

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  return useSessionStart('/auth/login');
}

export function useSignUp(): UseMutationResult<void, Error, Credentials> {
  return useSessionStart('/auth/signup');
}

export function useAppleSignIn(): UseMutationResult<void, Error, AppleCredential> {
  return useSessionStart('/auth/apple');
}

export function useRequestPasswordReset(): UseMutationResult<void, Error, { email: string }> {
  const { http } = useServices();
  return useMutation({
    mutationFn: body => http.sendRequest({ method: 'POST', path: '/auth/reset', body }),
  });
}

export function useConfirmPasswordReset(): UseMutationResult<
  void,
  Error,
  Credentials & { code: string }
> {
  return useSessionStart('/auth/reset/confirm');
}

/** Ends this phone's session by `request`, without taking the relay's `revoked` for someone else's doing. */
export async function requestSessionEnd(services: Services, request: HttpRequest): Promise<void> {
  services.relay.closeConnection();
  try {
    await services.session.sendRequest(request);
  } catch (error) {
    services.relay.openConnection();
    throw error;
  }
  await endSession(services);
}

/**
 * Fails while the relay is unreachable, because it would keep the session and its push token.
 * `isLocalOnly` is for the user who then chooses to sign out anyway.
 */
export function useSignOut(): UseMutationResult<void, Error, { isLocalOnly: boolean }> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ isLocalOnly }) =>
      isLocalOnly
        ? endSession(services)
        : requestSessionEnd(services, { method: 'POST', path: '/auth/logout' }),
  });
}
