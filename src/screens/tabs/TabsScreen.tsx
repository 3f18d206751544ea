import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, type PageProps } from '../../components/layout/Page';
import { IconButton } from '../../components/shared/IconButton';
import { Sheet } from '../../components/shared/Sheet';
import { NewTabPicker } from '../../components/tabs/NewTabPicker';
import { TabList, type TabListProps } from '../../components/tabs/TabList';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { openForm } from '../../store/formStore';

type TabsScreenProps = Omit<TabListProps, 'onAddTab'> &
  Pick<PageProps, 'onBack' | 'leadingAction' | 'hasConnectionBanner'>;

export function TabsScreen({
  onBack,
  leadingAction,
  hasConnectionBanner,
  ...listProps
}: TabsScreenProps): ReactElement {
  const { t } = useTranslation(['tabs', 'computers']);
  const { computer, onOpenTab } = listProps;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lastSeen = useElapsedTime(computer.lastSeenAt).relative;
  const closePicker = (): void => setIsPickerOpen(false);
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
            onPress={() => openForm({ kind: 'computer', computerId: computer.id })}
          />
          <IconButton
            icon={Plus}
            variant="filled"
            label={t('new.title')}
            isDisabled={!computer.online}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      }
    >
      <TabList {...listProps} onAddTab={() => setIsPickerOpen(true)} />
      <Sheet
        isOpen={isPickerOpen}
        title={t('new.title')}
        isScrollable={false}
        onClose={closePicker}
      >
        <NewTabPicker
          computer={computer}
          onOpened={tabId => {
            closePicker();
            onOpenTab(tabId);
          }}
        />
      </Sheet>
    </Page>
  );
}
