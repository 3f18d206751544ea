import { type ReactElement, useCallback, useEffect, useState } from 'react';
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
import { hideForm } from '../store/formStore';
import { ErrorBoundary } from './ErrorBoundary';
import { FormSheets } from './FormSheets';
import { AdaptiveNavigator } from './navigation/AdaptiveNavigator';
import { type AppLocation, HOME_LOCATION } from './navigation/location';

/**
 * The lock replaces everything else, sheets and toasts included. The location lives above it, so
 * that it survives the lock and a tapped notification can only set where the user lands after it.
 */
export function SignedInApp(): ReactElement {
  const { pushGateway } = useServices().device;
  const lock = useLock();
  const [location, setLocation] = useState(HOME_LOCATION);
  // Keys the navigator: each reset builds its screens anew, which also closes any sheet.
  const [resetCount, setResetCount] = useState(0);
  useNotificationRegistration(!lock.isLocked);
  useLocalNotifications();
  useAnswerCooldown();

  const resetNavigation = useCallback((target?: Partial<AppLocation>) => {
    hideForm();
    setLocation({ ...HOME_LOCATION, ...target });
    setResetCount(count => count + 1);
  }, []);
  useEffect(() => pushGateway.onWaiting(resetNavigation), [pushGateway, resetNavigation]);

  if (lock.isLocked) {
    return <LockScreen {...lock} />;
  }
  return (
    <>
      <View collapsable={false} aria-hidden={lock.isCovered} style={styles.fill}>
        <ErrorBoundary key={resetCount} onRetry={resetNavigation}>
          <OverlayHost>
            <AdaptiveNavigator location={location} onLocationChange={setLocation} />
            <FormSheets onComputerRemoved={() => resetNavigation()} />
          </OverlayHost>
        </ErrorBoundary>
        <ToastHost />
      </View>
      {lock.isCovered && <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
