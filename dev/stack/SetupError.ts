/** A failure that the developer can fix. Its message is one line and includes the remedy. */
export class SetupError extends Error {}
