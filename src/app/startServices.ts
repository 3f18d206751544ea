import type { RelayToPhoneMessage } from '@roamtab/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { endSession } from '../api/auth';
import { applyRelayEvent } from '../api/relayEvents';
import type { Unsubscribe } from '../services/deviceServices';
import type { Services } from '../services/services';
import { useConnectionStore } from '../store/connectionStore';
import { clearDrafts } from '../store/draftStore';
import { useSessionStore } from '../store/sessionStore';
import { loadSettings, updateSettings } from '../store/settingsStore';

const MAX_DEVICE_NAME_LENGTH = 60;

async function restoreSession({ device, session, relay }: Services): Promise<void> {
  const [restoration, deviceName] = await Promise.allSettled([
    session.restore(),
    device.deviceInfo.getDeviceName(),
    loadSettings(device.settingsStorage),
  ]);
  if (deviceName.status === 'fulfilled') {
    relay.deviceName = Array.from(deviceName.value).slice(0, MAX_DEVICE_NAME_LENGTH).join('');
  }
  const isSignedIn = restoration.status === 'fulfilled' && restoration.value;
  useSessionStore.setState({ status: isSignedIn ? 'signed_in' : 'signed_out' });
}

function clearAccountData(services: Services, queryClient: QueryClient): void {
  services.relay.disconnect();
  services.screens.clear();
  services.uploads.clear();
  queryClient.clear();
  clearDrafts();
  updateSettings({ pushToken: null });
  void services.device.pushGateway.dismissNotifications(null);
}

function handleMessage(services: Services, message: RelayToPhoneMessage): void {
  if (message.type === 'revoked') {
    void endSession(services, { wasRevoked: true });
  } else if (message.type === 'error' && message.code === 'update_relay') {
    useConnectionStore.setState({ outdatedProgram: 'relay' });
  } else if (message.type === 'error' && message.code === 'update_client') {
    useConnectionStore.setState({ outdatedProgram: 'app' });
  }
}

/** Restores the session, and ties the socket, the stores and the query cache to it and to the device. */
export function startServices(services: Services, queryClient: QueryClient): Unsubscribe {
  const { device, relay } = services;

  function connectIfSignedIn(): void {
    if (useSessionStore.getState().status === 'signed_in') {
      relay.connect();
    }
  }

  useSessionStore.setState(useSessionStore.getInitialState());
  const subscriptions = [
    relay.on('connection', state => useConnectionStore.setState(state)),
    relay.on('message', message => applyRelayEvent(queryClient, message)),
    relay.on('message', message => handleMessage(services, message)),
    useSessionStore.subscribe(({ status }) =>
      status === 'signed_out' ? clearAccountData(services, queryClient) : connectIfSignedIn(),
    ),
    device.lifecycle.onChange(phase => phase === 'active' && connectIfSignedIn()),
    device.networkStatus.onChange(isConnected =>
      isConnected ? connectIfSignedIn() : relay.handleNetworkLoss(),
    ),
  ];
  void restoreSession(services);

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    relay.disconnect();
  };
}
