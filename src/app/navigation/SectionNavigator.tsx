import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import Monitor from 'lucide-react-native/icons/monitor';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/layout/BottomBar';
import { InsetsOverride } from '../../components/layout/InsetsOverride';
import { useWaitingTabs } from '../../hooks/useWaitingTabs';
import { ComputersScreen } from '../../screens/computers/ComputersScreen';
import { DirectoriesScreen } from '../../screens/directories/DirectoriesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { Section } from './location';

const Sections = createBottomTabNavigator<Record<Section, undefined>>();

const SECTION_APPEARANCES = {
  Computers: { icon: Monitor, labelKey: 'computers:title' },
  Directories: { icon: Folder, labelKey: 'directories:title' },
  Settings: { icon: Settings, labelKey: 'settings:title' },
} as const;

function SectionBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation(['computers', 'directories', 'settings']);
  const waitingCount = useWaitingTabs().length;
  const items = state.routes.map(({ name }, index) => {
    const { icon, labelKey } = SECTION_APPEARANCES[name as Section];
    const label = t(labelKey);
    const badgeCount = name === 'Computers' ? waitingCount : 0;
    return {
      icon,
      label,
      badgeCount,
      accessibleName:
        badgeCount > 0 ? `${label}, ${t('waitingCount', { count: badgeCount })}` : label,
      isSelected: index === state.index,
      onPress: () => navigation.navigate(name),
    };
  });
  return <BottomBar items={items} />;
}

/** Mounted only while it is shown, so that each visit loads the list of other phones again. */
function SettingsRoute(): ReactElement | null {
  return useIsFocused() ? <SettingsScreen /> : null;
}

interface SectionNavigatorProps {
  onOpenComputer(computerId: string): void;
  onOpenTab(tabId: string): void;
}

export function SectionNavigator({
  onOpenComputer,
  onOpenTab,
}: SectionNavigatorProps): ReactElement {
  return (
    <Sections.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <SectionBar {...props} />}
      screenLayout={({ children }) => <InsetsOverride bottom={0}>{children}</InsetsOverride>}
    >
      <Sections.Screen name="Computers">
        {() => <ComputersScreen onOpenComputer={onOpenComputer} onOpenTab={onOpenTab} />}
      </Sections.Screen>
      <Sections.Screen name="Directories">
        {() => <DirectoriesScreen onOpenTab={onOpenTab} />}
      </Sections.Screen>
      <Sections.Screen name="Settings" component={SettingsRoute} />
    </Sections.Navigator>
  );
}
