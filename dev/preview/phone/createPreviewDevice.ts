import type { SettingsStorage } from '../../../src/services/deviceServices';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../fakes/createFakeDeviceServices';
import type { FakePhoto } from '../../fakes/FakeImagePicker';
import { FakeLifecycle } from '../../fakes/FakeLifecycle';
import { FakeTokenStorage } from '../../fakes/FakeTokenStorage';
import { enforceNetworkStatus } from './airplaneMode';
import { terminalFontUris } from './fonts';
import { FakeBackdropBlurView, FakeWebView } from './PreviewViews';

const TABLET_MIN_SIDE_PX = 600;

declare global {
  interface Window {
    /** The fakes of `phone.html`, for the controls and for tests. */
    device: FakeDeviceServices;
    /** Called with the fakes before the app starts, if a test or the controls have set it. */
    configureDevice?(device: FakeDeviceServices): void;
  }
}

const persistentStorage: SettingsStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

async function selectPhotosFromDisk(): Promise<FakePhoto[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async file => ({
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

/** The fakes, with storage that survives a reload and with the browser's own file chooser. */
export function createPreviewDevice(): FakeDeviceServices {
  const device = createFakeDeviceServices({
    tokenStorage: new FakeTokenStorage(persistentStorage),
    settingsStorage: persistentStorage,
    lifecycle: new FakeLifecycle(() => performance.now()),
    terminalFontUris,
    BrowserView: FakeWebView,
    BlurView: FakeBackdropBlurView,
  });
  device.deviceInfo.isTablet = Math.min(innerWidth, innerHeight) >= TABLET_MIN_SIDE_PX;
  device.deviceInfo.languageTag = navigator.language;
  device.imagePicker.selectPhotos = selectPhotosFromDisk;
  enforceNetworkStatus(device.networkStatus);
  return device;
}
