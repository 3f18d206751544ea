import { type PendingComputer, zUserCodeRequest } from '@roamtab/protocol';
import { FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApproveDeviceCode, useLookUpDeviceCode } from '../../api/computers';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useRetainedValues } from '../../hooks/useRetainedValues';
import { getErrorMessage } from '../../i18n/errorMessage';
import { getLoginCommand } from '../../services/agentCommands';
import { useServices } from '../../services/services';
import { showToast } from '../../store/toastStore';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { FormField } from '../shared/FormField';
import { InlineError } from '../shared/InlineError';
import { ListRow } from '../shared/ListRow';
import { CommandStep } from './CommandStep';
import { OS_ICONS } from './osIcons';

type Candidate = PendingComputer & { userCode: string };

function CodeStep({ onFound }: { onFound(candidate: Candidate): void }): ReactElement {
  const { t } = useTranslation('computers');
  const { relayUrl } = useServices();
  const { mutateAsync: lookUpCode } = useLookUpDeviceCode();
  const { formik, error, submitForm } = useRequestForm({
    schema: zUserCodeRequest,
    initialValues: { userCode: '' },
    normalizeValues: ({ userCode }) => ({ userCode: userCode.trim() }),
    sendRequest: async ({ userCode }) => onFound({ ...(await lookUpCode(userCode)), userCode }),
  });
  useRetainedValues(formik);
  return (
    <FormikProvider value={formik}>
      <CommandStep description={t('add.message')} command={getLoginCommand(relayUrl)} />
      <FormField
        name="userCode"
        label={t('add.code')}
        placeholder="XXXX-XXXX"
        isMonospace
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <InlineError message={error} />
      <Button label={t('add.continue')} isBusy={formik.isSubmitting} onPress={submitForm} />
    </FormikProvider>
  );
}

function ApprovalStep({
  candidate,
  onApproved,
}: {
  candidate: Candidate;
  onApproved(): void;
}): ReactElement {
  const { t } = useTranslation('computers');
  const { mutate: approveCode, isPending, error } = useApproveDeviceCode();
  const { name, os, userCode } = candidate;

  function handleSuccess(): void {
    showToast(t('add.approved', { name }));
    onApproved();
  }

  return (
    <>
      <ListRow icon={OS_ICONS[os]} title={name} description={t(`os.${os}`)} />
      <AppText>{t('add.warning')}</AppText>
      <InlineError message={error ? getErrorMessage(error) : undefined} />
      <Button
        label={t('add.approve')}
        isBusy={isPending}
        onPress={() => approveCode(userCode, { onSuccess: handleSuccess })}
      />
    </>
  );
}

/** Signs a computer in by the code of `roamtab login`, naming the computer before the user approves. */
export function AddComputerForm({ onAdded }: { onAdded(): void }): ReactElement {
  const [candidate, setCandidate] = useState<Candidate | null>(null);
  return candidate ? (
    <ApprovalStep candidate={candidate} onApproved={onAdded} />
  ) : (
    <CodeStep onFound={setCandidate} />
  );
}
