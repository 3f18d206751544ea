import { getSpanColumnCount, type Screen } from '@roamtab/protocol';

import {
  comparePositions,
  containsPosition,
  createLineBuffer,
  type CellPosition,
  type CellRange,
  type LineBuffer,
} from '../text/lineBuffer';
import {
  getTextRange,
  joinLineParts,
  readLinePart,
  type LinePart,
  type LogicalLine,
} from '../text/logicalLine';
import { findHardWrap } from './hardWrap';
import { findUrls, isWebUrl } from './urlPattern';

/** How far a URL is followed outside the requested rows. Servers refuse longer ones. */
const MAX_URL_LENGTH = 8192;

export interface Link {
  readonly url: string;
  /** One range for each row that the link covers. */
  readonly ranges: readonly CellRange[];
}

function continuesOnNextRow(buffer: LineBuffer, lineIndex: number): boolean {
  return buffer.getRow(lineIndex + 1)?.isWrapped || findHardWrap(buffer, lineIndex) !== null;
}

/** Joins the rows from `startIndex` over soft and hard wraps, stopping before `endIndex`. */
function readUnwrappedLine(buffer: LineBuffer, startIndex: number, endIndex: number): LogicalLine {
  const parts: LinePart[] = [];
  let rowOffset = 0;
  for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
    const { rowText, text } = readLinePart(buffer, lineIndex);
    const hardWrap = findHardWrap(buffer, lineIndex);
    parts.push({ lineIndex, rowText, rowOffset, text: text.slice(rowOffset, hardWrap?.endOffset) });
    if (!hardWrap && !buffer.getRow(lineIndex + 1)?.isWrapped) {
      break;
    }
    rowOffset = hardWrap?.nextStartOffset ?? 0;
  }
  return joinLineParts(parts);
}

function getRowRanges(line: LogicalLine, startOffset: number, endOffset: number): CellRange[] {
  return line.parts.flatMap((part, partIndex) => {
    const partOffset = line.partOffsets[partIndex]!;
    const start = Math.max(startOffset, partOffset);
    const end = Math.min(endOffset, partOffset + part.text.length);
    return start < end ? [getTextRange(line, start, end)] : [];
  });
}

function findPlainLinks(buffer: LineBuffer, startIndex: number, endIndex: number): Link[] {
  const maxRowCount = Math.ceil(MAX_URL_LENGTH / buffer.cols);
  let lineIndex = startIndex;
  while (lineIndex > startIndex - maxRowCount && continuesOnNextRow(buffer, lineIndex - 1)) {
    lineIndex--;
  }
  const links: Link[] = [];
  while (lineIndex < endIndex) {
    const line = readUnwrappedLine(buffer, lineIndex, endIndex + maxRowCount);
    for (const { url, offset } of findUrls(line.text)) {
      links.push({ url, ranges: getRowRanges(line, offset, offset + url.length) });
    }
    lineIndex += line.parts.length;
  }
  return links;
}

function findOsc8Links(buffer: LineBuffer, startIndex: number, endIndex: number): Link[] {
  const links: { url: string; ranges: CellRange[] }[] = [];
  for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
    const spans = buffer.getRow(lineIndex)?.spans ?? [];
    if (spans.every(span => span.style.link === null)) {
      continue;
    }
    let col = 0;
    for (const span of spans) {
      const url = span.style.link;
      const start = { lineIndex, col };
      col += getSpanColumnCount(span);
      if (url === null || !isWebUrl(url)) {
        continue;
      }
      const range = { start, end: { lineIndex, col } };
      const previous = links[links.length - 1];
      if (
        previous?.url === url &&
        previous.ranges[previous.ranges.length - 1]!.end.lineIndex >= lineIndex - 1
      ) {
        previous.ranges.push(range);
      } else {
        links.push({ url, ranges: [range] });
      }
    }
  }
  return links;
}

function coversPosition(link: Link, position: CellPosition): boolean {
  return link.ranges.some(range => containsPosition(range, position));
}

/** The http and https links that touch the rows from `startIndex` up to `endIndex`, in reading order. */
export function findLinks(buffer: LineBuffer, startIndex: number, endIndex: number): Link[] {
  const osc8Links = findOsc8Links(buffer, startIndex, endIndex);
  const plainLinks = findPlainLinks(buffer, startIndex, endIndex).filter(link => {
    const firstRange = link.ranges.find(
      ({ start }) => start.lineIndex >= startIndex && start.lineIndex < endIndex,
    );
    return firstRange && !osc8Links.some(osc8Link => coversPosition(osc8Link, firstRange.start));
  });
  return [...osc8Links, ...plainLinks].sort((first, second) =>
    comparePositions(first.ranges[0]!.start, second.ranges[0]!.start),
  );
}

export function findLinkAt(buffer: LineBuffer, position: CellPosition): Link | undefined {
  const links = findLinks(buffer, position.lineIndex, position.lineIndex + 1);
  return links.find(link => coversPosition(link, position));
}

/** The distinct URLs that can be tapped on `screen`. */
export function findScreenUrls(screen: Screen): string[] {
  const buffer = createLineBuffer(screen, () => undefined);
  const links = findLinks(buffer, screen.historyEndIndex, buffer.endIndex);
  return [...new Set(links.map(link => link.url))];
}
