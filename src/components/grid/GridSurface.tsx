import { useEffect, useImperativeHandle, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';

import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import type { GridPresenter } from '../../terminal/scene/gridPresenter';
import { SelectionController } from '../../terminal/selection/selectionController';
import { AccessibleRows } from './AccessibleRows';
import { GridActions } from './GridActions';
import { GridCanvas } from './GridCanvas';
import { ScrollIndicator } from './ScrollIndicator';
import { scrollToLive, unpinScrollTop } from './scrollState';
import { SelectionHandle } from './SelectionHandle';
import type { TerminalGridProps } from './terminalGridProps';
import { usePressGestures } from './usePressGestures';
import { useScrollGesture } from './useScrollGesture';
import { useScrollState } from './useScrollState';
import { useSelectionDrag } from './useSelectionDrag';
import { useZoomGesture } from './useZoomGesture';

/** The canvas with its gestures and the controls that follow its scroll position. */
export function GridSurface({
  ref,
  presenter,
  coveredTop,
  coveredBottom,
  isSearchOpen,
  onFontSizeChange,
  onLinkPress,
  onProgramScroll,
  onPress,
}: TerminalGridProps & { presenter: GridPresenter }): ReactElement {
  const state = useScrollState(coveredBottom);
  const selection = useMemo(() => new SelectionController(presenter), [presenter]);
  const hasSelection = useStore(presenter.marks, marks => marks.selection !== null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  const dragPoint = useSelectionDrag(state, selection);
  const { tap, longPress } = usePressGestures(state, {
    presenter,
    selection,
    dragPoint,
    onLinkPress,
    onPress,
  });
  const scroll = useScrollGesture(state, {
    onTouch: () => presenter.prefetchHistory(),
    onProgramScroll,
  });
  const zoom = useZoomGesture(state, presenter, onFontSizeChange);
  const gesture = useCompetingGestures(useSimultaneousGestures(scroll, zoom), longPress, tap);

  const jumpToLive = (): void => {
    selection.clearSelection();
    scheduleOnUI(scrollToLive, state);
  };
  useImperativeHandle(ref, () => ({ jumpToLive }));

  useEffect(() => {
    state.coveredTop.set(coveredTop);
    if (!isSearchOpen && !hasSelection) {
      scheduleOnUI(unpinScrollTop, state);
    }
  }, [state, coveredTop, isSearchOpen, hasSelection]);

  const handleProps = { state, selection, dragPoint };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="terminal-grid" collapsable={false} style={styles.surface}>
          <GridCanvas presenter={presenter} state={state} />
          {isScreenReaderEnabled && (
            <AccessibleRows
              presenter={presenter}
              state={state}
              onLinkPress={onLinkPress}
              onProgramScroll={onProgramScroll}
            />
          )}
        </View>
      </GestureDetector>
      <ScrollIndicator state={state} />
      {hasSelection && <SelectionHandle edge="start" {...handleProps} />}
      {hasSelection && <SelectionHandle edge="end" {...handleProps} />}
      <GridActions
        state={state}
        selection={selection}
        hasSelection={hasSelection}
        onJumpToLive={jumpToLive}
      />
    </>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
