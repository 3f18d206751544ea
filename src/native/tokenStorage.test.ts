import * as Keychain from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh', accountId: 'account' };

beforeEach(() => {
  jest.resetAllMocks();
  Keychain.setGenericPassword.mockImplementation(async (username, password) => {
    Keychain.getGenericPassword.mockResolvedValue({ username, password });
    return { storage: 'keychain' };
  });
});

test('loads the tokens that it saved', async () => {
  await tokenStorage.saveTokens(TOKENS);
  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

test('stores tokens for this device only, without authentication', async () => {
  await tokenStorage.saveTokens(TOKENS);
  const options = Keychain.setGenericPassword.mock.calls[0][2];
  expect(options.accessible).toBe('this device only');
  expect(options.accessControl).toBeUndefined();
});

test.each([false, { password: 'not json' }, { password: '{}' }])(
  'loads null from the item %j',
  async item => {
    Keychain.getGenericPassword.mockResolvedValue(item);
    expect(await tokenStorage.loadTokens()).toBeNull();
  },
);

test('rejects when the keychain refuses the item', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);
  await expect(tokenStorage.saveTokens(TOKENS)).rejects.toThrow('refused');
});
