import type { NetworkStatus } from '../../src/services/deviceServices';
import { Emitter } from './Emitter';

export class FakeNetworkStatus implements NetworkStatus {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();
  readonly onChange = this.changes.subscribe;

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}
