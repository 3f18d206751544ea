import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useComputer } from '../../api/computers';
import { MissingComputerScreen } from '../../screens/tabs/MissingComputerScreen';
import { TabsScreen } from '../../screens/tabs/TabsScreen';
import { TerminalPane } from '../../screens/terminal/TerminalPane';
import { useTheme } from '../../theme';
import {
  buildStackState,
  type NavigatorProps,
  readStackLocation,
  type StackParams,
} from './location';
import { SectionNavigator } from './SectionNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function SectionsRoute({
  navigation,
}: NativeStackScreenProps<StackParams, 'Sections'>): ReactElement {
  return (
    <SectionNavigator
      onOpenComputer={computerId => navigation.navigate('Tabs', { computerId })}
      onOpenTab={tabId => navigation.navigate('Terminal', { tabId })}
    />
  );
}

function TabsRoute({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'Tabs'>): ReactElement {
  const computer = useComputer(route.params.computerId);
  if (!computer) {
    return <MissingComputerScreen reason="removed" onBack={navigation.goBack} />;
  }
  return (
    <TabsScreen
      computer={computer}
      onBack={navigation.goBack}
      onOpenTab={tabId => navigation.navigate('Terminal', { tabId })}
    />
  );
}

function TerminalRoute({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'Terminal'>): ReactElement {
  const { tabId } = route.params;
  return (
    <TerminalPane
      key={tabId}
      tabId={tabId}
      onBack={navigation.goBack}
      onSelectTab={selectedId => navigation.setParams({ tabId: selectedId })}
    />
  );
}

/** Starts at `location`, then reports each move. */
export function StackNavigator({ location, onLocationChange }: NavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [initialState] = useState(() => buildStackState(location));
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [isDark, colors]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      onStateChange={state => state && onLocationChange(readStackLocation(state))}
    >
      {/* iOS 26 would take any rightward drag on a tab card or the grid for the back gesture. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Sections" component={SectionsRoute} />
        <Stack.Screen name="Tabs" component={TabsRoute} />
        <Stack.Screen name="Terminal" component={TerminalRoute} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
