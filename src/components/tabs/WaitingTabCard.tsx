import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTabMute } from '../../hooks/useTabMute';
import { IconButton } from '../shared/IconButton';
import { TabCard, type TabCardProps } from './TabCard';

/** A tab in the list of all computers' waiting tabs. */
export function WaitingTabCard(
  props: Pick<TabCardProps, 'tab' | 'computer' | 'onOpen'>,
): ReactElement {
  const { t } = useTranslation('tabs');
  const toggleMute = useTabMute();
  const { tab } = props;
  return (
    <TabCard
      {...props}
      hasComputerName
      accessory={
        <IconButton
          variant="plain"
          tone="textMuted"
          icon={tab.isMuted ? BellOff : Bell}
          label={t(tab.isMuted ? 'unmute' : 'mute')}
          onPress={() => toggleMute(tab)}
        />
      }
    />
  );
}
