import { type Computer, type SavedDirectory, zSavedDirectoryRequest } from '@roamtab/protocol';
import { getBaseName } from './displayPath';

const MAX_LABEL_LENGTH = zSavedDirectoryRequest.shape.label.maxLength ?? undefined;

export interface DirectoryGroup {
  /** Null for the entries that fit any computer. */
  computer: Computer | null;
  directories: SavedDirectory[];
  /** The computers on which the group's entries can be opened now. */
  onlineComputers: Computer[];
}

/** Returns the groups that have entries: any computer first, then the order of `computers`. */
export function groupByComputer(
  directories: SavedDirectory[],
  computers: Computer[],
): DirectoryGroup[] {
  const groups = new Map<string | null, DirectoryGroup>();
  for (const computer of [null, ...computers]) {
    const onlineComputers = (computer ? [computer] : computers).filter(({ online }) => online);
    groups.set(computer?.id ?? null, { computer, directories: [], onlineComputers });
  }
  directories.forEach(directory => groups.get(directory.computerId)?.directories.push(directory));
  return [...groups.values()].filter(group => group.directories.length > 0);
}

/** Returns the entries that can be opened on one computer. */
export function filterByComputer(
  directories: SavedDirectory[],
  computerId: string,
): SavedDirectory[] {
  return directories.filter(directory => (directory.computerId ?? computerId) === computerId);
}

export function swapDirectories(
  directories: SavedDirectory[],
  first: SavedDirectory,
  second: SavedDirectory,
): SavedDirectory[] {
  const replacements = new Map([
    [first.id, second],
    [second.id, first],
  ]);
  return directories.map(directory => replacements.get(directory.id) ?? directory);
}

/** The last segment of `path`, within the label's length limit. */
export function suggestLabel(path: string): string {
  const name = getBaseName(path.replace(/^[\s"'“”‘’]+|[\s"'“”‘’]+$/g, ''));
  // The cut may split a surrogate pair.
  return name.slice(0, MAX_LABEL_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}
