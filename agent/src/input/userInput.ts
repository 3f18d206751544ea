const REPORT_PATTERN = new RegExp(
  [
    // Focus in and out.
    /\x1b\[[IO]/,
    // Device attributes, status, mode, kitty flags, cursor position and window size.
    /\x1b\[[?>][\d;]*[cnuR]|\x1b\[\??[\d;]+\$y|\x1b\[\d+;\d+R|\x1b\[\d+n|\x1b\[[\d;]+t/,
    // OSC, DCS and APC replies.
    /\x1b[\]P_][^\x07\x1b]*(?:\x07|\x1b\\)/,
    // Mouse motion (button 32 to 63) and wheel (64 to 95), in the SGR and the legacy encoding.
    /\x1b\[<(?:3[2-9]|[4-9]\d);\d+;\d+[Mm]|\x1b\[M[\x40-\x7f][^]{2}/,
    // Key release, in the kitty keyboard protocol.
    /\x1b\[[\d:]+;\d+:3[u~A-Z]/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** False if `data` holds only reports, which a terminal sends without a key press or a click. */
export function isUserInput(data: string): boolean {
  return data.replace(REPORT_PATTERN, '') !== '';
}
