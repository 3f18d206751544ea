import type { Computer, Tab } from '@roamtab/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayPath } from '../../services/displayPath';
import { IconButton } from '../shared/IconButton';
import { ListRow } from '../shared/ListRow';
import { TabStateChip } from '../shared/TabStateChip';
import { CloseTabSheet } from '../tabs/CloseTabSheet';
import { TabOptionsSheet } from '../tabs/TabOptionsSheet';
import { CompactHeader } from './CompactHeader';
import { TabSwitcher } from './TabSwitcher';

interface TerminalHeaderProps {
  tab: Tab;
  computer: Computer;
  isDocked: boolean;
  extraAction: ReactNode;
  onBack(): void;
  onSelectTab(tabId: string): void;
  onSearch(): void;
}

export function TerminalHeader({
  tab,
  computer,
  isDocked,
  extraAction,
  onBack,
  onSelectTab,
  onSearch,
}: TerminalHeaderProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const [openSheet, setOpenSheet] = useState<'options' | 'close' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <CompactHeader
        isDocked={isDocked}
        title={tab.title}
        detail={`${computer.name} · ${getDisplayPath(tab.cwd, computer.homeDirectory)}`}
        leadingAction={<IconButton icon={ChevronLeft} label={t('common:back')} onPress={onBack} />}
        titleAccessory={<TabStateChip isCompact state={tab.state} isGreyed={!computer.online} />}
        actions={
          <>
            {extraAction}
            <TabSwitcher tabId={tab.id} onSelectTab={onSelectTab} />
            <IconButton
              icon={Ellipsis}
              variant="plain"
              label={t('header.options')}
              onPress={() => setOpenSheet('options')}
            />
          </>
        }
      />
      <TabOptionsSheet
        tab={openSheet === 'options' ? tab : undefined}
        onRequestTabClose={() => setOpenSheet('close')}
        onClose={closeSheet}
      >
        <ListRow
          icon={Search}
          title={t('header.search')}
          onPress={() => {
            closeSheet();
            onSearch();
          }}
        />
      </TabOptionsSheet>
      <CloseTabSheet tab={openSheet === 'close' ? tab : undefined} onClose={closeSheet} />
    </>
  );
}
