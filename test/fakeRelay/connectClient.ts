import { RelayClient } from '../../src/services/relay/relayClient';
import { FakeRelay } from './FakeRelay';

/** Returns the app's real client, live on a fake relay. The test must use fake timers. */
export async function connectClient() {
  const fakeRelay = new FakeRelay();
  const client = new RelayClient({
    relayUrl: 'https://relay.example.com',
    session: { accessToken: 'token', refreshTokens: async () => {} },
    openSocket: fakeRelay.openSocket,
  });
  client.openConnection();
  await jest.advanceTimersByTimeAsync(0);
  return { fakeRelay, client };
}
