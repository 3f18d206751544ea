import type { Computer } from '@roamtab/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWaitingTabs } from '../../hooks/useWaitingTabs';
import { Chip } from '../shared/Chip';
import { ListRow } from '../shared/ListRow';
import { Sheet, type SheetProps } from '../shared/Sheet';
import { OS_ICONS } from './osIcons';

interface ComputerChooserSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  computers: Computer[];
  onChoose(computer: Computer): void;
}

export function ComputerChooserSheet({
  computers,
  onChoose,
  ...sheetProps
}: ComputerChooserSheetProps): ReactElement {
  const { t } = useTranslation('computers');
  const waitingTabs = useWaitingTabs();

  function renderRow(computer: Computer): ReactElement {
    const count = waitingTabs.filter(tab => tab.computerId === computer.id).length;
    return (
      <ListRow
        key={computer.id}
        icon={OS_ICONS[computer.os]}
        tone={computer.online ? 'accent' : 'textMuted'}
        title={computer.name}
        description={`${t(`os.${computer.os}`)} · ${t(computer.online ? 'online' : 'offline')}`}
        accessory={count > 0 && <Chip tone="waiting" label={t('waitingCount', { count })} />}
        onPress={() => {
          sheetProps.onClose();
          onChoose(computer);
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps}>
      <View>{computers.map(renderRow)}</View>
    </Sheet>
  );
}
