import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@roamtab/protocol';

import type { GridSize } from '../platform/shell/shellProcess';

/** The lower limits are xterm's, and the upper ones the protocol's. */
export function clampSize({ cols, rows }: GridSize): GridSize {
  return {
    cols: Math.min(Math.max(cols, 2), MAX_COLUMN_COUNT),
    rows: Math.min(Math.max(rows, 1), MAX_ROW_COUNT),
  };
}
