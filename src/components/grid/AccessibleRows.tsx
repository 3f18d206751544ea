import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type AccessibilityActionEvent } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { GridPresenter } from '../../terminal/scene/gridPresenter';
import type { Viewport } from '../../terminal/scene/viewport';
import { readVisibleText, type VisibleText } from '../../terminal/scene/visibleText';
import { darkTheme, sizes } from '../../theme';
import { readViewport, scrollBy, type ScrollState } from './scrollState';

const REFRESH_INTERVAL_MS = 250;
const LINK_ACTIONS = [{ name: 'activate' }];
const PAGE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AccessibleRowsProps {
  presenter: GridPresenter;
  state: ScrollState;
  onLinkPress(url: string): void;
  onProgramScroll(lineCount: number): void;
}

/** Transparent text over the canvas, which gives a screen reader the visible rows and links. */
export function AccessibleRows({
  presenter,
  state,
  onLinkPress,
  onProgramScroll,
}: AccessibleRowsProps): ReactElement {
  const { t } = useTranslation('grid');
  const [{ rows, links }, setText] = useState<VisibleText>({ rows: [], links: [] });
  const refreshText = useMemo(
    () =>
      throttle((viewport: Viewport) => {
        const text = presenter.content && readVisibleText(presenter.content, viewport);
        setText(previous => (text && !isEqual(text, previous) ? text : previous));
      }, REFRESH_INTERVAL_MS),
    [presenter],
  );
  useEffect(() => refreshText.cancel, [refreshText]);
  const requestRefresh = (viewport: Viewport): void => refreshText(viewport);
  useAnimatedReaction(
    () => readViewport(state),
    viewport => scheduleOnRN(requestRefresh, viewport),
  );

  // Increment is the screen reader's swipe up, so it moves to earlier output.
  const scrollByPage = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const { lineCount, cellHeight } = readViewport(state);
    const pageLineCount = Math.floor(lineCount) * (nativeEvent.actionName === 'increment' ? -1 : 1);
    if (presenter.content?.screen.isAlternate) {
      onProgramScroll(pageLineCount);
    } else {
      scheduleOnUI(scrollBy, state, pageLineCount * cellHeight);
    }
  };

  return (
    <>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('scroll')}
        accessibilityActions={PAGE_ACTIONS}
        onAccessibilityAction={scrollByPage}
        style={styles.pageControl}
      />
      <View testID="terminal-rows" style={styles.rows}>
        {rows.map(({ text, frame }, index) => (
          <Text
            key={index}
            testID="terminal-row"
            allowFontScaling={false}
            style={[styles.row, frame]}
          >
            {text}
          </Text>
        ))}
      </View>
      {links.map(({ text: url, frame }, index) => (
        <View
          key={index}
          accessible
          role="link"
          aria-label={url}
          accessibilityActions={LINK_ACTIONS}
          onAccessibilityAction={() => onLinkPress(url)}
          style={[styles.link, frame]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  pageControl: { position: 'absolute', top: 0, right: 0, bottom: 0, width: sizes.terminalPadding },
  rows: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  row: {
    position: 'absolute',
    overflow: 'hidden',
    color: darkTheme.colors.transparent,
    userSelect: 'none',
  },
  link: { position: 'absolute' },
});
