import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import { getDeviceName, getModel, getVersion, isTablet } from 'react-native-device-info';
import { getPrivacyPolicyUrl } from '../config/privacyPolicy';
import type { DeviceServices } from '../services/deviceServices';
import { createAppleSignIn } from './appleSignIn';
import { biometrics } from './biometrics';
import { BlurView } from './BlurView';
import { BrowserView } from './BrowserView';
import { fileReader } from './fileReader';
import { imagePicker } from './imagePicker';
import { lifecycle } from './lifecycle';
import { createNetworkStatus } from './networkStatus';
import { createPushGateway } from './push/createPushGateway';
import { terminalFontUris } from './terminalFontUris';
import { tokenStorage } from './tokenStorage';

export function createNativeDeviceServices(): DeviceServices {
  return {
    tokenStorage,
    settingsStorage: createAsyncStorage('settings'),
    biometrics,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: text => Clipboard.setString(text),
    },
    imagePicker,
    fileReader,
    appleSignIn: createAppleSignIn(),
    pushGateway: createPushGateway(),
    networkStatus: createNetworkStatus(),
    lifecycle,
    deviceInfo: {
      appVersion: getVersion(),
      privacyPolicyUrl: getPrivacyPolicyUrl(),
      isTablet: isTablet(),
      languageTag: new Intl.DateTimeFormat().resolvedOptions().locale,
      // iOS names every phone "iPhone" to an app without a special entitlement.
      getDeviceName: async () => (Platform.OS === 'ios' ? getModel() : getDeviceName()),
    },
    systemLinks: {
      openSettings: () => Linking.openSettings(),
      openInBrowser: url => Linking.openURL(url),
    },
    terminalFontUris,
    BrowserView,
    BlurView,
  };
}
