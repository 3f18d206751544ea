import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices';

export const SCREEN_SIZES = {
  'Small phone': { width: 360, height: 740 },
  Phone: { width: 390, height: 844 },
  'Phone, landscape': { width: 844, height: 390 },
  Tablet: { width: 1180, height: 820 },
};

/** The first value of each setting is its default. */
export const SETTING_VALUES = {
  size: ['Phone', 'Small phone', 'Phone, landscape', 'Tablet'],
  theme: ['dark', 'light'],
  language: ['en-US', 'zh-CN'],
  biometricMethod: ['face', 'fingerprint', 'passcode', 'none'],
  biometricResult: ['success', 'pending', 'failure', 'error'],
  photoAccess: ['granted', 'denied'],
  notificationAccess: ['granted', 'denied'],
} as const;

export type SettingName = keyof typeof SETTING_VALUES;
export type PreviewSettings = { [Name in SettingName]: (typeof SETTING_VALUES)[Name][number] };

export const SETTING_LABELS: Record<SettingName, string> = {
  size: 'Size',
  theme: 'Theme',
  language: 'Language',
  biometricMethod: 'Enrolled',
  biometricResult: 'Biometric result',
  photoAccess: 'Photos',
  notificationAccess: 'Notifications',
};

/** The settings live in the page's query string, so a reload keeps them. */
export function readSettings(): PreviewSettings {
  const query = new URLSearchParams(location.search);
  const entries = Object.entries(SETTING_VALUES).map(([name, values]) => [
    name,
    values.find(value => value === query.get(name)) ?? values[0],
  ]);
  return Object.fromEntries(entries);
}

export function writeSetting(name: SettingName, value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  history.replaceState(null, '', url);
}

export function applySettings(device: FakeDeviceServices, settings: PreviewSettings): void {
  device.deviceInfo.languageTag = settings.language;
  device.biometrics.method = settings.biometricMethod === 'none' ? null : settings.biometricMethod;
  device.biometrics.result = settings.biometricResult;
  device.imagePicker.isDenied = settings.photoAccess === 'denied';
  device.pushGateway.permission = settings.notificationAccess;
}
