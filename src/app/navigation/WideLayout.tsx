import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useComputers } from '../../api/computers';
import { useSelectedTabs } from '../../api/tabs';
import { ComputerSwitcher } from '../../components/computers/ComputerSwitcher';
import { InsetsOverride } from '../../components/layout/InsetsOverride';
import { IsEmptyStateTopAlignedContext } from '../../components/shared/EmptyState';
import { IconButton } from '../../components/shared/IconButton';
import { ListRow } from '../../components/shared/ListRow';
import { useBackGesture } from '../../hooks/useBackGesture';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { ComputersScreen } from '../../screens/computers/ComputersScreen';
import { DirectoriesScreen } from '../../screens/directories/DirectoriesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { MissingComputerScreen } from '../../screens/tabs/MissingComputerScreen';
import { TabsScreen } from '../../screens/tabs/TabsScreen';
import { TerminalPane } from '../../screens/terminal/TerminalPane';
import { createThemedStyles, sizes, spacing } from '../../theme';
import type { AppLocation, NavigatorProps } from './location';

/** Folders | Tabs | Terminal. With no tab open, the last column holds Computers or Settings. */
export function WideLayout({ location, onLocationChange }: NavigatorProps): ReactElement {
  const { t } = useTranslation(['settings', 'terminal']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { section, tabId } = location;
  const computers = useComputers().data ?? [];
  const tabComputerId = useSelectedTabs(
    tabs => tabs.find(tab => tab.id === tabId)?.computerId ?? null,
  ).data;
  const computer =
    computers.find(({ id }) => id === (location.computerId ?? tabComputerId)) ?? computers[0];

  const updateLocation = (changes: Partial<AppLocation>): void =>
    onLocationChange({ ...location, section: 'Computers', ...changes });
  const openTab = (openedId: string, computerId: string | null): void =>
    updateLocation({ tabId: openedId, computerId });
  const openComputers = (): void =>
    updateLocation({ tabId: null, computerId: computer?.id ?? null });
  const isComputersShown = tabId === null && section !== 'Settings';
  useBackGesture(isComputersShown ? undefined : openComputers);

  const [isTerminalExpanded, setIsTerminalExpanded] = useState(false);
  // A large phone in landscape is wide enough for the columns, but would leave little terminal.
  const isShortWindow = useIsShortWindow();
  const isMainColumnExpanded = isShortWindow || (isTerminalExpanded && tabId !== null);
  const hasSideColumns = isComputersShown || !isMainColumnExpanded;

  function renderMainColumn(): ReactElement {
    if (tabId !== null) {
      return (
        <TerminalPane
          key={tabId}
          tabId={tabId}
          headerAction={
            !isShortWindow && (
              <IconButton
                icon={isTerminalExpanded ? Minimize2 : Maximize2}
                variant="plain"
                label={t(
                  isTerminalExpanded ? 'terminal:header.collapse' : 'terminal:header.expand',
                )}
                onPress={() => setIsTerminalExpanded(!isTerminalExpanded)}
              />
            )
          }
          onBack={openComputers}
          onSelectTab={selectedId => openTab(selectedId, null)}
        />
      );
    }
    return isComputersShown ? (
      <ComputersScreen
        selectedComputerId={computer?.id}
        onOpenComputer={computerId => updateLocation({ computerId })}
        onOpenTab={openTab}
      />
    ) : (
      <SettingsScreen onBack={openComputers} />
    );
  }

  return (
    <IsEmptyStateTopAlignedContext value={!isShortWindow}>
      <View style={styles.columns}>
        {hasSideColumns && (
          <>
            <View
              style={[
                styles.sideColumn,
                { width: sizes.directoriesColumn + insets.left, paddingBottom: insets.bottom },
              ]}
            >
              <InsetsOverride right={0} bottom={0}>
                <DirectoriesScreen isSideColumn onOpenTab={openTab} />
              </InsetsOverride>
              <View style={[styles.footer, { marginLeft: insets.left }]}>
                <ListRow
                  icon={Settings}
                  tone={section === 'Settings' ? 'accent' : 'textMuted'}
                  title={t('title')}
                  onPress={() => updateLocation({ section: 'Settings', tabId: null })}
                />
              </View>
            </View>
            <View style={[styles.sideColumn, { width: sizes.tabsColumn }]}>
              <InsetsOverride left={0} right={0}>
                {computer ? (
                  <TabsScreen
                    key={computer.id}
                    computer={computer}
                    selectedTabId={tabId}
                    arePromptsHidden={isComputersShown}
                    hasConnectionBanner={false}
                    leadingAction={
                      computers.length > 1 && (
                        <ComputerSwitcher
                          computerId={computer.id}
                          onSwitch={computerId => updateLocation({ section, computerId })}
                        />
                      )
                    }
                    onOpenTab={openedId => openTab(openedId, computer.id)}
                  />
                ) : (
                  <MissingComputerScreen reason="none" hasConnectionBanner={false} />
                )}
              </InsetsOverride>
            </View>
          </>
        )}
        <View style={styles.mainColumn}>
          <InsetsOverride left={hasSideColumns ? 0 : insets.left}>
            {renderMainColumn()}
          </InsetsOverride>
        </View>
      </View>
    </IsEmptyStateTopAlignedContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { borderRightColor: colors.cardBorder, borderRightWidth: sizes.border },
  mainColumn: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.md,
    borderTopColor: colors.cardBorder,
    borderTopWidth: sizes.border,
  },
}));
