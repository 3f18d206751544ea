// These patterns stand in for `URL`, which misparses hosts in React Native.

const AUTHORITY = String.raw`(?:[\w.~%:+-]+@)?(?:\[[\da-f:.]+\]|[a-z\d][\w.-]*)(?::\d+)?`;
const ASCII_CHARACTER = String.raw`[\w\-.~:/?#[\]@!$&'()*+,;=%]`;
const ALPHABETIC_LETTER = '[\\u00c0-\\u1fff]';
const CJK_LETTER = '[\\u3040-\\ud7af]';
/** CJK prose has no spaces, so CJK letters belong to a URL only right after a separator. */
const CJK_WORD = `[/=#_(:+-]${CJK_LETTER}+`;
const PATH = `(?=[/?#])(?:${CJK_WORD}|${ASCII_CHARACTER}|${ALPHABETIC_LETTER})*`;
const URL_PATTERN = new RegExp(`https?://${AUTHORITY}(?:${PATH})?`, 'gi');

const WEB_URL = /^https?:\/\/[^\s/\\?#\x00-\x1f][^\s\x00-\x1f\x7f]*$/i;
const TRAILING_PUNCTUATION = ".,:;!?'*";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

export interface UrlMatch {
  readonly url: string;
  readonly offset: number;
}

export function isWebUrl(text: string): boolean {
  return WEB_URL.test(text);
}

/** Ends `url` at the first bracket that it did not open, as in `[text](url)` and `(url)`. */
function cutAtUnmatchedBracket(url: string): string {
  const openCounts: Record<string, number> = { '(': 0, '[': 0 };
  for (let offset = 0; offset < url.length; offset++) {
    const character = url[offset]!;
    const openingBracket = OPENING_BRACKETS[character];
    if (character === '(' || character === '[') {
      openCounts[character]!++;
    } else if (openingBracket && --openCounts[openingBracket]! < 0) {
      return url.slice(0, offset);
    }
  }
  return url;
}

function trimPunctuation(url: string): string {
  let length = url.length;
  while (TRAILING_PUNCTUATION.includes(url[length - 1]!)) {
    length--;
  }
  return url.slice(0, length);
}

export function findUrls(text: string): UrlMatch[] {
  const matches: UrlMatch[] = [];
  URL_PATTERN.lastIndex = 0;
  for (let match = URL_PATTERN.exec(text); match; match = URL_PATTERN.exec(text)) {
    const url = trimPunctuation(cutAtUnmatchedBracket(match[0]));
    matches.push({ url, offset: match.index });
    URL_PATTERN.lastIndex = match.index + url.length;
  }
  return matches;
}
