import { Keyboard } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Biometrics } from '../services/deviceServices';

const PASSCODE_SERVICE = 'app.roamtab.passcode-check';
const sensor = new ReactNativeBiometrics();

/**
 * Writes and reads an item that only the device passcode unlocks. Android prompts on the write and
 * accepts that for the read; iOS prompts on the read.
 */
async function readPasscodeItem(title: string, cancel: string): Promise<boolean> {
  const options = {
    service: PASSCODE_SERVICE,
    accessControl: ACCESS_CONTROL.DEVICE_PASSCODE,
    authenticationPrompt: { title, cancel },
  };
  // Removing the passcode invalidates the key of an earlier item.
  await resetGenericPassword({ service: PASSCODE_SERVICE });
  await setGenericPassword('passcode', 'check', {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Left to choose, Android can fall back to a storage without authentication.
    storage: STORAGE_TYPE.AES_GCM,
  });
  return (await getGenericPassword(options)) !== false;
}

export const biometrics: Biometrics = {
  async getMethod() {
    const { available, biometryType } = await sensor.isSensorAvailable();
    if (available) {
      return biometryType === 'FaceID' ? 'face' : 'fingerprint';
    }
    return (await isPasscodeAuthAvailable()) ? 'passcode' : null;
  },

  authenticateWithBiometric({ title, cancelLabel }) {
    // An open keyboard cancels Android's prompt.
    Keyboard.dismiss();
    // Cancellation resolves with `success: false`; a mismatch or a lockout rejects.
    return sensor.simplePrompt({ promptMessage: title, cancelButtonText: cancelLabel }).then(
      ({ success }) => success,
      () => false,
    );
  },

  async authenticateWithPasscode({ title, cancelLabel }) {
    // With no passcode set, the keychain would skip authentication and return the item.
    if (!(await isPasscodeAuthAvailable())) {
      return false;
    }
    Keyboard.dismiss();
    return readPasscodeItem(title, cancelLabel).catch(() => false);
  },
};
