import type { Unsubscribe } from '../../src/services/deviceServices';

export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}
