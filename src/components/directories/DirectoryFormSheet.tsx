import type { SavedDirectory } from '@roamtab/protocol';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteSavedDirectory } from '../../api/savedDirectories';
import { Button } from '../shared/Button';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';
import { DestructiveActionSheet } from '../shared/DestructiveActionSheet';
import { Sheet } from '../shared/Sheet';
import { DirectoryForm } from './DirectoryForm';

interface DirectoryFormSheetProps {
  isOpen: boolean;
  /** Undefined for a new entry. */
  directory: SavedDirectory | undefined;
  onClose(): void;
}

export function DirectoryFormSheet({
  isOpen,
  directory,
  onClose,
}: DirectoryFormSheetProps): ReactElement {
  const { t } = useTranslation(['directories', 'common']);
  const { mutateAsync: deleteDirectory } = useDeleteSavedDirectory();
  const [isDirty, setIsDirty] = useState(false);
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);
  const closeConfirmation = (): void => setConfirmation(null);
  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t(directory ? 'form.editTitle' : 'form.addTitle')}
        onClose={isDirty ? () => setConfirmation('discard') : onClose}
      >
        <DirectoryForm directory={directory} onDirtyChange={setIsDirty} onSaved={onClose} />
        {directory && (
          <Button
            variant="plain"
            tone="error"
            icon={Trash}
            label={t('delete.action')}
            onPress={() => setConfirmation('delete')}
          />
        )}
      </Sheet>
      <ConfirmationSheet
        isOpen={confirmation === 'discard'}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => {
          closeConfirmation();
          onClose();
        }}
        onClose={closeConfirmation}
      />
      <DestructiveActionSheet
        isOpen={confirmation === 'delete'}
        title={t('delete.title', { label: directory?.label })}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={() => directory && deleteDirectory(directory.id).then(onClose)}
        onClose={closeConfirmation}
      />
    </>
  );
}
