import { getDedentedTexts, INPUT_LINE_PATTERN } from './lines';
import { readOpenQuestion } from './openQuestion';
import type { Line, ScreenText } from './screenText';

const LAST_LINE_COUNT = 6;
/** An input box, with its rules and the status lines below it, is within this many lines. */
const INPUT_AREA_LINE_COUNT = 8;
const INPUT_HEADER_LINE_COUNT = 4;

/** What is shown for a waiting tab whose options cannot be read. */
export interface LastLines {
  /** The open question at the cursor, such as `Password:`, or an empty string. */
  question: string;
  contextLines: string[];
}

/** False for a logo or a decoration. */
function hasWords(line: Line): boolean {
  return /[\p{L}\p{N}]/u.test(line.text);
}

/** The index of the first line of a chat tool's input box or of a REPL's input, or -1. */
function findInputIndex({ lines, screen, cursorLineIndex }: ScreenText): number {
  if (screen.isCursorVisible && lines[cursorLineIndex]?.borderColumn != null) {
    return cursorLineIndex;
  }
  const lastLines = lines.filter(line => line.text !== '').slice(-INPUT_AREA_LINE_COUNT);
  const inputLine = lastLines.findLast(line => INPUT_LINE_PATTERN.test(line.text));
  return inputLine ? lines.indexOf(inputLine) : -1;
}

/** A chat tool's last lines are its input box and status lines; its answer is above them. */
function dropInputArea(text: ScreenText): Line[] {
  const { lines, screen } = text;
  const inputIndex = findInputIndex(text);
  if (inputIndex === -1) {
    return lines;
  }
  const ruleIndex = lines.findIndex(
    (line, index) =>
      line.isRule && index < inputIndex && index >= inputIndex - INPUT_HEADER_LINE_COUNT,
  );
  const isRightAlignedHint = (line: Line): boolean => line.indent > screen.cols / 2;
  const linesAbove = lines
    .slice(0, ruleIndex === -1 ? inputIndex : ruleIndex)
    .filter(line => !isRightAlignedHint(line));
  const requestIndex = linesAbove.findLastIndex(line => INPUT_LINE_PATTERN.test(line.text));
  const candidates = [linesAbove.slice(requestIndex + 1), linesAbove];
  return candidates.find(candidate => candidate.some(hasWords)) ?? lines;
}

/** `isBlocked` tells that the screen ends with a dialog, not with an input box. */
export function readLastLines(text: ScreenText, isBlocked: boolean): LastLines {
  const question = readOpenQuestion(text);
  const outputLines = isBlocked ? text.lines : dropInputArea(text);
  const lines = question ? text.lines.toSpliced(text.cursorLineIndex, 1) : outputLines;
  return {
    question: question ?? '',
    contextLines: getDedentedTexts(lines.filter(hasWords).slice(-LAST_LINE_COUNT)),
  };
}
