import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { ScreenStream } from '../../services/screen/screenStream';
import { useServices } from '../../services/services';
import { useVisibleTabStore } from '../../store/visibleTabStore';
import type { GridSize } from '../../terminal/layout/cellMetrics';
import { useAppPhase } from '../useAppPhase';

/** A rotation lays the screen out in several passes, and each resize makes the program redraw. */
const RESIZE_DEBOUNCE_MS = 200;

interface TabScreen {
  stream: ScreenStream;
  /** What fits this phone; undefined until the grid has been measured. */
  gridSize: GridSize | undefined;
  setGridSize(size: GridSize): void;
}

/** Streams the tab while the user can see it. Closing the stream returns its size to the desktop. */
export function useScreenStream(tabId: string, isComputerOnline: boolean): TabScreen {
  const { screens, input } = useServices();
  const stream = useMemo(() => screens.getStream(tabId), [screens, tabId]);
  const [gridSize, setMeasuredSize] = useState<GridSize>();
  const isVisible = useAppPhase() !== 'background';
  // Waiting for the size lets the first screen arrive at that size.
  const isStreaming = isVisible && isComputerOnline && gridSize !== undefined;

  useEffect(() => {
    if (isStreaming) {
      input.startRun(tabId);
      stream.openStream();
      return () => stream.closeStream();
    }
  }, [isStreaming, input, stream, tabId]);

  useEffect(() => {
    if (isVisible) {
      useVisibleTabStore.setState({ tabId });
      return () =>
        useVisibleTabStore.setState(state => (state.tabId === tabId ? { tabId: null } : state));
    }
  }, [isVisible, tabId]);

  const applySize = useCallback(
    (size: GridSize) => {
      screens.lastGridSize = size;
      stream.setSize(size);
      setMeasuredSize(size);
    },
    [screens, stream],
  );
  const applySizeDebounced = useMemo(() => debounce(applySize, RESIZE_DEBOUNCE_MS), [applySize]);
  useEffect(() => applySizeDebounced.cancel, [applySizeDebounced]);

  return { stream, gridSize, setGridSize: gridSize ? applySizeDebounced : applySize };
}
