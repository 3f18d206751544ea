/** Lengths of the Terminal screen's controls, in dp. */
export const terminalSizes = {
  keyInset: 3,
  composerRow: 48,
  dockedHeaderMaxWidth: 380,
  progressBar: 2,
  /** From this width all keys fit in one row at the minimum touch size. */
  singleKeyRowMinWidth: 628,
} as const;
