/** Dots, arrows, shapes and emoji, then the ASCII forms `[ ! ]` and `-\|/`. */
const LEADING_SPINNER_PATTERN =
  /^(?:[·•\u2190-\u2bff\s\p{Extended_Pictographic}]|\ufe0f|\[[^\p{L}\p{N}\]]{1,5}\]|[*|/\\-](?=\s))+/u;
const BRAILLE_PATTERN = /[\u2800-\u28ff]/g;

function stripSpinner(title: string): string {
  return title
    .replace(BRAILLE_PATTERN, ' ')
    .replace(LEADING_SPINNER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A title lasts while the process group that set it is in the foreground. */
export class TitleTracker {
  private title = '';
  /** Null until the foreground is next recorded. */
  private ownerGroupId: number | null = null;

  setTitle(title: string): void {
    this.title = title;
    this.ownerGroupId = null;
  }

  /** Assigns a new title to the group in the foreground, and drops that of any other group. */
  recordForeground(groupId: number): void {
    this.ownerGroupId ??= groupId;
    if (this.ownerGroupId !== groupId) {
      this.title = '';
    }
  }

  getTitle(): string {
    return stripSpinner(this.title);
  }
}
