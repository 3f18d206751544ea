import { appleAuth } from '@invertase/react-native-apple-authentication';
import { createAppleSignIn } from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { Error: { CANCELED: '1001' }, Operation: {}, Scope: {}, performRequest: jest.fn() },
}));

beforeEach(() => {
  appleAuth.isSupported = true;
});

test('is unavailable where the platform does not support it', () => {
  appleAuth.isSupported = false;
  expect(createAppleSignIn()).toBeNull();
});

test('returns only the fields that the relay verifies', async () => {
  const credential = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' };
  appleAuth.performRequest.mockResolvedValue({ ...credential, email: 'a@example.com' });
  expect(await createAppleSignIn().requestCredential()).toEqual(credential);
});

test('resolves null when the user cancels', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1001' });
  expect(await createAppleSignIn().requestCredential()).toBeNull();
});

test('rejects a response without a token', async () => {
  appleAuth.performRequest.mockResolvedValue({ identityToken: null, authorizationCode: 'code' });
  await expect(createAppleSignIn().requestCredential()).rejects.toThrow('identityToken');
});
