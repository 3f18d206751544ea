const CSI = String.raw`(?:\x1b\[|\x9b)`;
const OSC = String.raw`(?:\x1b\]|\x9d)`;
const DCS = String.raw`(?:\x1bP|\x90)`;
const APC = String.raw`(?:\x1b_|\x9f)`;
const PAYLOAD = String.raw`[^\x07\x18\x1a\x1b\x80-\x9f]*`;
const TERMINATOR = String.raw`(?:\x07|\x1b\\|\x9c)`;

/** Everything that makes a terminal write a reply, whether or not the agent has one. */
const QUERY_PATTERN = new RegExp(
  [
    String.raw`\x05|\x1bZ`, // ENQ, DECID
    String.raw`${CSI}[>=]?[\d;]*c`, // DA1, DA2, DA3
    String.raw`${CSI}\??[\d;]*n`, // DSR, CPR
    String.raw`${CSI}\??[\d;]*\$[puw]`, // DECRQM, DECRQTSR, DECRQPSR
    String.raw`${CSI}\?[\d;]*[umS]`, // kitty flags, XTQMODKEYS, XTSMGRAPHICS
    String.raw`${CSI}>[\d;]*q`, // XTVERSION
    String.raw`${CSI}[\d;]*(?:x|\*y)`, // DECREQTPARM, DECRQCRA
    String.raw`${CSI}(?:1[1345689]|2[01])(?:;[\d;]*)?t`, // window reports
    String.raw`${DCS}[$+][qQ]${PAYLOAD}${TERMINATOR}`, // DECRQSS, XTGETTCAP, XTGETXRES
    String.raw`${OSC}(?:[45]|1\d|2[12]|5[02]);(?=${PAYLOAD}\?)${PAYLOAD}${TERMINATOR}`, // colours, pointer, font, clipboard
    String.raw`${OSC}7501;\?${PAYLOAD}${TERMINATOR}`, // program status
    String.raw`${OSC}99;(?=${PAYLOAD}p=\?)${PAYLOAD}${TERMINATOR}`, // kitty notifications
    String.raw`${OSC}1337;(?:Capabilities|Report)${PAYLOAD}${TERMINATOR}`, // iTerm2
    String.raw`${APC}G(?=[\w=,]*\ba=q)${PAYLOAD}${TERMINATOR}`, // kitty graphics
  ].join('|'),
  'g',
);

const INCOMPLETE_SEQUENCE_PATTERN = new RegExp(
  String.raw`(?:\x1b[ -/]*|${CSI}[ -?]*|(?:${OSC}|${DCS}|${APC})${PAYLOAD}\x1b?)$`,
);

/** No query is longer. A longer sequence, such as an image, passes through in parts. */
const MAX_HELD_LENGTH = 4096;

/** Cuts a stream of output between escape sequences, never inside one. */
export class SequenceAligner {
  private heldText = '';

  /** Returns the held text and `chunk`, less a trailing incomplete sequence, which it holds. */
  alignChunk(chunk: string): string {
    const text = this.heldText + chunk;
    // An incomplete sequence has at most two ESCs: its own, and the start of its terminator.
    const searchStart = text.lastIndexOf('\x1b', text.lastIndexOf('\x1b') - 1);
    const tail = text.slice(Math.max(searchStart, text.length - MAX_HELD_LENGTH, 0));
    this.heldText = INCOMPLETE_SEQUENCE_PATTERN.exec(tail)?.[0] ?? '';
    return text.slice(0, text.length - this.heldText.length);
  }
}

/** `alignedText` comes from a `SequenceAligner`. */
export function removeQueries(alignedText: string): string {
  return alignedText.replace(QUERY_PATTERN, '');
}
