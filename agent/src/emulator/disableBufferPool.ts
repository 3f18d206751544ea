const defaultPoolSize = Buffer.poolSize;
Buffer.poolSize = 0;

export function restoreBufferPool(): void {
  Buffer.poolSize = defaultPoolSize;
}
