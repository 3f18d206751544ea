// The only host globals that this package may use: Hermes and Node both have them.
declare function setTimeout(callback: () => void, delayMs: number): unknown;
declare function clearTimeout(handle: unknown): void;
