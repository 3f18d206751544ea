import type { GridSize } from '../../platform/shell/shellProcess';

const FALLBACK_SIZE = { cols: 80, rows: 24 };

/** A serial console or a new container reports a size of 0. */
export function getWindowSize(): GridSize {
  return {
    cols: process.stdout.columns || FALLBACK_SIZE.cols,
    rows: process.stdout.rows || FALLBACK_SIZE.rows,
  };
}
