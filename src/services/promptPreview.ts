import type { Prompt } from '@roamtab/protocol';

const MAX_QUESTION_LENGTH = 160;
const MAX_CONTEXT_LENGTH = 240;
const MAX_QUESTION_CONTEXT_LINE_COUNT = 5;
const MAX_IDLE_CONTEXT_LINE_COUNT = 3;

export interface PromptText {
  question: string;
  context: string;
}

/** Counts code points, so that a surrogate pair stays whole. */
function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}

function truncateLines(lines: string[], maxLineCount: number): string[] {
  return lines.length > maxLineCount ? [...lines.slice(0, maxLineCount), '…'] : lines;
}

export function getPromptText(prompt: Prompt): PromptText {
  return { question: prompt.question, context: prompt.contextLines.join('\n') };
}

/**
 * The text of a collapsed card. It is cut here and not by `numberOfLines`, so the card knows for
 * certain whether part of a command to approve is hidden.
 */
export function getPromptPreview(prompt: Prompt): PromptText & { isTruncated: boolean } {
  // A command to approve reads from its start; a screen's last lines matter most at their end.
  const lines =
    prompt.options.length > 0
      ? truncateLines(prompt.contextLines, MAX_QUESTION_CONTEXT_LINE_COUNT)
      : prompt.contextLines.slice(-MAX_IDLE_CONTEXT_LINE_COUNT);
  const fullText = getPromptText(prompt);
  const question = truncateText(fullText.question, MAX_QUESTION_LENGTH);
  const context = truncateText(lines.join('\n'), MAX_CONTEXT_LENGTH);
  return {
    question,
    context,
    isTruncated: question !== fullText.question || context !== fullText.context,
  };
}
