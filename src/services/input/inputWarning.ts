import Buffer from 'react-zlib-js/buffer';

const LARGE_TEXT_BYTE_COUNT = 100 * 1024;

export type InputWarning = { reason: 'large'; kilobyteCount: number } | { reason: 'multiline' };

/** Says why the user must confirm before `text` is sent, if they must. */
export function getInputWarning(text: string, isBracketedPaste: boolean): InputWarning | null {
  // Without bracketed paste each line break runs a command, which matters more than the size.
  if (!isBracketedPaste && /[\r\n]/.test(text)) {
    return { reason: 'multiline' };
  }
  const byteCount = Buffer.byteLength(text);
  return byteCount > LARGE_TEXT_BYTE_COUNT
    ? { reason: 'large', kilobyteCount: Math.ceil(byteCount / 1024) }
    : null;
}
