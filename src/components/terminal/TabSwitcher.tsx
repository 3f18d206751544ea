import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useComputers } from '../../api/computers';
import { useTabs } from '../../api/tabs';
import { useWaitingTabs } from '../../hooks/useWaitingTabs';
import { sortTabs } from '../../services/tabOrder';
import { spacing } from '../../theme';
import { IconButton } from '../shared/IconButton';
import { Sheet } from '../shared/Sheet';
import { TabCard } from '../tabs/TabCard';

interface TabSwitcherProps {
  /** The tab on screen. */
  tabId: string;
  onSelectTab(tabId: string): void;
}

function OnlineTabList({ tabId, onSelectTab }: TabSwitcherProps): ReactElement {
  const computers = useComputers().data ?? [];
  const computersById = new Map(computers.map(computer => [computer.id, computer]));
  const entries = sortTabs(useTabs().data ?? []).flatMap(tab => {
    const computer = computersById.get(tab.computerId);
    return computer && (computer.online || tab.id === tabId) ? [{ tab, computer }] : [];
  });
  return (
    <FlatList
      data={entries}
      keyExtractor={({ tab }) => tab.id}
      contentContainerStyle={styles.list}
      renderItem={({ item: { tab, computer } }) => (
        <TabCard
          tab={tab}
          computer={computer}
          hasComputerName={computers.length > 1}
          isSelected={tab.id === tabId}
          isPromptHidden={tab.id === tabId}
          onOpen={() => onSelectTab(tab.id)}
        />
      )}
    />
  );
}

/** The header's button, with the count of other waiting tabs, and its sheet. */
export function TabSwitcher({ tabId, onSelectTab }: TabSwitcherProps): ReactElement {
  const { t } = useTranslation('terminal');
  const [isOpen, setIsOpen] = useState(false);
  const waitingCount = useWaitingTabs().filter(tab => tab.id !== tabId).length;
  return (
    <>
      <IconButton
        icon={Layers}
        variant="plain"
        label={
          waitingCount > 0
            ? t('header.switchTabWaiting', { count: waitingCount })
            : t('header.switchTab')
        }
        badgeCount={waitingCount}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        isScrollable={false}
        title={t('switcher.title')}
        onClose={() => setIsOpen(false)}
      >
        <OnlineTabList
          tabId={tabId}
          onSelectTab={selectedTabId => {
            setIsOpen(false);
            onSelectTab(selectedTabId);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
