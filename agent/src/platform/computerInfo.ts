import { hostname } from 'node:os';

export function getOperatingSystem(): 'windows' | 'macos' | 'linux' {
  switch (process.platform) {
    case 'win32':
      return 'windows';
    case 'darwin':
      return 'macos';
    default:
      return 'linux';
  }
}

/** The host name without its domain, such as the `.local` that macOS appends. */
export function getDefaultComputerName(): string {
  return hostname().replace(/\.(?!\d+(\.|$)).*$/, '');
}
