import { HttpClient, type SocketOpener, TokenSession } from '@roamtab/protocol';
import uuid from 'react-native-uuid';
import type { DeviceServices } from '../services/deviceServices';
import { InputSender } from '../services/input/inputSender';
import { openWebSocket } from '../services/relay/openWebSocket';
import { RelayClient } from '../services/relay/relayClient';
import { ScreenStreams } from '../services/screen/screenStreams';
import type { Services } from '../services/services';
import { UploadQueue } from '../services/upload/uploadQueue';
import { useSessionStore } from '../store/sessionStore';

export function createServices(
  device: DeviceServices,
  relayUrl: string,
  openSocket: SocketOpener = openWebSocket,
): Services {
  const http = new HttpClient(relayUrl);
  const session = new TokenSession({
    http,
    storage: device.tokenStorage,
    // Not a secret: one wrong guess revokes the session.
    createRotationId: () => uuid.v4(),
    onRefused: () => useSessionStore.setState({ status: 'signed_out', wasRevoked: true }),
  });
  const relay = new RelayClient({ relayUrl, session, openSocket });
  const input = new InputSender(relay);
  const screens = new ScreenStreams(relay);
  const uploads = new UploadQueue({ relay, input, device });
  return { device, relayUrl, http, session, relay, input, screens, uploads };
}
