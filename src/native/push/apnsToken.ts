import PushNotificationIOS from '@react-native-community/push-notification-ios';

/** iOS calls neither callback while it has no network. */
const REGISTRATION_TIMEOUT_MS = 10_000;

let pendingToken: Promise<string | null> | null = null;

/** Resolves the APNs device token, or null if registration fails or times out. */
export function requestApnsToken(): Promise<string | null> {
  // The library keeps one listener per event, so concurrent calls share a request.
  pendingToken ??= new Promise<string | null>(resolve => {
    const timer = setTimeout(() => finishRequest(null), REGISTRATION_TIMEOUT_MS);

    function finishRequest(token: string | null): void {
      clearTimeout(timer);
      PushNotificationIOS.removeEventListener('register');
      PushNotificationIOS.removeEventListener('registrationError');
      resolve(token);
    }

    PushNotificationIOS.addEventListener('register', finishRequest);
    PushNotificationIOS.addEventListener('registrationError', () => finishRequest(null));
    // This is the library's only call that registers with APNs.
    PushNotificationIOS.requestPermissions({ alert: true, sound: true }).catch(() =>
      finishRequest(null),
    );
  }).finally(() => {
    pendingToken = null;
  });
  return pendingToken;
}
