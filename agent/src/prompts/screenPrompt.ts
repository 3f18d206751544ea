/** Options that arrow keys move through, and Enter confirms. */
export interface Selection {
  kind: 'selection';
  axis: 'vertical' | 'horizontal';
  selectedIndex: number;
}

/** Options that are answered by typing `replies[optionIndex]`. */
export interface TypedReply {
  kind: 'typed';
  replies: string[];
}

/** The text above a prompt's options. */
export interface Dialog {
  question: string;
  contextLines: string[];
  /** The question and its context, in the order of the screen. */
  fullText: string;
}

/** A question whose options were read with certainty. */
export interface ScreenPrompt extends Dialog {
  options: string[];
  control: Selection | TypedReply;
  /** The absolute index of the row of its first option, or of its input line. */
  rowIndex: number;
}

/** Options found on a screen, before the text around them is checked. */
export interface Menu {
  options: string[];
  control: Selection;
  firstLineIndex: number;
  lastLineIndex: number;
  /** True if more than its layout tells that one option is selected, such as a colour. */
  isSelectionStyled: boolean;
}

/** Joins an option's label and the description below it. */
export const DESCRIPTION_SEPARATOR = ' — ';

/** Leaves out what depends on where lines wrap. */
function normalizeText(text: string): string {
  return text.replace(/[\s—]/g, '');
}

/** Equal for screens that ask the same, whichever option is selected. */
export function getPromptKey(prompt: ScreenPrompt): string {
  return [prompt.fullText, ...prompt.options].map(normalizeText).join('\n');
}

/** True if `cropped` is `text` with parts replaced by an ellipsis, or without its beginning. */
function isCroppedFrom(cropped: string, text: string): boolean {
  const parts = cropped.split(/…|\.{3}/);
  const lastPart = parts.pop() ?? '';
  let index = 0;
  for (const part of parts) {
    index = text.indexOf(part, index);
    if (index === -1) {
      return false;
    }
    index += part.length;
  }
  return text.slice(index).endsWith(lastPart);
}

function isSameTextAtAnotherSize(first: string, second: string): boolean {
  const [firstText, secondText] = [normalizeText(first), normalizeText(second)];
  return isCroppedFrom(firstText, secondText) || isCroppedFrom(secondText, firstText);
}

/** Compares readings from before and after a resize, where the smaller screen shows less. */
export function isSamePromptAtAnotherSize(first: ScreenPrompt, second: ScreenPrompt): boolean {
  return (
    first.options.length === second.options.length &&
    first.options.every((label, index) =>
      isSameTextAtAnotherSize(label, second.options[index] ?? ''),
    ) &&
    isSameTextAtAnotherSize(first.fullText, second.fullText)
  );
}
