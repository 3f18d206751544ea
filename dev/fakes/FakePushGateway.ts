import { createNanoEvents } from 'nanoevents';
import type {
  NotificationPermission,
  NotificationTarget,
  PushGateway,
  Unsubscribe,
} from '../../src/services/deviceServices';

export type ShownNotification = Parameters<PushGateway['showNotification']>[0];

export class FakePushGateway implements PushGateway {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer while `permission` is `undetermined`. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  deviceToken: string | null = 'fa4e'.repeat(16);
  isBackgroundConnectionStarted = false;
  notifications: ShownNotification[] = [];
  readonly events = createNanoEvents<{
    notificationChange(): void;
    waiting(target: NotificationTarget): void;
  }>();
  private launchTarget: NotificationTarget | null = null;

  /** Acts as a tap on a notification. With no listener yet, it is the tap that launches the app. */
  emitWaiting(target: NotificationTarget): void {
    if (!this.events.events.waiting?.length) {
      this.launchTarget = target;
    }
    this.events.emit('waiting', target);
  }

  async register(): Promise<string | null> {
    if (this.permission === 'undetermined') {
      this.permission = this.permissionAnswer;
    }
    return this.permission === 'granted' ? this.deviceToken : null;
  }

  onWaiting(listener: (target: NotificationTarget) => void): Unsubscribe {
    const { launchTarget } = this;
    this.launchTarget = null;
    if (launchTarget) {
      void Promise.resolve(launchTarget).then(listener);
    }
    return this.events.on('waiting', listener);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async showNotification(notification: ShownNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.setNotifications([...this.notifications, notification]);
    }
  }

  async dismissNotifications(tabId: string | null): Promise<void> {
    this.setNotifications(
      this.notifications.filter(({ target }) => tabId !== null && target.tabId !== tabId),
    );
  }

  async startBackgroundConnection(): Promise<void> {
    this.isBackgroundConnectionStarted = true;
  }

  async stopBackgroundConnection(): Promise<void> {
    this.isBackgroundConnectionStarted = false;
  }

  private setNotifications(notifications: ShownNotification[]): void {
    this.notifications = notifications;
    this.events.emit('notificationChange');
  }
}
