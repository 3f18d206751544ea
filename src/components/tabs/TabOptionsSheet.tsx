import type { Tab } from '@roamtab/protocol';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useComputer } from '../../api/computers';
import { useSaveTabDirectory } from '../../hooks/useSaveTabDirectory';
import { useTabMute } from '../../hooks/useTabMute';
import { getDisplayPath } from '../../services/displayPath';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';

interface TabOptionsSheetProps {
  /** The sheet is open while this is defined. */
  tab: Tab | undefined;
  onRequestTabClose(tab: Tab): void;
  onClose(): void;
  /** Further rows, shown first. */
  children?: ReactNode;
}

export function TabOptionsSheet({
  tab,
  onRequestTabClose,
  onClose,
  children,
}: TabOptionsSheetProps): ReactElement {
  const { t } = useTranslation(['tabs', 'directories']);
  const homeDirectory = useComputer(tab?.computerId)?.homeDirectory;
  const toggleMute = useTabMute();
  const saveDirectory = useSaveTabDirectory();

  function runAction(action: (tab: Tab) => void): void {
    onClose();
    if (tab) {
      action(tab);
    }
  }

  return (
    <Sheet isOpen={tab !== undefined} title={tab?.title ?? ''} onClose={onClose}>
      <View>
        {children}
        <ListRow
          icon={FolderPlus}
          title={t('directories:saveCurrent')}
          description={tab && getDisplayPath(tab.cwd, homeDirectory)}
          isPath
          onPress={() => runAction(saveDirectory)}
        />
        <ListRow
          icon={tab?.isMuted ? Bell : BellOff}
          title={t(tab?.isMuted ? 'unmute' : 'mute')}
          onPress={() => runAction(toggleMute)}
        />
        <ListRow
          icon={X}
          tone="error"
          title={t('close.action')}
          onPress={() => runAction(onRequestTabClose)}
        />
      </View>
    </Sheet>
  );
}
