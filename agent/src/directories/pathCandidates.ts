import type { PlatformPath } from 'node:path';

const QUOTED_PATTERN = /^(?:"(.*)"|'(.*)'|[“”](.*)[“”]|[‘’](.*)[‘’])$/s;

function stripQuotes(text: string): string {
  const match = QUOTED_PATTERN.exec(text);
  return match ? match.slice(1).join('') : text;
}

function resolveFromHome(text: string, homeDirectory: string, paths: PlatformPath): string {
  const isWindows = paths.sep === '\\';
  // A Chinese or Japanese keyboard types the full-width tilde.
  const homePattern = isWindows ? /^[~～](?=$|[/\\])/ : /^[~～](?=$|\/)/;
  const relativeText = text.replace(homePattern, '.');
  // To Windows, a bare `D:` is that drive's current directory; the user means its root.
  const isBareDrive = isWindows && /^[a-z]:$/i.test(relativeText);
  return paths.resolve(homeDirectory, isBareDrive ? `${relativeText}\\` : relativeText);
}

/**
 * The absolute paths that `typedPath` may mean, most literal first, so that a directory whose name
 * really has quotes, backslashes or trailing spaces is still found. Nothing is expanded but `~`.
 */
export function getPathCandidates(
  typedPath: string,
  homeDirectory: string,
  paths: PlatformPath,
): string[] {
  const trimmedPath = typedPath.trim();
  const unquotedPath = stripQuotes(trimmedPath);
  const spellings = [typedPath, trimmedPath, unquotedPath, unquotedPath.trim()];
  if (paths.sep === '/') {
    // Copied from a shell: `My\ Project` or `~/"My Project"`.
    spellings.push(
      unquotedPath.replace(/\\(.)/g, '$1'),
      trimmedPath.replace(/(["'])(.*?)\1/g, '$2'),
    );
  }
  const candidates = spellings
    .flatMap(spelling => [spelling, spelling.normalize('NFC'), spelling.normalize('NFD')])
    .map(spelling => resolveFromHome(spelling, homeDirectory, paths));
  return [...new Set(candidates)];
}
