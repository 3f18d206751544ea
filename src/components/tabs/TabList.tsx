import type { Computer } from '@roamtab/protocol';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComputers } from '../../api/computers';
import { useSelectedTabs } from '../../api/tabs';
import { sortTabs } from '../../services/tabOrder';
import { QueryList } from '../layout/QueryList';
import { Banner } from '../shared/Banner';
import { EmptyState } from '../shared/EmptyState';
import { CloseTabSheet } from './CloseTabSheet';
import { SwipeableTabCard } from './SwipeableTabCard';
import { TabOptionsSheet } from './TabOptionsSheet';

export interface TabListProps {
  computer: Computer;
  /** The tab that is open beside the list. */
  selectedTabId?: string | null;
  /** True if the screen beside the list already shows the prompts. */
  arePromptsHidden?: boolean;
  onOpenTab(tabId: string): void;
  onAddTab(): void;
}

export function TabList({
  computer,
  selectedTabId,
  arePromptsHidden = false,
  onOpenTab,
  onAddTab,
}: TabListProps): ReactElement {
  const { t } = useTranslation('tabs');
  const computersQuery = useComputers();
  const tabsQuery = useSelectedTabs(tabs =>
    sortTabs(tabs.filter(tab => tab.computerId === computer.id)),
  );
  const [sheet, setSheet] = useState<{ kind: 'options' | 'close'; tabId: string } | null>(null);
  const tabs = tabsQuery.data ?? [];
  // Looked up on each render, so that a sheet closes when its tab does.
  const sheetTab = tabs.find(tab => tab.id === sheet?.tabId);

  const rows = tabs.map(tab => (
    <SwipeableTabCard
      key={tab.id}
      tab={tab}
      computer={computer}
      isSelected={tab.id === selectedTabId}
      isPromptHidden={arePromptsHidden || tab.id === selectedTabId}
      onOpen={() => onOpenTab(tab.id)}
      onShowOptions={() => setSheet({ kind: 'options', tabId: tab.id })}
      onRequestClose={() => setSheet({ kind: 'close', tabId: tab.id })}
    />
  ));
  if (!computer.online && rows.length > 0) {
    rows.unshift(<Banner key="offline" icon={CloudOff} tone="textMuted" message={t('offline')} />);
  }
  const emptyState = computer.online ? (
    <EmptyState
      icon={SquareTerminal}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: Plus, onPress: onAddTab }}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      tone="textMuted"
      title={t('empty.offlineTitle')}
      message={t('empty.offlineMessage')}
    />
  );

  return (
    <>
      <QueryList
        queries={[computersQuery, tabsQuery]}
        rows={rows}
        emptyState={emptyState}
        errorTitle={t('loadFailed')}
      />
      <TabOptionsSheet
        tab={sheet?.kind === 'options' ? sheetTab : undefined}
        onRequestTabClose={tab => setSheet({ kind: 'close', tabId: tab.id })}
        onClose={() => setSheet(null)}
      />
      <CloseTabSheet
        tab={sheet?.kind === 'close' ? sheetTab : undefined}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
