import type { TokenStorage } from '@roamtab/protocol';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type AuthenticationMethod = 'face' | 'fingerprint' | 'passcode';

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Null if the device has neither an enrolled biometric nor a passcode. */
  getMethod(): Promise<AuthenticationMethod | null>;
  /** Resolves false on cancellation or failure. */
  authenticateWithBiometric(prompt: AuthenticationPrompt): Promise<boolean>;
  /** Resolves false on cancellation or failure, and if no passcode is set. */
  authenticateWithPasscode(prompt: AuthenticationPrompt): Promise<boolean>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface PickedImage {
  uri: string;
  fileName: string;
}

export type ImagePickerResult =
  { status: 'picked'; images: PickedImage[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  pickImages(): Promise<ImagePickerResult>;
  /** Returns the URI of a JPEG copy. */
  convertHeicToJpeg(uri: string): Promise<string>;
}

export interface FileReader {
  getByteCount(uri: string): Promise<number>;
  /** Reads from `startOffset` up to, and not including, `endOffset`. */
  readRange(uri: string, startOffset: number, endOffset: number): Promise<Uint8Array>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

export interface AppleSignIn {
  Button: ComponentType<{ isDark: boolean; style?: StyleProp<ViewStyle>; onPress(): void }>;
  /** Resolves null on cancellation. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface NotificationTarget {
  computerId: string;
  tabId: string | null;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushGateway {
  /** Asks for permission. Resolves the device token, or null if refused or the platform has none. */
  register(): Promise<string | null>;
  /** Reports a tapped notification, including the one that launched the app. */
  onWaiting(listener: (target: NotificationTarget) => void): Unsubscribe;
  getPermission(): Promise<NotificationPermission>;
  showNotification(notification: {
    title: string;
    body: string;
    target: NotificationTarget;
  }): Promise<void>;
  /** Removes the notifications of one tab, or all of them if `tabId` is null. */
  dismissNotifications(tabId: string | null): Promise<void>;
  /** Keeps the socket open in the background, where the platform can. Call it in the foreground. */
  startBackgroundConnection(notice: { title: string; body: string }): Promise<void>;
  stopBackgroundConnection(): Promise<void>;
}

export interface NetworkStatus {
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `inactive` covers the app switcher and system prompts. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getPhase(): AppPhase;
  onChange(listener: (phase: AppPhase) => void): Unsubscribe;
  /** Milliseconds on a clock that the user cannot set and that runs while the device sleeps. */
  getElapsedMs(): Promise<number>;
}

export interface DeviceInfo {
  appVersion: string;
  /** Null in a build that names no policy. */
  privacyPolicyUrl: string | null;
  isTablet: boolean;
  /** A BCP 47 tag. */
  languageTag: string;
  getDeviceName(): Promise<string>;
}

export interface SystemLinks {
  openSettings(): Promise<void>;
  openInBrowser(url: string): Promise<void>;
}

/** Font files as `Skia.Data.fromURI` takes them. */
export interface TerminalFontUris {
  regular: string;
  bold: string;
  italic: string;
  boldItalic: string;
  /** Symbol fonts, in fallback order. */
  symbols: string[];
  /** CJK and emoji fonts, for a device with no system fallback. */
  fallbacks: string[];
}

export interface BrowserViewProps {
  url: string;
  style?: StyleProp<ViewStyle>;
  /** Asked before each top-level navigation. */
  shouldLoadUrl(url: string): boolean;
  onUrlChange(url: string): void;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
  onError(): void;
}

export interface BlurViewProps {
  isDark: boolean;
  style?: StyleProp<ViewStyle>;
}

/** All that the app needs from a device. The entry point supplies it. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  settingsStorage: SettingsStorage;
  biometrics: Biometrics;
  clipboard: Clipboard;
  imagePicker: ImagePicker;
  fileReader: FileReader;
  /** Null where Sign in with Apple is unavailable. */
  appleSignIn: AppleSignIn | null;
  pushGateway: PushGateway;
  networkStatus: NetworkStatus;
  lifecycle: Lifecycle;
  deviceInfo: DeviceInfo;
  systemLinks: SystemLinks;
  terminalFontUris: TerminalFontUris;
  BrowserView: ComponentType<BrowserViewProps>;
  BlurView: ComponentType<BlurViewProps>;
}
