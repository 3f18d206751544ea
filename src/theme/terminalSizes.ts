/** Lengths of the Terminal screen's controls, in dp. */
export const terminalSizes = {
  keyInset: 3,
  composerRow: 48,
  /** Two lines, which is what a phone in landscape can spare above its keyboard. */
  compactComposerMaxHeight: 60,
  /** The width of the header or the keypad beside the composer. */
  composerAccessoryMaxWidth: 380,
  progressBar: 2,
  /** From this width all keys fit in one row at the minimum touch size. */
  singleKeyRowMinWidth: 628,
  shimmerLineWidths: [140, 280, 240, 180, 260, 96],
} as const;

/** The largest text scale at which every legend fits its key at a width of 360 dp. */
export const maxKeyFontScale = 1.15;
