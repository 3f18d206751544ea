import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useComputers } from '../../api/computers';
import { useSelectedTabs } from '../../api/tabs';
import { ComputerCard } from '../../components/computers/ComputerCard';
import { InstallHint } from '../../components/computers/InstallHint';
import { Page } from '../../components/layout/Page';
import { QueryList } from '../../components/layout/QueryList';
import { IconButton } from '../../components/shared/IconButton';
import { SectionCaption } from '../../components/shared/SectionCaption';
import { WaitingTabCard } from '../../components/tabs/WaitingTabCard';
import { useWaitingTabs } from '../../hooks/useWaitingTabs';
import { openForm } from '../../store/formStore';

interface ComputersScreenProps {
  /** The computer whose tabs are shown beside this screen. */
  selectedComputerId?: string;
  onOpenComputer(computerId: string): void;
  onOpenTab(tabId: string, computerId: string): void;
}

export function ComputersScreen({
  selectedComputerId,
  onOpenComputer,
  onOpenTab,
}: ComputersScreenProps): ReactElement {
  const { t } = useTranslation('computers');
  const computersQuery = useComputers();
  // Selected down to a count, so that a tab's activity does not render the list again.
  const tabsQuery = useSelectedTabs(tabs => tabs.length);
  const waitingTabs = useWaitingTabs();
  const addComputer = (): void => openForm({ kind: 'addComputer' });
  const computers = computersQuery.data ?? [];
  const onlineCount = computers.filter(computer => computer.online).length;

  const waitingRows = waitingTabs.flatMap(tab => {
    const computer = computers.find(({ id }) => id === tab.computerId);
    return computer ? (
      <WaitingTabCard
        key={tab.id}
        tab={tab}
        computer={computer}
        onOpen={() => onOpenTab(tab.id, computer.id)}
      />
    ) : (
      []
    );
  });
  const computerRows = computers.map(computer => (
    <ComputerCard
      key={computer.id}
      computer={computer}
      isSelected={computer.id === selectedComputerId}
      onPress={() => onOpenComputer(computer.id)}
    />
  ));
  const rows =
    waitingRows.length === 0
      ? computerRows
      : [
          <SectionCaption key="waiting" title={t('needsYou')} tone="waiting" />,
          ...waitingRows,
          <SectionCaption key="computers" title={t('yourComputers')} />,
          ...computerRows,
        ];

  return (
    <Page
      title={t('title')}
      caption={
        computers.length > 0
          ? t('onlineCount', { online: onlineCount, total: computers.length })
          : t('caption')
      }
      actions={
        <IconButton icon={Plus} variant="filled" label={t('add.title')} onPress={addComputer} />
      }
    >
      <QueryList
        queries={[computersQuery, tabsQuery]}
        rows={rows}
        emptyState={<InstallHint onEnterCode={addComputer} />}
        errorTitle={t('loadFailed')}
      />
    </Page>
  );
}
