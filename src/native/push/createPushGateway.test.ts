import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { createPushGateway } from './createPushGateway';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn(),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(async () => ({})),
}));

const TARGET = { computerId: 'computer', tabId: 'tab' };
const NOTICE = { title: 'Connected', body: 'Waiting for questions' };

function createGateway(os, authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  return createPushGateway();
}

function emitBackgroundEvent(type, data) {
  return notifee.onBackgroundEvent.mock.lastCall[0]({ type, detail: { notification: { data } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
  PushNotificationIOS.addEventListener.mockImplementation((event, listener) => {
    if (event === 'register') {
      listener('device-token');
    }
  });
});

afterEach(() => jest.useRealTimers());

describe('registration', () => {
  test('returns the APNs token on iOS', async () => {
    expect(await createGateway('ios').register()).toBe('device-token');
  });

  test('returns no token after a refusal, although iOS would issue one', async () => {
    expect(await createGateway('ios', AuthorizationStatus.DENIED).register()).toBeNull();
  });

  test('returns no token when APNs never answers', async () => {
    jest.useFakeTimers();
    PushNotificationIOS.addEventListener.mockImplementation(() => {});
    const token = createGateway('ios').register();
    await jest.runAllTimersAsync();
    expect(await token).toBeNull();
  });

  test('returns no token on Android', async () => {
    expect(await createGateway('android').register()).toBeNull();
  });
});

describe('permission on Android 13 and later', () => {
  test('is undetermined until the user has been asked', async () => {
    const gateway = createGateway('android', AuthorizationStatus.DENIED);
    expect(await gateway.getPermission()).toBe('undetermined');
    await gateway.register();
    expect(await gateway.getPermission()).toBe('denied');
  });

  test('is denied while the alert channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValue(true);
    expect(await createGateway('android').getPermission()).toBe('denied');
  });
});

describe('taps', () => {
  test('delivers a tap that preceded the subscription, once', async () => {
    const gateway = createGateway('ios');
    const listener = jest.fn();
    await emitBackgroundEvent(EventType.PRESS, TARGET);
    gateway.onWaiting(listener)();
    gateway.onWaiting(listener);
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('delivers the tap that launched the app on Android', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: { data: { computerId: 'computer' } },
    });
    const target = await new Promise(resolve => createGateway('android').onWaiting(resolve));
    expect(target).toEqual({ computerId: 'computer', tabId: null });
  });

  test('ignores a dismissal and a notification without a target', async () => {
    const listener = jest.fn();
    createGateway('ios').onWaiting(listener);
    await emitBackgroundEvent(EventType.DISMISSED, TARGET);
    await emitBackgroundEvent(EventType.PRESS, {});
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('notifications', () => {
  test.each([
    ['android', '~/&lt;b>R&amp;D'],
    ['ios', '~/<b>R&D'],
  ])('shows markup as text on %s', async (os, expectedBody) => {
    await createGateway(os).showNotification({ title: 'Mac', body: '~/<b>R&D', target: TARGET });
    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
  });

  test.each([
    ['tab', ['pushed']],
    [null, ['pushed', 'other']],
  ])(
    'dismissing tabId=%s removes %j and keeps the connection notice',
    async (tabId, expectedIds) => {
      notifee.getDisplayedNotifications.mockResolvedValue([
        { id: 'pushed', notification: { data: TARGET } },
        { id: 'other', notification: { data: { ...TARGET, tabId: 'other' } } },
        { id: 'connection', notification: { data: {} } },
      ]);
      await createGateway('android').dismissNotifications(tabId);
      expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith(expectedIds);
    },
  );
});

describe('the background connection', () => {
  test('starts a foreground service on Android', async () => {
    await createGateway('android').startBackgroundConnection(NOTICE);
    expect(notifee.displayNotification.mock.lastCall[0].android.asForegroundService).toBe(true);
  });

  test('shows no notice on iOS', async () => {
    await createGateway('ios').startBackgroundConnection(NOTICE);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('does not reject when Android refuses the service', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));
    await expect(
      createGateway('android').startBackgroundConnection(NOTICE),
    ).resolves.toBeUndefined();
  });
});
