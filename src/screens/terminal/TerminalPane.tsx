import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useComputer } from '../../api/computers';
import { useTab } from '../../api/tabs';
import { TerminalBody } from '../../components/terminal/TerminalBody';
import { TerminalHeader } from '../../components/terminal/TerminalHeader';
import { useTheme } from '../../theme';
import { MissingTabPane } from './MissingTabPane';

interface TerminalPaneProps {
  tabId: string;
  onBack(): void;
  onSelectTab(tabId: string): void;
}

/** The Terminal screen, in the stack or as the wide layout's last column. Key it by `tabId`. */
export function TerminalPane({ tabId, onBack, onSelectTab }: TerminalPaneProps): ReactElement {
  const { colors } = useTheme();
  const tab = useTab(tabId).data;
  const computer = useComputer(tab?.computerId);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  // The width decides the keypad's rows and so the grid's height: the body waits for it.
  const [width, setWidth] = useState<number>();
  return (
    <View
      testID="terminal-pane"
      onLayout={event => setWidth(Math.round(event.nativeEvent.layout.width))}
      style={{ flex: 1, backgroundColor: colors.page }}
    >
      {tab && computer ? (
        <>
          <TerminalHeader
            tab={tab}
            computer={computer}
            onBack={onBack}
            onSelectTab={onSelectTab}
            onSearch={() => setIsSearchOpen(true)}
          />
          {width !== undefined && (
            <TerminalBody
              tab={tab}
              computer={computer}
              width={width}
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
