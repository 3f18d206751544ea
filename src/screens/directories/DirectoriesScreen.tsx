import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedDirectories } from '../../api/savedDirectories';
import { DirectoryList } from '../../components/directories/DirectoryList';
import { Page } from '../../components/layout/Page';
import { Button } from '../../components/shared/Button';
import { IconButton } from '../../components/shared/IconButton';
import { openForm } from '../../store/formStore';

interface DirectoriesScreenProps {
  /** True as the wide layout's first column. */
  isSideColumn?: boolean;
  onOpenTab(tabId: string, computerId: string): void;
}

export function DirectoriesScreen({
  isSideColumn = false,
  onOpenTab,
}: DirectoriesScreenProps): ReactElement {
  const { t } = useTranslation(['directories', 'common']);
  const count = useSavedDirectories().data?.length ?? 0;
  const [isReordering, setIsReordering] = useState(false);
  const addDirectory = (): void => openForm({ kind: 'directory' });

  const actions = isReordering ? (
    <Button variant="plain" label={t('common:done')} onPress={() => setIsReordering(false)} />
  ) : (
    <>
      {count > 1 && (
        <IconButton icon={ArrowUpDown} label={t('reorder')} onPress={() => setIsReordering(true)} />
      )}
      <IconButton icon={Plus} variant="filled" label={t('add')} onPress={addDirectory} />
    </>
  );
  return (
    <Page
      title={t('title')}
      caption={count > 0 ? t('savedCount', { count }) : t('caption')}
      actions={actions}
      hasConnectionBanner={!isSideColumn}
    >
      <DirectoryList
        isReordering={isReordering}
        isCompact={isSideColumn}
        onAdd={addDirectory}
        onEdit={directory => openForm({ kind: 'directory', directory })}
        onOpenTab={onOpenTab}
      />
    </Page>
  );
}
