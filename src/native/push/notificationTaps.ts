import { Platform } from 'react-native';
import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import { z } from 'zod';
import type { NotificationTarget, PushGateway } from '../../services/deviceServices';

const targetSchema = z.object({
  computerId: z.string(),
  tabId: z.string().nullable().default(null),
});

export function readTarget(notification: Notification | undefined): NotificationTarget | null {
  return targetSchema.safeParse(notification?.data).data ?? null;
}

/** Starts listening at once, and holds a tap that arrives before the app subscribes. */
export function listenForTaps(): PushGateway['onWaiting'] {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let heldTarget: NotificationTarget | null = null;
  // iOS replays the launching tap as an event; Android reports it only on request.
  let shouldReadLaunchTap = Platform.OS === 'android';

  function deliverTarget(target: NotificationTarget | null): void {
    if (target) {
      heldTarget = listeners.size === 0 ? target : null;
      listeners.forEach(listener => listener(target));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTarget(readTarget(detail.notification));
    }
  }

  // A tap that brings the app to the front counts as a background event.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (shouldReadLaunchTap && !heldTarget) {
      void notifee
        .getInitialNotification()
        .then(initial => deliverTarget(readTarget(initial?.notification)));
    }
    shouldReadLaunchTap = false;
    deliverTarget(heldTarget);
    return () => void listeners.delete(listener);
  };
}
