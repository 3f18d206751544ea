import { Platform } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';
import { displayName } from '../../../app.json';
import type { NotificationPermission, PushGateway } from '../../services/deviceServices';
import { requestApnsToken } from './apnsToken';
import { createBackgroundConnection, SMALL_ICON_NAME } from './backgroundConnection';
import { listenForTaps, readTarget } from './notificationTaps';

const ALERT_CHANNEL_ID = 'alerts';
const ANDROID_13_API_LEVEL = 33;

/** On Android the library parses a notification's text as HTML. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function createPushGateway(): PushGateway {
  // Android 13 reports a permission that was never requested as denied.
  let canDenialBeUndetermined =
    Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return canDenialBeUndetermined ? 'undetermined' : 'denied';
    }
    canDenialBeUndetermined = false;
    return (await notifee.isChannelBlocked(ALERT_CHANNEL_ID)) ? 'denied' : 'granted';
  }

  return {
    ...createBackgroundConnection(),
    getPermission,
    onWaiting: listenForTaps(),

    async register() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
      canDenialBeUndetermined = false;
      // iOS would issue a device token after a refusal too.
      const isGranted = (await getPermission()) === 'granted';
      return isGranted && Platform.OS === 'ios' ? requestApnsToken() : null;
    },

    async showNotification({ title, body, target: { computerId, tabId } }) {
      await notifee.createChannel({
        id: ALERT_CHANNEL_ID,
        name: displayName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        // A tab's next notification replaces its previous one.
        id: tabId ?? computerId,
        title: escapeNotificationText(title),
        body: escapeNotificationText(body),
        data: { computerId, ...(tabId !== null && { tabId }) },
        android: { channelId: ALERT_CHANNEL_ID, smallIcon: SMALL_ICON_NAME, showTimestamp: true },
        ios: { sound: 'default', threadId: computerId },
      });
    },

    async dismissNotifications(tabId) {
      // A pushed notification has an id of the system's choosing, so its data identifies it.
      const ids = (await notifee.getDisplayedNotifications()).flatMap(({ id, notification }) => {
        const target = readTarget(notification);
        return id && target && (tabId === null || target.tabId === tabId) ? [id] : [];
      });
      await notifee.cancelDisplayedNotifications(ids);
    },
  };
}
