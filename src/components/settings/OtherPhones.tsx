import type { PhoneSession } from '@roamtab/protocol';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneSessions, useSignOutPhone } from '../../api/account';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { DestructiveActionSheet } from '../shared/DestructiveActionSheet';
import { IconButton } from '../shared/IconButton';
import { ListRow } from '../shared/ListRow';
import { QueryRowGroup } from './QueryRowGroup';

function PhoneRow({ phone }: { phone: PhoneSession }): ReactElement {
  const { t } = useTranslation('settings');
  const { mutateAsync: signOutPhone } = useSignOutPhone();
  const [isConfirming, setIsConfirming] = useState(false);
  const time = useElapsedTime(phone.lastSeenAt).relative;
  const name = phone.deviceName || t('phones.unnamed');
  return (
    <>
      <ListRow
        icon={Smartphone}
        title={name}
        description={t('phones.lastUsed', { time })}
        accessory={
          <IconButton
            icon={LogOut}
            label={t('phones.signOut', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <DestructiveActionSheet
        isOpen={isConfirming}
        title={t('phones.confirmTitle', { name })}
        message={t('phones.confirmMessage')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => signOutPhone(phone.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function OtherPhones(): ReactElement {
  const { t } = useTranslation('settings');

  function renderRows(sessions: PhoneSession[]): ReactNode {
    const phones = sessions.filter(session => !session.isCurrent);
    return phones.length > 0 ? (
      phones.map(phone => <PhoneRow key={phone.id} phone={phone} />)
    ) : (
      <ListRow
        icon={Smartphone}
        tone="textMuted"
        title={t('phones.none')}
        description={t('phones.noneDescription')}
      />
    );
  }

  return (
    <QueryRowGroup
      query={usePhoneSessions()}
      errorTitle={t('phones.loadFailed')}
      renderRows={renderRows}
    />
  );
}
