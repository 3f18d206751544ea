import { spawnSync } from 'node:child_process';

/**
 * Passes output to the caller's terminal unchanged. Node's raw mode still turns LF into CR LF,
 * which misplaces the cursor of full-screen programs that move down with LF.
 */
export function disableOutputProcessing(): void {
  if (process.platform !== 'win32') {
    spawnSync('stty', ['-opost'], { stdio: ['inherit', 'ignore', 'ignore'] });
  }
}

/** Enters Node's raw mode afresh, which also undoes `disableOutputProcessing`. */
export function resetRawMode(): void {
  process.stdin.setRawMode(false).setRawMode(true);
}
