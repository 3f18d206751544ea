const splitTokens = (text: string): string[] => text.match(/[^;]*;/g) ?? [];

/** What the user typed and sent, as unique tokens, to compare with what the program received. */
export class InputLog {
  private tokenCount = 0;
  private readonly draftTokens: string[] = [];
  /** A token occurs once for each time that the user sent it. */
  private readonly sentTokens: string[] = [];

  createKeystroke(): string {
    return `key${++this.tokenCount};`;
  }

  /** Unlike a keystroke, this text must reach the program. */
  createDraftText(): string {
    const token = `draft${++this.tokenCount};`;
    this.draftTokens.push(token);
    return token;
  }

  recordSend(text: string): void {
    this.sentTokens.push(...splitTokens(text));
  }

  /** Describes the first input that was written twice, out of order, or never while a draft. */
  findViolation(receivedInput: string): string | null {
    const writtenTokens = new Set<string>();
    let sentIndex = -1;
    for (const token of splitTokens(receivedInput)) {
      if (writtenTokens.has(token)) {
        return `Input ${token} was written twice`;
      }
      const previousToken = this.sentTokens[sentIndex];
      sentIndex = this.sentTokens.indexOf(token, sentIndex + 1);
      if (sentIndex === -1) {
        return this.sentTokens.includes(token)
          ? `Input ${token} was written out of order, after ${previousToken}`
          : `Input ${token} was written but never sent`;
      }
      writtenTokens.add(token);
    }
    const lostToken = this.draftTokens.find(token => !writtenTokens.has(token));
    return lostToken ? `Input ${lostToken} left the text field but was never written` : null;
  }
}
