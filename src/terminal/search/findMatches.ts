import escapeRegExp from 'lodash/escapeRegExp';

import type { CellRange, LineBuffer } from '../text/lineBuffer';
import { getTextRange, readLogicalLine } from '../text/logicalLine';

/** Phone keyboards curl quotes, and macOS decomposes the accents in file names. */
function createPattern(query: string): RegExp {
  const straightQuery = query.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
  const variants = [query, straightQuery.normalize('NFC'), straightQuery.normalize('NFD')];
  return new RegExp([...new Set(variants)].map(escapeRegExp).join('|'), 'gi');
}

/** Every occurrence of `query` in the fetched rows, in any letter case and across soft wraps. */
export function findMatches(buffer: LineBuffer, query: string): CellRange[] {
  if (query.trim() === '') {
    return [];
  }
  const pattern = createPattern(query);
  const matches: CellRange[] = [];
  for (let lineIndex = buffer.startIndex; lineIndex < buffer.endIndex;) {
    const line = readLogicalLine(buffer, lineIndex);
    for (let match = pattern.exec(line.text); match; match = pattern.exec(line.text)) {
      matches.push(getTextRange(line, match.index, pattern.lastIndex));
    }
    lineIndex += line.parts.length;
  }
  return matches;
}
