import type { Screen, Tab } from '@roamtab/protocol';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createScreen, FakeScreenStream } from '../fakeRelay/FakeScreenStream';
import { COMPUTER_ID, createTab, TAB_ID } from '../fakeRelay/records';
import { PHONE_SIZE, renderApp } from './renderApp';
import { readTerminalFontUris } from './terminalFonts';

const terminalFontUris = readTerminalFontUris();

/** Opens the first of `tabs` in the whole app, and answers its `resume` with a snapshot. */
export async function renderTerminal({
  tabs = [createTab()],
  screenFields = {},
}: { tabs?: Tab[]; screenFields?: Partial<Screen> } = {}) {
  const app = await renderApp({ tabs, device: createFakeDeviceServices({ terminalFontUris }) });
  await screen.findByText('Studio');
  act(() => app.device.pushGateway.emitWaiting({ computerId: COMPUTER_ID, tabId: TAB_ID }));
  const layoutEvent = { nativeEvent: { layout: PHONE_SIZE } };
  fireEvent(await screen.findByTestId('terminal-pane'), 'layout', layoutEvent);
  fireEvent(screen.getByTestId('terminal-view'), 'layout', layoutEvent);

  const script = new FakeScreenStream(app.relay.getLastMessage('resume').streamId!);
  app.relay.sendFrame(script.createSnapshot(createScreen(['$ '], screenFields)));
  await waitFor(() => expect(screen.queryByText('Connecting')).not.toBeOnTheScreen());
  return {
    ...app,
    typeDraft: (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text),
    getInputs: () => app.relay.getMessages('input').map(({ kind, data }) => ({ kind, data })),
    acknowledgeInput: () =>
      app.sendMessage({ type: 'done', requestId: app.relay.getLastMessage('input').requestId! }),
  };
}
