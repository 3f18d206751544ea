import type { GridSize } from '../platform/shell/shellProcess';

/** The desktop is active for this long after a keystroke in an attached window. */
export const DESKTOP_ACTIVE_MS = 60_000;

interface WindowEntry {
  size: GridSize;
  typedAtMs: number;
}

function moveToEnd<Key, Value>(map: Map<Key, Value>, key: Key, value: Value): void {
  map.delete(key);
  map.set(key, value);
}

/** Decides whose size the PTY has. In both maps, the last entry has precedence. */
export class SizeArbiter {
  private readonly windows = new Map<object, WindowEntry>();
  private phones = new Map<number, GridSize>();
  /** The phones that have taken the size from an idle window. */
  private readonly takerIds = new Set<number>();

  /** Null if nobody is attached; the PTY then keeps its size. */
  getSize(): GridSize | null {
    const window = [...this.windows.values()].at(-1);
    const phone = [...this.phones].findLast(([id]) => !window || this.takerIds.has(id));
    return phone?.[1] ?? window?.size ?? null;
  }

  /** The time until the desktop is idle; 0 if it is. */
  getDesktopActiveMs(): number {
    const typedAtMs = Math.max(...[...this.windows.values()].map(window => window.typedAtMs));
    return Math.max(0, typedAtMs + DESKTOP_ACTIVE_MS - performance.now());
  }

  /** Attaching takes a typed command, so it counts as a keystroke. */
  addWindow(window: object, size: GridSize): void {
    moveToEnd(this.windows, window, { size, typedAtMs: performance.now() });
    this.takerIds.clear();
  }

  recordWindowInput(window: object): void {
    const entry = this.windows.get(window);
    if (entry) {
      this.addWindow(window, entry.size);
    }
  }

  setWindowSize(window: object, size: GridSize): void {
    const entry = this.windows.get(window);
    if (entry) {
      entry.size = size;
    }
  }

  removeWindow(window: object): void {
    this.windows.delete(window);
  }

  setPhoneSize(peerId: number, size: GridSize): void {
    // A phone that has sent no input has the lowest precedence.
    this.phones = this.phones.has(peerId)
      ? this.phones.set(peerId, size)
      : new Map([[peerId, size], ...this.phones]);
  }

  /** For typing on the phone, and for its "Fit to phone" action. */
  takeSizeForPhone(peerId: number): void {
    const size = this.phones.get(peerId);
    if (size && this.getDesktopActiveMs() === 0) {
      moveToEnd(this.phones, peerId, size);
      this.takerIds.add(peerId);
    }
  }

  removePhone(peerId: number): void {
    this.phones.delete(peerId);
    this.takerIds.delete(peerId);
  }
}
