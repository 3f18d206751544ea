/** Writes one line to the background process's log. Never pass terminal content or a token. */
export function logEvent(text: string): void {
  console.error(`${new Date().toISOString()} ${text}`);
}

export function logError(context: string, error: unknown): void {
  logEvent(`${context}: ${error instanceof Error ? error.stack : String(error)}`);
}
