import type { Computer, SavedDirectory } from '@roamtab/protocol';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComputers } from '../../api/computers';
import { useReorderSavedDirectories, useSavedDirectories } from '../../api/savedDirectories';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useTabLauncher } from '../../hooks/useTabLauncher';
import {
  type DirectoryGroup,
  groupByComputer,
  swapDirectories,
} from '../../services/savedDirectories';
import { ComputerChooserSheet } from '../computers/ComputerChooserSheet';
import { OnlineStatus } from '../computers/OnlineStatus';
import { QueryList } from '../layout/QueryList';
import { EmptyState } from '../shared/EmptyState';
import { IconButton } from '../shared/IconButton';
import { SectionCaption } from '../shared/SectionCaption';
import { DirectoryCard } from './DirectoryCard';
import { ReorderButtons } from './ReorderButtons';

interface DirectoryListProps {
  isReordering: boolean;
  isCompact: boolean;
  onAdd(): void;
  onEdit(directory: SavedDirectory): void;
  onOpenTab(tabId: string, computerId: string): void;
}

export function DirectoryList({
  isReordering,
  isCompact,
  onAdd,
  onEdit,
  onOpenTab,
}: DirectoryListProps): ReactElement {
  const { t } = useTranslation(['directories', 'computers']);
  const directoriesQuery = useSavedDirectories();
  const computersQuery = useComputers();
  const { mutateAsync: reorderDirectories } = useReorderSavedDirectories();
  const { pendingId, failure, launchTab } = useTabLauncher(onOpenTab);
  const [directoryToOpen, setDirectoryToOpen] = useState<SavedDirectory | null>(null);
  const directories = directoriesQuery.data ?? [];
  const computers = computersQuery.data ?? [];

  function openDirectory(
    directory: SavedDirectory,
    [computer, ...otherComputers]: Computer[],
  ): void {
    if (otherComputers.length > 0) {
      setDirectoryToOpen(directory);
    } else if (computer) {
      launchTab(computer, directory);
    }
  }

  function renderAccessory(
    directory: SavedDirectory,
    index: number,
    siblings: SavedDirectory[],
  ): ReactElement {
    const { label } = directory;
    return isReordering ? (
      <ReorderButtons
        label={label}
        previous={siblings[index - 1]}
        next={siblings[index + 1]}
        onSwap={neighbor =>
          reorderDirectories(swapDirectories(directories, directory, neighbor)).catch(
            showErrorToast,
          )
        }
      />
    ) : (
      <IconButton
        variant="plain"
        tone="textMuted"
        icon={Pencil}
        label={t('edit', { label })}
        onPress={() => onEdit(directory)}
      />
    );
  }

  function renderGroup({
    computer,
    onlineComputers,
    directories: siblings,
  }: DirectoryGroup): ReactElement[] {
    const isOffline = onlineComputers.length === 0;
    return [
      <SectionCaption
        key={computer?.id ?? 'any'}
        title={computer?.name ?? t('anyComputer')}
        accessory={
          isOffline && (
            <OnlineStatus
              isOnline={false}
              label={t(computer ? 'computers:offline' : 'noneOnline')}
            />
          )
        }
      />,
      ...siblings.map((directory, index) => (
        <DirectoryCard
          key={directory.id}
          directory={directory}
          isCompact={isCompact}
          isOffline={isOffline}
          isOpening={pendingId === directory.id}
          // Editing an entry replaces its object, which clears the error.
          error={failure?.target === directory ? failure.message : undefined}
          accessory={renderAccessory(directory, index, siblings)}
          onOpen={isReordering ? undefined : () => openDirectory(directory, onlineComputers)}
        />
      )),
    ];
  }

  return (
    <>
      <QueryList
        queries={[directoriesQuery, computersQuery]}
        rows={groupByComputer(directories, computers).flatMap(renderGroup)}
        emptyState={
          <EmptyState
            icon={FolderPlus}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: onAdd }}
          />
        }
        errorTitle={t('loadFailed')}
      />
      <ComputerChooserSheet
        isOpen={directoryToOpen !== null}
        title={t('chooseComputer', { label: directoryToOpen?.label })}
        computers={computers.filter(computer => computer.online)}
        onChoose={computer => directoryToOpen && launchTab(computer, directoryToOpen)}
        onClose={() => setDirectoryToOpen(null)}
      />
    </>
  );
}
