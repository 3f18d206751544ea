import { getRowText, type Row } from '@roamtab/protocol';

import { DisplayLayout } from '../../src/terminal/layout/displayLayout';
import { findLinks } from '../../src/terminal/links/findLinks';
import { findMatches } from '../../src/terminal/search/findMatches';

export interface TextInput {
  rows: Row[];
  cols: number;
  query: string;
  wrapCols: number;
}

export interface TextOutput {
  urls: string[];
  matchCount: number;
  wrappedTexts: string[];
  elapsedMs: { links: number; search: number; wrap: number };
}

function measureCall<Result>(compute: () => Result): [result: Result, elapsedMs: number] {
  const startMs = Date.now();
  return [compute(), Date.now() - startMs];
}

/** Runs inside Hermes, over all of `rows`. */
export function runProgram({ rows, cols, query, wrapCols }: TextInput): TextOutput {
  const buffer = {
    cols,
    startIndex: 0,
    endIndex: rows.length,
    getRow: (index: number) => rows[index],
  };
  const [matches, search] = measureCall(() => findMatches(buffer, query));
  const [foundLinks, links] = measureCall(() => findLinks(buffer, 0, rows.length));
  const [window, wrap] = measureCall(() =>
    new DisplayLayout(buffer, wrapCols).readWindow({ lineIndex: 0, displayIndex: 0 }, 0, Infinity),
  );
  return {
    urls: foundLinks.map(link => link.url),
    matchCount: matches.length,
    wrappedTexts: window.lines.map(line => getRowText(line.row)),
    elapsedMs: { links, search, wrap },
  };
}
