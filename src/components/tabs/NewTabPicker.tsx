import type { Computer } from '@roamtab/protocol';
import Folder from 'lucide-react-native/icons/folder';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import House from 'lucide-react-native/icons/house';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSavedDirectories } from '../../api/savedDirectories';
import { useTabLauncher } from '../../hooks/useTabLauncher';
import { getErrorMessage } from '../../i18n/errorMessage';
import { filterByComputer } from '../../services/savedDirectories';
import { DirectoryBrowserSheet } from '../directories/DirectoryBrowserSheet';
import { InlineError } from '../shared/InlineError';
import { ListRow } from '../shared/ListRow';
import { Spinner } from '../shared/Spinner';

const HOME_ID = 'home';
const BROWSED_ID = 'browsed';

interface NewTabPickerProps {
  computer: Computer;
  onOpened(tabId: string): void;
}

/** The directories in which a new tab can open: home, the saved ones, or any other. */
export function NewTabPicker({ computer, onOpened }: NewTabPickerProps): ReactElement {
  const { t } = useTranslation('tabs');
  const savedDirectories = useSavedDirectories();
  const { pendingId, failure, launchTab } = useTabLauncher(onOpened);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const targets = [
    { id: HOME_ID, label: t('new.home'), path: '~', command: null },
    ...filterByComputer(savedDirectories.data ?? [], computer.id),
  ];
  const loadError = savedDirectories.isLoadingError
    ? getErrorMessage(savedDirectories.error)
    : undefined;
  return (
    <>
      <InlineError message={failure?.message ?? loadError} />
      <FlatList
        data={targets}
        renderItem={({ item }) => (
          <ListRow
            icon={item.id === HOME_ID ? House : Folder}
            title={item.label}
            description={item.command ? `${item.path} · ${item.command}` : item.path}
            isPath
            accessory={pendingId === item.id && <Spinner />}
            onPress={() => launchTab(computer, item)}
          />
        )}
        ListFooterComponent={
          <ListRow
            icon={FolderSearch}
            title={t('new.browse')}
            accessory={pendingId === BROWSED_ID && <Spinner />}
            onPress={() => setIsBrowsing(true)}
          />
        }
      />
      <DirectoryBrowserSheet
        isOpen={isBrowsing}
        computer={computer}
        chooseLabel={t('new.openHere')}
        onChoose={path => launchTab(computer, { id: BROWSED_ID, path })}
        onClose={() => setIsBrowsing(false)}
      />
    </>
  );
}
