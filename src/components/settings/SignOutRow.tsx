import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/auth';
import { getErrorMessage } from '../../i18n/errorMessage';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';
import { ListRow } from '../shared/ListRow';

/** If the relay cannot be told, the sheet offers to sign out on this phone alone. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { mutate: signOut, isPending, isError, error, reset } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="textMuted"
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('signOut.title')}
        message={t(isError ? 'signOut.localMessage' : 'signOut.message')}
        confirmLabel={t(isError ? 'signOut.anyway' : 'signOut.action')}
        error={isError ? getErrorMessage(error) : undefined}
        isBusy={isPending}
        onConfirm={() => signOut({ isLocalOnly: isError })}
        onClose={() => {
          setIsConfirming(false);
          reset();
        }}
      />
    </>
  );
}
