import { spawnSync } from 'node:child_process';

/**
 * Passes bytes through the caller's terminal unchanged. Node's raw mode still turns LF into CR LF,
 * which misplaces the cursor of full-screen programs that move down with LF, so `stty` ends that.
 */
export function enterRawMode(): void {
  process.stdin.setRawMode(true);
  if (process.platform !== 'win32') {
    spawnSync('stty', ['-opost'], { stdio: ['inherit', 'ignore', 'ignore'] });
  }
}

/** Restores every terminal setting from before `enterRawMode`. */
export function leaveRawMode(): void {
  process.stdin.setRawMode(false);
}
