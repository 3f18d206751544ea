import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/account';
import { getErrorMessage } from '../../i18n/errorMessage';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { InlineError } from '../shared/InlineError';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';
import { TextField, VERBATIM_INPUT_PROPS } from '../shared/TextField';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAccountForm(): ReactElement {
  const { t } = useTranslation('settings');
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const [typedWord, setTypedWord] = useState('');
  return (
    <>
      <AppText>{t('deleteAccount.message')}</AppText>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label={t('deleteAccount.field', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        isMonospace
        value={typedWord}
        onChangeText={setTypedWord}
      />
      <InlineError message={error ? getErrorMessage(error) : undefined} />
      <Button
        variant="destructive"
        label={t('deleteAccount.confirm')}
        isDisabled={typedWord.normalize('NFKC').trim() !== CONFIRMATION_WORD}
        isBusy={isPending}
        onPress={() => deleteAccount()}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        tone="error"
        title={t('deleteAccount.action')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('deleteAccount.title')} onClose={() => setIsOpen(false)}>
        <DeleteAccountForm />
      </Sheet>
    </>
  );
}
