import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../services/services';
import { showToast } from '../../store/toastStore';
import type { SelectionController } from '../../terminal/selection/selectionController';
import { sizes, spacing } from '../../theme';
import { GridPill } from './GridPill';
import { readViewport, type ScrollState } from './scrollState';

const PILL_AREA_HEIGHT = sizes.touchTarget + spacing.sm;

interface GridActionsProps {
  state: ScrollState;
  selection: SelectionController;
  hasSelection: boolean;
  onJumpToLive(): void;
}

/** Copy and Jump to live, above whatever covers the grid's bottom. */
export function GridActions({
  state,
  selection,
  hasSelection,
  onJumpToLive,
}: GridActionsProps): ReactElement {
  const { t } = useTranslation('grid');
  const { clipboard } = useServices().device;
  const [isAboveLive, setIsAboveLive] = useState(false);
  useAnimatedReaction(
    () => readViewport(state).isAboveLive,
    (isAbove, wasAbove) => {
      if (isAbove !== (wasAbove ?? false)) {
        scheduleOnRN(setIsAboveLive, isAbove);
      }
    },
  );

  const positionStyle = useAnimatedStyle(() => {
    const { top, lineCount, cellHeight } = readViewport(state);
    const { selectionStart, selectionEnd } = state.layout.get();
    const getHeightAboveBottom = (displayIndex: number): number =>
      (top + lineCount - displayIndex) * cellHeight;
    // The pills move above a selection whose end handle they would hide.
    const startHeight = selectionStart ? getHeightAboveBottom(selectionStart.displayIndex) : 0;
    const endHeight = selectionEnd ? getHeightAboveBottom(selectionEnd.displayIndex) : 0;
    const hidesHandle = endHeight > 0 && endHeight < PILL_AREA_HEIGHT + sizes.touchTarget;
    const lift = hidesHandle ? Math.min(startHeight + spacing.lg, (lineCount * cellHeight) / 2) : 0;
    return { transform: [{ translateY: -state.coveredBottom.get() - lift }] };
  });

  const copySelection = (): void => {
    const text = selection.getText();
    if (text === null) {
      showToast(t('selectionIncomplete'));
      return;
    }
    clipboard.setText(text);
    selection.clearSelection();
    showToast(t('copied'));
  };

  return (
    <Animated.View style={[styles.row, positionStyle]}>
      {hasSelection && <GridPill icon={Copy} label={t('copy')} onPress={copySelection} />}
      {isAboveLive && (
        <GridPill icon={ArrowDownToLine} label={t('jumpToLive')} onPress={onJumpToLive} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
