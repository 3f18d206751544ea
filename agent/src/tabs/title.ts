/** Braille, circles, stars, arrows and emoji, which programs animate or use as status symbols. */
const SYMBOL_PATTERN =
  /[\u00b7\u2022\u2190-\u21ff\u2219\u22c5\u2300-\u2bff\ufe0f\p{Extended_Pictographic}]/u;
const LEADING_SYMBOLS_PATTERN = new RegExp(
  `^(?:${SYMBOL_PATTERN.source}|[*|/\\\\-](?=\\s)|\\s)+`,
  'u',
);
const BRAILLE_PATTERN = /[\u2800-\u28ff]/g;

export function stripSpinner(title: string): string {
  return title
    .replace(BRAILLE_PATTERN, ' ')
    .replace(LEADING_SYMBOLS_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A title lasts while the process group that set it is in the foreground. */
export class TitleTracker {
  private title = '';
  /** Null until the first lookup after the title was set. */
  private ownerGroupId: number | null = null;

  setTitle(title: string): void {
    this.title = title;
    this.ownerGroupId = null;
  }

  /** An empty string if that group has set no title. */
  getTitle(foregroundGroupId: number): string {
    this.ownerGroupId ??= foregroundGroupId;
    return this.ownerGroupId === foregroundGroupId ? stripSpinner(this.title) : '';
  }
}
