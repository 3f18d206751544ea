import type { ConnectionState, RelayToPhoneMessage } from '@roamtab/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { endSession } from '../api/auth';
import { applyRelayEvent } from '../api/relayEvents';
import type { Unsubscribe } from '../services/deviceServices';
import type { Services } from '../services/services';
import { useConnectionStore } from '../store/connectionStore';
import { clearDrafts } from '../store/draftStore';
import { closeForm } from '../store/formStore';
import { type SessionState, useSessionStore } from '../store/sessionStore';
import { loadSettings, updateSettings } from '../store/settingsStore';
import { hideToast } from '../store/toastStore';

const MAX_DEVICE_NAME_LENGTH = 60;

async function restoreSession({ device, session, relay }: Services): Promise<void> {
  const [restoration, deviceName] = await Promise.allSettled([
    session.restoreTokens(),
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
  services.relay.closeConnection();
  services.screens.clearStreams();
  services.uploads.clearUploads();
  queryClient.clear();
  clearDrafts();
  closeForm();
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
      relay.openConnection();
    }
  }

  function handleSessionChange({ status }: SessionState, previous: SessionState): void {
    if (status === 'signed_out') {
      clearAccountData(services, queryClient);
    } else if (previous.status === 'signed_out') {
      // The previous session's requests may have written to these after its sign-out.
      queryClient.clear();
      hideToast();
    }
    connectIfSignedIn();
  }

  /** Nobody can press Retry in the background, where notifications depend on the socket. */
  function retryInBackground({ status }: ConnectionState): void {
    if (status === 'offline' && device.lifecycle.getPhase() === 'background') {
      connectIfSignedIn();
    }
  }

  useSessionStore.setState(useSessionStore.getInitialState());
  closeForm();
  const subscriptions = [
    relay.on('connection', state => useConnectionStore.setState(state)),
    relay.on('connection', retryInBackground),
    relay.on('message', message => applyRelayEvent(queryClient, message)),
    relay.on('message', message => handleMessage(services, message)),
    useSessionStore.subscribe(handleSessionChange),
    device.lifecycle.onChange(phase => phase === 'active' && connectIfSignedIn()),
    device.networkStatus.onChange(isConnected =>
      isConnected ? connectIfSignedIn() : relay.handleNetworkLoss(),
    ),
  ];
  void restoreSession(services);

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    relay.closeConnection();
  };
}
