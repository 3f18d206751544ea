import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayHost } from '../components/shared/Overlay';
import { ToastHost } from '../components/shared/ToastHost';
import { useAnswerCooldown } from '../hooks/useAnswerCooldown';
import { useLocalNotifications } from '../hooks/useLocalNotifications';
import { useLock } from '../hooks/useLock';
import { useNotificationRegistration } from '../hooks/useNotificationRegistration';
import { LockScreen } from '../screens/lock/LockScreen';
import { PrivacyCover } from '../screens/lock/PrivacyCover';
import { useServices } from '../services/services';
import { ErrorBoundary } from './ErrorBoundary';
import { AdaptiveNavigator } from './navigation/AdaptiveNavigator';
import { HOME_LOCATION } from './navigation/location';

/**
 * The lock replaces everything else, sheets and toasts included. The location lives above it, so
 * that it survives the lock and a tapped notification can only set where the user lands after it.
 */
export function SignedInApp(): ReactElement {
  const { pushGateway } = useServices().device;
  const lock = useLock();
  const [location, setLocation] = useState(HOME_LOCATION);
  // Keys the navigator: each tap builds its screens anew, which also closes any sheet.
  const [notificationTapCount, setNotificationTapCount] = useState(0);
  useNotificationRegistration(!lock.isLocked);
  useLocalNotifications();
  useAnswerCooldown();

  useEffect(
    () =>
      pushGateway.onWaiting(target => {
        setLocation({ ...HOME_LOCATION, ...target });
        setNotificationTapCount(count => count + 1);
      }),
    [pushGateway],
  );

  if (lock.isLocked) {
    return <LockScreen {...lock} />;
  }
  return (
    <>
      <View collapsable={false} aria-hidden={lock.isCovered} style={styles.fill}>
        <ErrorBoundary key={notificationTapCount} onRetry={() => setLocation(HOME_LOCATION)}>
          <OverlayHost>
            <AdaptiveNavigator location={location} onLocationChange={setLocation} />
          </OverlayHost>
        </ErrorBoundary>
        <ToastHost />
      </View>
      {lock.isCovered && <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
