import { version } from '../../package.json';
import type { DeviceServices } from '../../src/services/deviceServices';
import { FakeAppleSignIn } from './FakeAppleSignIn';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClipboard } from './FakeClipboard';
import { FakeFileReader } from './FakeFileReader';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakePushGateway } from './FakePushGateway';
import { FakeSettingsStorage } from './FakeSettingsStorage';
import { FakeSystemLinks } from './FakeSystemLinks';
import { FakeTokenStorage } from './FakeTokenStorage';
import { FakeBlurView, FakeBrowserView } from './FakeViews';

export interface FakeDeviceServices extends DeviceServices {
  biometrics: FakeBiometrics;
  clipboard: FakeClipboard;
  imagePicker: FakeImagePicker;
  fileReader: FakeFileReader;
  appleSignIn: FakeAppleSignIn | null;
  pushGateway: FakePushGateway;
  networkStatus: FakeNetworkStatus;
  lifecycle: FakeLifecycle;
  systemLinks: FakeSystemLinks;
}

/** In-memory device services. They need no DOM, so Jest and the preview share them. */
export function createFakeDeviceServices(
  overrides: Partial<FakeDeviceServices> = {},
): FakeDeviceServices {
  const fileReader = overrides.fileReader ?? new FakeFileReader();
  return {
    tokenStorage: new FakeTokenStorage(),
    settingsStorage: new FakeSettingsStorage(),
    biometrics: new FakeBiometrics(),
    clipboard: new FakeClipboard(),
    imagePicker: new FakeImagePicker(fileReader),
    fileReader,
    appleSignIn: new FakeAppleSignIn(),
    pushGateway: new FakePushGateway(),
    networkStatus: new FakeNetworkStatus(),
    lifecycle: new FakeLifecycle(),
    deviceInfo: {
      appVersion: version,
      privacyPolicyUrl: 'https://example.com/privacy',
      isTablet: false,
      languageTag: 'en-US',
      getDeviceName: async () => 'Preview phone',
    },
    systemLinks: new FakeSystemLinks(),
    terminalFontUris: {
      regular: 'regular.ttf',
      bold: 'bold.ttf',
      italic: 'italic.ttf',
      boldItalic: 'boldItalic.ttf',
      symbols: [],
      fallbacks: [],
    },
    BrowserView: FakeBrowserView,
    BlurView: FakeBlurView,
    ...overrides,
  };
}
