import { stripVTControlCharacters } from 'node:util';

type Style = (text: string) => string;

function createStyle(codes: string): Style {
  return text => `\x1b[${codes}m${text}\x1b[0m`;
}

export const bold = createStyle('1');
export const muted = createStyle('38;5;245');
export const accent = createStyle('38;5;111');
export const green = createStyle('38;5;114');
export const red = createStyle('38;5;210');

function getWidth(text: string): number {
  return stripVTControlCharacters(text).length;
}

/** Wraps plain `text` at spaces. Lines after the first are indented by the width of `prefix`. */
export function wrapText(
  prefix: string,
  text: string,
  columnCount: number,
  style: Style = line => line,
): string[] {
  const width = columnCount - getWidth(prefix);
  const lines = text.match(new RegExp(`.{1,${width}}(?= |$) ?|.{1,${width}}`, 'g')) ?? [''];
  const indent = ' '.repeat(getWidth(prefix));
  return lines.map((line, index) => (index === 0 ? prefix : indent) + style(line.trimEnd()));
}

export function drawBox(lines: string[], columnCount: number, style: Style): string[] {
  const edge = '─'.repeat(columnCount - 2);
  const padLine = (line: string): string =>
    line + ' '.repeat(Math.max(0, columnCount - 4 - getWidth(line)));
  const body = lines.map(line => `${style('│')} ${padLine(line)} ${style('│')}`);
  return [style(`╭${edge}╮`), ...body, style(`╰${edge}╯`)];
}
