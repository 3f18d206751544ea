import { getStyleKey, hasText, isHardWrapped } from './lines';
import type { Menu } from './screenPrompt';
import type { Line, ScreenText } from './screenText';

const RADIO_PATTERN = /^\s*([●○]) (?=\S)/;
const POINTER_PATTERN = /^\s*[❯›>▸▶►] {1,3}(?=\S)(?!\d+[.)] )/;

/** The indexes of the first and last line of the run around `index` that satisfies `isMember`. */
function findRun(
  lines: Line[],
  index: number,
  isMember: (line: Line) => boolean,
): [number, number] {
  const isOutside = (line: Line): boolean => !hasText(line) || !isMember(line);
  const before = lines.findLastIndex((line, lineIndex) => lineIndex < index && isOutside(line));
  const after = lines.findIndex((line, lineIndex) => lineIndex > index && isOutside(line));
  return [before + 1, (after === -1 ? lines.length : after) - 1];
}

/** Drops a hint in parentheses and another style, which only the selected option shows. */
function getLabel(line: Line, labelColumn: number): string {
  const hintColumn = line.text.endsWith(')') ? line.text.lastIndexOf(' (') : -1;
  const hasHint =
    hintColumn > labelColumn &&
    getStyleKey(line.styles[hintColumn + 1]) !== getStyleKey(line.styles[labelColumn]);
  return line.text.slice(labelColumn, hasHint ? hintColumn : undefined);
}

/** Radio buttons, one on each line: `● Selected` and `○ Other`. */
export function findRadioMenu({ lines, screen: { cols } }: ScreenText): Menu | null {
  const anchorIndex = lines.findLastIndex(line => RADIO_PATTERN.exec(line.text)?.[1] === '○');
  const anchor = lines[anchorIndex];
  if (!anchor) {
    return null;
  }
  const [runStartIndex, runEndIndex] = findRun(
    lines,
    anchorIndex,
    line => line.indent >= anchor.indent,
  );
  const options: string[] = [];
  const selectedIndexes: number[] = [];
  let firstLineIndex = anchorIndex;
  let lastLineIndex = anchorIndex;
  for (const [offset, line] of lines.slice(runStartIndex, runEndIndex + 1).entries()) {
    const index = runStartIndex + offset;
    const match = RADIO_PATTERN.exec(line.text);
    const previous = lines[index - 1];
    if (match) {
      if (match[1] === '●') {
        selectedIndexes.push(options.length);
      }
      options.push(getLabel(line, match[0].length));
      firstLineIndex = Math.min(firstLineIndex, index);
      lastLineIndex = index;
    } else if (options.length > 0 && previous && isHardWrapped(previous, line, cols)) {
      options.push(`${options.pop()} ${line.text.trim()}`);
      lastLineIndex = index;
    }
  }
  const [selectedIndex] = selectedIndexes;
  if (selectedIndex === undefined || selectedIndexes.length > 1) {
    return null;
  }
  const control = { kind: 'selection', axis: 'vertical', selectedIndex } as const;
  return { options, control, firstLineIndex, lastLineIndex, isSelectionStyled: true };
}

/** Aligned lines without numbers, of which one has a pointer, and a style of its own on that or its label. */
export function findPointerMenu({ lines, screen }: ScreenText): Menu | null {
  const pointerIndex = lines.findLastIndex(line => POINTER_PATTERN.test(line.text));
  const pointerLine = lines[pointerIndex];
  if (!pointerLine) {
    return null;
  }
  const labelColumn = POINTER_PATTERN.exec(pointerLine.text)?.[0].length ?? 0;
  const [firstLineIndex, lastLineIndex] = findRun(
    lines,
    pointerIndex,
    line => line.indent === labelColumn,
  );
  const optionLines = lines.slice(firstLineIndex, lastLineIndex + 1);
  const otherStyleKeys = new Set(
    optionLines
      .filter(line => line !== pointerLine)
      .map(line => getStyleKey(line.styles[labelColumn])),
  );
  // Without numbers, the rest of a wrapped label would pass for another option.
  const mayBeWrapped = optionLines.some((line, index) => {
    const next = optionLines[index + 1];
    return next !== undefined && isHardWrapped(line, next, screen.cols);
  });
  if (
    mayBeWrapped ||
    otherStyleKeys.size !== 1 ||
    [pointerLine.indent, labelColumn].every(column =>
      otherStyleKeys.has(getStyleKey(pointerLine.styles[column])),
    )
  ) {
    return null;
  }
  return {
    options: optionLines.map(line => getLabel(line, labelColumn)),
    control: { kind: 'selection', axis: 'vertical', selectedIndex: pointerIndex - firstLineIndex },
    firstLineIndex,
    lastLineIndex,
    isSelectionStyled: true,
  };
}
