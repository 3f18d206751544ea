import type { IBufferCell, IBufferLine } from '@xterm/headless';
import { readCellText } from './rowReader';
import type { XtermInternals } from './xtermInternals';

/** `baseCode` is 30 for the foreground and 40 for the background. Each parameter follows a semicolon. */
function formatColorParams(color: number, isRgb: boolean, baseCode: number): string {
  if (isRgb) {
    return `;${baseCode + 8};2;${color >> 16};${(color >> 8) & 0xff};${color & 0xff}`;
  }
  return color < 16
    ? `;${baseCode + (color < 8 ? color : 60 + color - 8)}`
    : `;${baseCode + 8};5;${color}`;
}

/** Uses colons, so that a terminal without these extensions skips each as one parameter. */
function formatUnderlineParams(cell: IBufferCell, internals: XtermInternals): string {
  const { shape, color, isRgb } = internals.getUnderline(cell);
  const shapeParam = shape > 1 ? `;4:${shape}` : ';4';
  if (color === null) {
    return shapeParam;
  }
  return isRgb
    ? `${shapeParam};58:2::${color >> 16}:${(color >> 8) & 0xff}:${color & 0xff}`
    : `${shapeParam};58:5:${color}`;
}

/** The SGR parameters of a cell, also those that a phone does not draw; empty for the default style. */
function formatStyleParams(cell: IBufferCell, internals: XtermInternals): string {
  if (cell.isAttributeDefault()) {
    return '';
  }
  return (
    (cell.isBold() ? ';1' : '') +
    (cell.isDim() ? ';2' : '') +
    (cell.isItalic() ? ';3' : '') +
    (internals.isUnderlined(cell) ? formatUnderlineParams(cell, internals) : '') +
    (cell.isBlink() ? ';5' : '') +
    (cell.isInverse() ? ';7' : '') +
    (cell.isInvisible() ? ';8' : '') +
    (cell.isStrikethrough() ? ';9' : '') +
    (cell.isOverline() ? ';53' : '') +
    (cell.isFgDefault() ? '' : formatColorParams(cell.getFgColor(), cell.isFgRGB(), 30)) +
    (cell.isBgDefault() ? '' : formatColorParams(cell.getBgColor(), cell.isBgRGB(), 40))
  );
}

function serializeLink(link: string | null): string {
  return `\x1b]8;;${link ?? ''}\x1b\\`;
}

/** Selects the style and link of `cell`, in a window that has no link selected. */
export function serializeStyle(cell: IBufferCell, internals: XtermInternals): string {
  const link = internals.getLink(cell);
  return `\x1b[0${formatStyleParams(cell, internals)}m${link ? serializeLink(link) : ''}`;
}

/** Prints the first `columnCount` columns of `line`, from the default style and back to it. */
export function serializeLine(
  line: IBufferLine,
  columnCount: number,
  internals: XtermInternals,
): string {
  let output = '';
  let styleParams = '';
  let link: string | null = null;
  let cell: IBufferCell | undefined;
  for (let column = 0; column < columnCount;) {
    cell = line.getCell(column, cell)!;
    const cellStyleParams = formatStyleParams(cell, internals);
    const cellLink = internals.getLink(cell);
    output += cellStyleParams === styleParams ? '' : `\x1b[0${cellStyleParams}m`;
    output += cellLink === link ? '' : serializeLink(cellLink);
    styleParams = cellStyleParams;
    link = cellLink;
    const text = readCellText(cell, column === columnCount - 1);
    const isWide = cell.getWidth() === 2 && text !== ' ';
    const followingText = isWide
      ? ''
      : internals.readFollowingText(line, column, columnCount, false);
    output += text + followingText;
    column += (isWide ? 2 : 1) + followingText.length;
  }
  return output + (styleParams ? '\x1b[0m' : '') + (link ? serializeLink(null) : '');
}

/** As `serializeLine`, without the unstyled blanks at the end. */
export function serializeTrimmedLine(
  line: IBufferLine,
  columnCount: number,
  internals: XtermInternals,
): string {
  return serializeLine(line, internals.countUsedColumns(line, columnCount), internals);
}
