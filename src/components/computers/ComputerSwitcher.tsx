import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComputers } from '../../api/computers';
import { useWaitingTabs } from '../../hooks/useWaitingTabs';
import { IconButton } from '../shared/IconButton';
import { ComputerChooserSheet } from './ComputerChooserSheet';

interface ComputerSwitcherProps {
  computerId: string;
  onSwitch(computerId: string): void;
}

/** A button whose badge counts the tabs that wait on the other computers. */
export function ComputerSwitcher({ computerId, onSwitch }: ComputerSwitcherProps): ReactElement {
  const { t } = useTranslation('computers');
  const computers = useComputers().data ?? [];
  const waitingCount = useWaitingTabs().filter(tab => tab.computerId !== computerId).length;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ChevronsUpDown}
        label={
          waitingCount > 0
            ? `${t('switch')}, ${t('waitingCount', { count: waitingCount })}`
            : t('switch')
        }
        badgeCount={waitingCount}
        onPress={() => setIsOpen(true)}
      />
      <ComputerChooserSheet
        isOpen={isOpen}
        title={t('switch')}
        computers={computers}
        onChoose={computer => onSwitch(computer.id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
