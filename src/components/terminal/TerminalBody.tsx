import type { Computer, Tab } from '@roamtab/protocol';
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDockPosition } from '../../hooks/terminal/useDockPosition';
import { useKeySender } from '../../hooks/terminal/useKeySender';
import { useScreenStream } from '../../hooks/terminal/useScreenStream';
import { useTextSender } from '../../hooks/terminal/useTextSender';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { sizes, terminalPalette, terminalSizes } from '../../theme';
import { TerminalGrid } from '../grid/TerminalGrid';
import type { TerminalGridHandle } from '../grid/terminalGridProps';
import { DesktopSizeBar } from './DesktopSizeBar';
import { InAppBrowser } from './InAppBrowser';
import { getDockRestingHeight, TerminalDock } from './TerminalDock';
import { TerminalStatus } from './TerminalStatus';

interface TerminalBodyProps {
  tab: Tab;
  computer: Computer;
  width: number;
  /** The header, if it is in the dock instead of above the grid. */
  dockedHeader: ReactNode;
  isSearchOpen: boolean;
  onSearchClose(): void;
}

function setFontSize(fontSize: number): void {
  updateSettings({ fontSize });
}

/** The grid and its controls. Nothing here renders per frame: the grid reads the stream itself. */
export function TerminalBody({
  tab,
  computer,
  width,
  dockedHeader,
  isSearchOpen,
  onSearchClose,
}: TerminalBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const fontSize = useSettingsStore(settings => settings.fontSize);
  const isWrapToFit = useSettingsStore(settings => settings.wrapToFit);
  const [linkUrl, setLinkUrl] = useState<string | null>(null);
  const [bannerHeight, setBannerHeight] = useState(0);
  const searchBarHeight = isSearchOpen ? sizes.searchBar : 0;
  // The dock is of no use to a search, so only the composer's keyboard lifts it.
  const [keyboardTarget, setKeyboardTarget] = useState<'composer' | 'search'>('composer');
  const isDockLifted = keyboardTarget === 'composer';
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  const { stream, gridSize, setGridSize } = useScreenStream(tab.id, computer.online);
  const isDesktopSized = useStore(
    stream.store,
    ({ screen }) => screen !== null && gridSize !== undefined && screen.cols > gridSize.cols,
  );
  const isScreenCurrent = useStore(stream.store, state => state.isCurrent);
  const isAlternate = useStore(stream.store, ({ screen }) => screen?.isAlternate ?? false);

  const grid = useRef<TerminalGridHandle>(null);
  const jumpToLive = useCallback(() => grid.current?.jumpToLive(), []);
  const sendKey = useKeySender(tab.id, jumpToLive);
  const scrollProgram = useCallback(
    (lineCount: number) => sendKey({ kind: 'scroll', data: String(lineCount) }),
    [sendKey],
  );
  const textSender = useTextSender(tab.id, stream, jumpToLive);

  const safeWidth = width - insets.left - insets.right;
  const keyRowCount = safeWidth >= terminalSizes.singleKeyRowMinWidth ? 1 : 2;
  const dockHeight = getDockRestingHeight(keyRowCount, insets.bottom);
  const dockPosition = useDockPosition(dockHeight, isDockLifted);
  const gridMargins = {
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: dockHeight,
  };

  return (
    <View style={styles.body}>
      <View style={[styles.gridFrame, gridMargins]}>
        <TerminalGrid
          ref={grid}
          source={stream}
          fontSize={fontSize}
          coveredTop={searchBarHeight + bannerHeight}
          coveredBottom={dockPosition.coveredHeight}
          isWrapToFit={isWrapToFit && isDesktopSized}
          isSearchOpen={isSearchOpen}
          onSearchFocus={() => setKeyboardTarget('search')}
          onSearchClose={onSearchClose}
          onFontSizeChange={setFontSize}
          onGridSizeChange={setGridSize}
          onLinkPress={setLinkUrl}
          onProgramScroll={scrollProgram}
          onPress={Keyboard.dismiss}
        />
        <View style={[styles.statusFrame, { top: searchBarHeight }]}>
          <TerminalStatus
            computer={computer}
            stream={stream}
            onBannerHeightChange={setBannerHeight}
          />
        </View>
      </View>
      <TerminalDock
        tab={tab}
        keyRowCount={keyRowCount}
        position={dockPosition}
        isCompact={Boolean(dockedHeader) && isKeyboardVisible && isDockLifted}
        isDisabled={!computer.online}
        isScreenCurrent={isScreenCurrent}
        sendKey={sendKey}
        textSender={textSender}
        header={dockedHeader}
        onComposerFocus={() => setKeyboardTarget('composer')}
      >
        {isDesktopSized && (
          <DesktopSizeBar
            isWrapToFit={isWrapToFit}
            canWrap={!isAlternate}
            canFit={isScreenCurrent}
            onWrapToggle={() => updateSettings({ wrapToFit: !isWrapToFit })}
            onFit={() => stream.takeSize()}
          />
        )}
      </TerminalDock>
      {linkUrl !== null && (
        <InAppBrowser url={linkUrl} computerName={computer.name} onClose={() => setLinkUrl(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden', backgroundColor: terminalPalette.background },
  gridFrame: { flex: 1 },
  statusFrame: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
