import { createNanoEvents } from 'nanoevents';
import type { NetworkStatus } from '../../src/services/deviceServices';

export class FakeNetworkStatus implements NetworkStatus {
  isConnected = true;
  private readonly events = createNanoEvents<{ change(isConnected: boolean): void }>();
  readonly onChange: NetworkStatus['onChange'] = listener => this.events.on('change', listener);

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.events.emit('change', isConnected);
  }
}
