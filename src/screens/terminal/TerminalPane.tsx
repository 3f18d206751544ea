import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useComputer } from '../../api/computers';
import { useTab } from '../../api/tabs';
import { TerminalBody } from '../../components/terminal/TerminalBody';
import { TerminalHeader } from '../../components/terminal/TerminalHeader';
import { sizes, terminalSizes, useTheme } from '../../theme';
import { MissingTabPane } from './MissingTabPane';

interface TerminalPaneProps {
  tabId: string;
  /** An additional button in the header. */
  headerAction?: ReactNode;
  onBack(): void;
  onSelectTab(tabId: string): void;
}

/** The Terminal screen, in the stack or as the wide layout's last column. Key it by `tabId`. */
export function TerminalPane({
  tabId,
  headerAction,
  onBack,
  onSelectTab,
}: TerminalPaneProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tab = useTab(tabId).data;
  const computer = useComputer(tab?.computerId);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  // The pane's size decides the keypad's rows and so the grid's height: the body waits for it.
  const [layout, setLayout] = useState<LayoutRectangle>();
  // On a phone in landscape, a header above the grid would take a quarter of its rows.
  const isHeaderDocked =
    layout !== undefined &&
    layout.height < sizes.wideLayoutMinHeight &&
    layout.width >= terminalSizes.singleKeyRowMinWidth;
  const header = tab && computer && (
    <TerminalHeader
      tab={tab}
      computer={computer}
      isDocked={isHeaderDocked}
      extraAction={headerAction}
      onBack={onBack}
      onSelectTab={onSelectTab}
      onSearch={() => setIsSearchOpen(true)}
    />
  );
  return (
    <View
      testID="terminal-pane"
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={{ flex: 1, backgroundColor: colors.page }}
    >
      {tab && computer ? (
        <>
          {isHeaderDocked ? <View style={{ height: insets.top }} /> : header}
          {layout && (
            <TerminalBody
              tab={tab}
              computer={computer}
              width={Math.round(layout.width)}
              dockedHeader={isHeaderDocked && header}
              isSearchOpen={isSearchOpen}
              onSearchClose={() => setIsSearchOpen(false)}
            />
          )}
        </>
      ) : (
        <MissingTabPane onBack={onBack} />
      )}
    </View>
  );
}
