const TRAILING_SEPARATORS = /[\\/]+$/;

/** Replaces a leading `homeDirectory` in `path` with `~`. */
export function getDisplayPath(path: string, homeDirectory: string | null | undefined): string {
  const prefix = homeDirectory?.replace(TRAILING_SEPARATORS, '');
  if (!prefix || !path.startsWith(prefix)) {
    return path;
  }
  const suffix = path.slice(prefix.length);
  return /^([\\/]|$)/.test(suffix) ? `~${suffix}` : path;
}

/** Returns the last segment of a POSIX or Windows path, or the path itself for a root. */
export function getBaseName(path: string): string {
  return path.replace(TRAILING_SEPARATORS, '').split(/[\\/]/).at(-1) || path;
}

/** Appends `name` to an absolute path, with the separator of that path's system. */
export function joinPath(parentPath: string, name: string): string {
  const separator = parentPath.startsWith('/') ? '/' : '\\';
  return parentPath.endsWith(separator) ? parentPath + name : parentPath + separator + name;
}
