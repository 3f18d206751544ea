import { Platform } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import type { PushGateway } from '../../services/deviceServices';

export const SMALL_ICON_NAME = 'ic_notification';
const CONNECTION_ID = 'connection';

type BackgroundConnection = Pick<
  PushGateway,
  'startBackgroundConnection' | 'stopBackgroundConnection'
>;

/** Android's foreground service, which keeps the process and its JavaScript timers running. */
export function createBackgroundConnection(): BackgroundConnection {
  let finishTask = (): void => {};
  notifee.registerForegroundService(() => new Promise(resolve => (finishTask = resolve)));

  return {
    async startBackgroundConnection({ title, body }) {
      if (Platform.OS !== 'android') {
        return;
      }
      try {
        const channelId = await notifee.createChannel({
          id: CONNECTION_ID,
          name: title,
          importance: AndroidImportance.LOW,
          badge: false,
        });
        await notifee.displayNotification({
          id: CONNECTION_ID,
          title,
          body,
          android: { channelId, smallIcon: SMALL_ICON_NAME, asForegroundService: true },
        });
      } catch {
        // Android refuses to start the service once the app has left the foreground.
      }
    },

    async stopBackgroundConnection() {
      await notifee.stopForegroundService();
      finishTask();
    },
  };
}
