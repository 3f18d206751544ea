import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLockSetting } from '../../hooks/useLockSetting';
import { SwitchRow } from './SwitchRow';

export function LockRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { isAvailable, isEnabled, setEnabled } = useLockSetting();
  return (
    <SwitchRow
      icon={Lock}
      title={t('lock.title')}
      description={t(isAvailable ? 'lock.description' : 'lock.unavailable')}
      isOn={isEnabled}
      isDisabled={!isAvailable}
      onChange={setEnabled}
    />
  );
}
