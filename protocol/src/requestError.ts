/** A failed HTTP or socket request. `code` is the relay's or the agent's, or describes a local failure. */
export class RequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status of the relay's own refusal. */
    readonly status: number | null = null,
  ) {
    super(message);
  }
}
