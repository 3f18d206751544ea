import { findHighlightedIndex, hasText } from './lines';
import type { Menu } from './screenPrompt';
import type { Line, ScreenText } from './screenText';

const MAX_SEARCHED_LINE_COUNT = 4;
const MAX_BUTTON_COUNT = 6;
/** Key hints often share the row with the buttons, further away than this. */
const MAX_BUTTON_GAP = 4;

type ButtonRow = Pick<Menu, 'options' | 'isSelectionStyled'> & { selectedIndex: number };

/** `● Yes / ○ No` */
function readRadioRow(line: Line): ButtonRow | null {
  const parts = line.text.trim().split(/ (?:\/ )?(?=[●○] )/);
  const selectedParts = parts.filter(part => part.startsWith('● '));
  const otherParts = parts.filter(part => part.startsWith('○ '));
  if (selectedParts.length !== 1 || otherParts.length !== parts.length - 1 || parts.length < 2) {
    return null;
  }
  return {
    options: parts.map(part => part.slice(2).trim()),
    selectedIndex: parts.findIndex(part => part.startsWith('●')),
    isSelectionStyled: true,
  };
}

/** Labels set apart by spaces, of which one has a background of its own. */
function readHighlightedRow(line: Line): ButtonRow | null {
  const buttons: { label: string; column: number }[] = [];
  let endColumn = line.indent;
  for (const match of line.text.matchAll(/\S+(?: \S+)*/g)) {
    if (match.index - endColumn > MAX_BUTTON_GAP) {
      break;
    }
    buttons.push({ label: match[0], column: match.index });
    endColumn = match.index + match[0].length;
  }
  const [first, second] = buttons;
  if (!first || !second || buttons.length > MAX_BUTTON_COUNT) {
    return null;
  }
  const gapColumn = Math.floor((first.column + first.label.length + second.column) / 2);
  const styles = buttons.map(button => line.styles[button.column]);
  const selectedIndex = findHighlightedIndex(styles, line.styles[gapColumn]);
  if (selectedIndex === null || !buttons.every(button => /^[<[]?\s?\p{L}/u.test(button.label))) {
    return null;
  }
  // A tab bar or a status line has a highlight too.
  return { options: buttons.map(button => button.label), selectedIndex, isSelectionStyled: false };
}

/** Options side by side, near the end of the screen's text. */
export function findRowMenu({ lines }: ScreenText): Menu | null {
  for (const line of lines.filter(hasText).slice(-MAX_SEARCHED_LINE_COUNT).reverse()) {
    const row = readRadioRow(line) ?? readHighlightedRow(line);
    if (row) {
      const { options, selectedIndex, isSelectionStyled } = row;
      const lineIndex = lines.indexOf(line);
      return {
        options,
        control: { kind: 'selection', axis: 'horizontal', selectedIndex },
        firstLineIndex: lineIndex,
        lastLineIndex: lineIndex,
        isSelectionStyled,
      };
    }
  }
  return null;
}
