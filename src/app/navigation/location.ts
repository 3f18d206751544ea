import type { InitialState, NavigationState } from '@react-navigation/native';

export type Section = 'Computers' | 'Directories' | 'Settings';

/** Where the user is, in terms that the stack and the wide layout share. */
export interface AppLocation {
  section: Section;
  computerId: string | null;
  tabId: string | null;
}

export interface NavigatorProps {
  location: AppLocation;
  onLocationChange(location: AppLocation): void;
}

export type StackParams = {
  Sections: undefined;
  Tabs: { computerId: string };
  Terminal: { tabId: string };
};

export const HOME_LOCATION: AppLocation = { section: 'Computers', computerId: null, tabId: null };

export function buildStackState({ section, computerId, tabId }: AppLocation): InitialState {
  return {
    routes: [
      { name: 'Sections', state: { routes: [{ name: section }] } },
      ...(computerId === null ? [] : [{ name: 'Tabs', params: { computerId } }]),
      ...(tabId === null ? [] : [{ name: 'Terminal', params: { tabId } }]),
    ],
  };
}

export function readStackLocation({ routes }: NavigationState): AppLocation {
  const sections = routes[0]?.state;
  const section = sections?.routes[sections.index ?? 0]?.name as Section | undefined;
  const params = Object.assign({}, ...routes.map(route => route.params));
  return {
    section: section ?? HOME_LOCATION.section,
    computerId: params.computerId ?? null,
    tabId: params.tabId ?? null,
  };
}
