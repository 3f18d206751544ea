import { Keyboard } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';
import { biometrics } from './biometrics';

jest.mock('react-native-biometrics', () => {
  class FakeSensor {}
  return Object.assign(FakeSensor, { __esModule: true, default: FakeSensor });
});
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { DEVICE_PASSCODE: 'DevicePasscode' },
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
}));

const REQUEST = { title: 'Unlock', cancelLabel: 'Cancel' };
const sensor = Object.assign(ReactNativeBiometrics.prototype, {
  isSensorAvailable: jest.fn(),
  simplePrompt: jest.fn(),
});

beforeEach(() => {
  jest.clearAllMocks();
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  Keychain.getGenericPassword.mockResolvedValue({ password: 'check' });
});

test.each([
  [{ available: true, biometryType: 'FaceID' }, true, 'face'],
  [{ available: true, biometryType: 'Biometrics' }, true, 'fingerprint'],
  [{ available: false }, true, 'passcode'],
  [{ available: false }, false, null],
])('sensor %j with hasPasscode=%s gives the method %s', async (status, hasPasscode, expected) => {
  sensor.isSensorAvailable.mockResolvedValue(status);
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);
  expect(await biometrics.getMethod()).toBe(expected);
});

test.each([true, false])('a prompt that resolves success=%s gives that result', async success => {
  sensor.simplePrompt.mockResolvedValue({ success });
  expect(await biometrics.authenticateWithBiometric(REQUEST)).toBe(success);
});

test('a lockout does not authenticate', async () => {
  sensor.simplePrompt.mockRejectedValue(new Error('Too many attempts'));
  expect(await biometrics.authenticateWithBiometric(REQUEST)).toBe(false);
});

test('closes the keyboard before the prompt', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  sensor.simplePrompt.mockImplementation(async () => ({ success: dismiss.mock.calls.length > 0 }));
  expect(await biometrics.authenticateWithBiometric(REQUEST)).toBe(true);
});

test('reading the passcode-protected item authenticates', async () => {
  expect(await biometrics.authenticateWithPasscode(REQUEST)).toBe(true);
  expect(Keychain.setGenericPassword.mock.calls[0][2].accessControl).toBe('DevicePasscode');
});

test('a device with no passcode does not authenticate, although the item is readable', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  expect(await biometrics.authenticateWithPasscode(REQUEST)).toBe(false);
});

test('a cancelled passcode prompt does not authenticate', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('E_AUTH_CANCELED'));
  expect(await biometrics.authenticateWithPasscode(REQUEST)).toBe(false);
});

test('a missing item does not authenticate', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);
  expect(await biometrics.authenticateWithPasscode(REQUEST)).toBe(false);
});
