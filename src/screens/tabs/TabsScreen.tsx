import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComputerOptionsSheet } from '../../components/computers/ComputerOptionsSheet';
import { Page, type PageProps } from '../../components/layout/Page';
import { IconButton } from '../../components/shared/IconButton';
import { Sheet } from '../../components/shared/Sheet';
import { NewTabPicker } from '../../components/tabs/NewTabPicker';
import { TabList, type TabListProps } from '../../components/tabs/TabList';
import { useElapsedTime } from '../../hooks/useElapsedTime';

interface TabsScreenProps
  extends
    Omit<TabListProps, 'onAddTab'>,
    Pick<PageProps, 'onBack' | 'leadingAction' | 'hasConnectionBanner'> {
  onComputerRemoved(): void;
}

export function TabsScreen({
  onBack,
  leadingAction,
  hasConnectionBanner,
  onComputerRemoved,
  ...listProps
}: TabsScreenProps): ReactElement {
  const { t } = useTranslation(['tabs', 'computers']);
  const { computer, onOpenTab } = listProps;
  const [sheet, setSheet] = useState<'newTab' | 'options' | null>(null);
  const lastSeen = useElapsedTime(computer.lastSeenAt).relative;
  const closeSheet = (): void => setSheet(null);
  return (
    <Page
      title={computer.name}
      caption={
        computer.online
          ? `${t(`computers:os.${computer.os}`)} · ${t('computers:online')}`
          : t('computers:lastSeen', { time: lastSeen })
      }
      onBack={onBack}
      leadingAction={leadingAction}
      hasConnectionBanner={hasConnectionBanner}
      actions={
        <>
          <IconButton
            icon={Ellipsis}
            label={t('computers:options')}
            onPress={() => setSheet('options')}
          />
          <IconButton
            icon={Plus}
            variant="filled"
            label={t('new.title')}
            isDisabled={!computer.online}
            onPress={() => setSheet('newTab')}
          />
        </>
      }
    >
      <TabList {...listProps} onAddTab={() => setSheet('newTab')} />
      <Sheet
        isOpen={sheet === 'newTab'}
        title={t('new.title')}
        isScrollable={false}
        onClose={closeSheet}
      >
        <NewTabPicker
          computer={computer}
          onOpened={tabId => {
            closeSheet();
            onOpenTab(tabId);
          }}
        />
      </Sheet>
      <ComputerOptionsSheet
        isOpen={sheet === 'options'}
        computer={computer}
        onRemoved={onComputerRemoved}
        onClose={closeSheet}
      />
    </Page>
  );
}
