import { type SavedDirectory, zSavedDirectoryRequest } from '@roamtab/protocol';
import { FormikProvider } from 'formik';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useComputers } from '../../api/computers';
import { useSaveDirectory } from '../../api/savedDirectories';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useRetainedValues } from '../../hooks/useRetainedValues';
import { suggestLabel } from '../../services/savedDirectories';
import { Button } from '../shared/Button';
import { ChoiceGroup } from '../shared/ChoiceGroup';
import { FormField } from '../shared/FormField';
import { IconButton } from '../shared/IconButton';
import { InlineError } from '../shared/InlineError';
import { DirectoryBrowserSheet } from './DirectoryBrowserSheet';

interface DirectoryFormProps {
  /** Undefined for a new entry. */
  directory: SavedDirectory | undefined;
  onDirtyChange(isDirty: boolean): void;
  onSaved(): void;
}

export function DirectoryForm({
  directory,
  onDirtyChange,
  onSaved,
}: DirectoryFormProps): ReactElement {
  const { t } = useTranslation(['directories', 'common']);
  const computers = useComputers().data ?? [];
  const { mutateAsync: saveDirectory } = useSaveDirectory();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const pathInput = useRef<TextInput>(null);
  const commandInput = useRef<TextInput>(null);
  const { formik, error, submitForm } = useRequestForm({
    schema: zSavedDirectoryRequest,
    initialValues: {
      computerId: directory?.computerId ?? null,
      label: directory?.label ?? '',
      path: directory?.path ?? '',
      command: directory?.command ?? '',
    },
    normalizeValues: ({ computerId, label, path, command }) => ({
      computerId,
      label: label.trim(),
      path: path.trim(),
      command: command.trim() || null,
    }),
    sendRequest: request => saveDirectory({ ...request, id: directory?.id }).then(onSaved),
  });
  useRetainedValues(formik);
  const { values, dirty } = formik;
  useEffect(() => onDirtyChange(dirty), [dirty, onDirtyChange]);
  const browsableComputer = computers.find(
    ({ id, online }) => online && (values.computerId ?? id) === id,
  );

  return (
    <FormikProvider value={formik}>
      <FormField
        name="label"
        label={t('form.label')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => pathInput.current?.focus()}
      />
      <FormField
        ref={pathInput}
        name="path"
        label={t('form.path')}
        placeholder="~/code/project"
        isMonospace
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => commandInput.current?.focus()}
        accessory={
          browsableComputer && (
            <IconButton
              variant="plain"
              tone="accent"
              icon={FolderSearch}
              label={t('form.browse', { name: browsableComputer.name })}
              onPress={() => setIsBrowsing(true)}
            />
          )
        }
      />
      <FormField
        ref={commandInput}
        name="command"
        label={t('form.command')}
        hint={t('form.commandHint')}
        isMonospace
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ChoiceGroup
        label={t('form.computer')}
        choices={[
          { value: null, label: t('anyComputer') },
          ...computers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={values.computerId}
        onChange={computerId => void formik.setFieldValue('computerId', computerId)}
      />
      <InlineError message={error} />
      <Button label={t('common:save')} isBusy={formik.isSubmitting} onPress={submitForm} />
      {browsableComputer && (
        <DirectoryBrowserSheet
          isOpen={isBrowsing}
          computer={browsableComputer}
          initialPath={values.path}
          chooseLabel={t('browser.choose')}
          onChoose={path =>
            void formik.setValues({ ...values, path, label: values.label || suggestLabel(path) })
          }
          onClose={() => setIsBrowsing(false)}
        />
      )}
    </FormikProvider>
  );
}
