import { type Computer, zRenameComputerRequest } from '@roamtab/protocol';
import { FormikProvider } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveComputer, useRenameComputer } from '../../api/computers';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useRetainedValues } from '../../hooks/useRetainedValues';
import { Button } from '../shared/Button';
import { DestructiveActionSheet } from '../shared/DestructiveActionSheet';
import { FormField } from '../shared/FormField';
import { InlineError } from '../shared/InlineError';
import { Sheet } from '../shared/Sheet';

function RenameForm({
  computer,
  onRenamed,
}: {
  computer: Computer;
  onRenamed(): void;
}): ReactElement {
  const { t } = useTranslation('computers');
  const { mutateAsync: renameComputer } = useRenameComputer();
  const { formik, error, submitForm } = useRequestForm({
    schema: zRenameComputerRequest,
    initialValues: { name: computer.name },
    normalizeValues: ({ name }) => ({ name: name.trim() }),
    sendRequest: ({ name }) => renameComputer({ id: computer.id, name }).then(onRenamed),
  });
  useRetainedValues(formik);
  return (
    <FormikProvider value={formik}>
      <FormField
        name="name"
        label={t('rename.name')}
        hint={t('agentVersion', { os: t(`os.${computer.os}`), version: computer.agentVersion })}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <InlineError message={error} />
      <Button label={t('rename.submit')} isBusy={formik.isSubmitting} onPress={submitForm} />
    </FormikProvider>
  );
}

interface ComputerOptionsSheetProps {
  /** The sheet is open while this is defined. */
  computer: Computer | undefined;
  onRemoved(): void;
  onClose(): void;
}

export function ComputerOptionsSheet({
  computer,
  onRemoved,
  onClose,
}: ComputerOptionsSheetProps): ReactElement {
  const { t } = useTranslation('computers');
  const { mutateAsync: removeComputer } = useRemoveComputer();
  const [computerToRemove, setComputerToRemove] = useState<Computer>();
  return (
    <>
      <Sheet isOpen={computer !== undefined} title={t('options')} onClose={onClose}>
        {computer && <RenameForm computer={computer} onRenamed={onClose} />}
        <Button
          variant="plain"
          tone="error"
          icon={Trash}
          label={t('remove.action')}
          onPress={() => {
            onClose();
            setComputerToRemove(computer);
          }}
        />
      </Sheet>
      <DestructiveActionSheet
        isOpen={computerToRemove !== undefined}
        title={t('remove.title', { name: computerToRemove?.name })}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        onConfirm={() => computerToRemove && removeComputer(computerToRemove.id).then(onRemoved)}
        onClose={() => setComputerToRemove(undefined)}
      />
    </>
  );
}
