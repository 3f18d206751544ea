import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useComputer } from '../api/computers';
import { AddComputerForm } from '../components/computers/AddComputerForm';
import { ComputerOptionsSheet } from '../components/computers/ComputerOptionsSheet';
import { DirectoryFormSheet } from '../components/directories/DirectoryFormSheet';
import { Sheet } from '../components/shared/Sheet';
import { closeForm, useFormStore } from '../store/formStore';

/** The sheets that take typed text. They are outside the navigator, which rotation can replace. */
export function FormSheets({ onComputerRemoved }: { onComputerRemoved(): void }): ReactElement {
  const { t } = useTranslation('computers');
  const target = useFormStore(state => (state.isOpen ? state.target : null));
  const computer = useComputer(target?.kind === 'computer' ? target.computerId : undefined);
  return (
    <>
      <Sheet isOpen={target?.kind === 'addComputer'} title={t('add.title')} onClose={closeForm}>
        <AddComputerForm onAdded={closeForm} />
      </Sheet>
      <ComputerOptionsSheet computer={computer} onRemoved={onComputerRemoved} onClose={closeForm} />
      <DirectoryFormSheet
        isOpen={target?.kind === 'directory'}
        directory={target?.kind === 'directory' ? target.directory : undefined}
        onClose={closeForm}
      />
    </>
  );
}
