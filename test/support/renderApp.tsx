import type { Computer, RelayToPhoneMessage, SavedDirectory, Tab } from '@roamtab/protocol';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import { Dimensions } from 'react-native';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../dev/fakes/createFakeDeviceServices';
import { App } from '../../src/app/App';
import type { AppPhase } from '../../src/services/deviceServices';
import { useConnectionStore } from '../../src/store/connectionStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { type DeviceSettings, loadSettings, updateSettings } from '../../src/store/settingsStore';
import { FakeHttpApi, type RouteHandler } from '../fakeRelay/FakeHttpApi';
import { FAKE_ACCOUNT_ID, FakeRelay } from '../fakeRelay/FakeRelay';
import { createComputer } from '../fakeRelay/records';

export const TOKENS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  accountId: FAKE_ACCOUNT_ID,
};
export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

// Time is virtual: `findBy…` and `waitFor` advance it inside `act`, so a loaded machine cannot fail
// a test, and the app's own timers never fire between two steps.
configure({ asyncUtilTimeout: 3000 });
beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => jest.runOnlyPendingTimersAsync()));

export interface RenderAppOptions {
  device?: FakeDeviceServices;
  isSignedIn?: boolean;
  /** The lock is off unless these turn it on. */
  settings?: Partial<DeviceSettings>;
  computers?: Computer[];
  tabs?: Tab[];
  savedDirectories?: SavedDirectory[];
  /** Added to the default routes, or replacing them. */
  routes?: Record<string, RouteHandler>;
  windowSize?: { width: number; height: number };
}

export interface RenderedApp {
  device: FakeDeviceServices;
  relay: FakeRelay;
  api: FakeHttpApi;
  user: ReturnType<typeof userEvent.setup>;
  /** Sends a socket message to the app. */
  sendMessage(message: RelayToPhoneMessage): Promise<void>;
  /** Presses the button of that accessible name, once it is there and enabled. */
  pressControl(name: string | RegExp, role?: 'button' | 'tab' | 'switch' | 'radio'): Promise<void>;
  /** Replaces the text of the field with that label. */
  fillField(label: string, text: string): Promise<void>;
  setPhase(phase: AppPhase): Promise<void>;
}

export function setWindowSize(size: { width: number; height: number }): void {
  const metrics = { ...size, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Renders the whole app on fake devices and a fake relay, and waits until it has started. */
export async function renderApp({
  device = createFakeDeviceServices(),
  isSignedIn = true,
  settings,
  computers = [createComputer()],
  tabs = [],
  savedDirectories = [],
  routes,
  windowSize = PHONE_SIZE,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const relay = new FakeRelay();
  const api = new FakeHttpApi({
    'GET /account': () => ({ id: FAKE_ACCOUNT_ID, email: 'dev@example.test' }),
    'GET /computers': () => computers,
    'GET /tabs': () => tabs,
    'GET /saved-directories': () => savedDirectories,
    'GET /sessions': () => [],
    'POST /push/token': () => null,
    'DELETE /push/token': () => null,
    ...routes,
  });
  axios.defaults.adapter = api.adapter;
  setWindowSize(windowSize);
  await loadSettings(device.settingsStorage);
  updateSettings({ lockEnabled: false, ...settings });
  if (isSignedIn) {
    await device.tokenStorage.saveTokens(TOKENS);
  }

  render(
    <App
      deviceServices={device}
      relayUrl="https://relay.example.test"
      openSocket={relay.openSocket}
    />,
  );
  await waitFor(() => {
    expect(useSessionStore.getState().status).toBe(isSignedIn ? 'signed_in' : 'signed_out');
    expect(useConnectionStore.getState().status).toBe(isSignedIn ? 'live' : 'idle');
  });

  const user = userEvent.setup();
  return {
    device,
    relay,
    api,
    user,
    sendMessage: message => act(async () => relay.sendMessage(message)),
    pressControl: async (name, role = 'button') =>
      user.press(await screen.findByRole(role, { name, disabled: false })),
    async fillField(label, text) {
      const field = await screen.findByLabelText(label);
      await act(async () => fireEvent.changeText(field, text));
    },
    setPhase: phase => act(async () => device.lifecycle.setPhase(phase)),
  };
}
