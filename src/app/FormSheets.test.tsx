import { act, screen } from '@testing-library/react-native';
import { COMPUTER_ID } from '../../test/fakeRelay/records';
import { PHONE_SIZE, renderApp, setWindowSize, TABLET_SIZE } from '../../test/support/renderApp';

async function lockAndUnlock({ device, setPhase }) {
  device.biometrics.result = 'pending';
  await setPhase('background');
  device.lifecycle.advanceClock(60_000);
  await setPhase('active');
  await screen.findByText('Roamtab is locked');
  await act(async () => device.biometrics.answerPrompt(true));
}

describe.each([
  ['Add folder', 'Label'],
  ['Add a computer', 'Code'],
  ['Computer options', 'Name'],
])('text typed in %s', (buttonName, fieldLabel) => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ windowSize: TABLET_SIZE, settings: { lockEnabled: true } });
    await app.pressControl(buttonName);
    await app.fillField(fieldLabel, 'typed');
  });

  test('survives the lock', async () => {
    await lockAndUnlock(app);
    expect(await screen.findByDisplayValue('typed')).toBeOnTheScreen();
  });

  test('survives a change of layout', async () => {
    setWindowSize(PHONE_SIZE);
    expect(await screen.findByDisplayValue('typed')).toBeOnTheScreen();
  });

  test('returns when the form is reopened after a notification tap', async () => {
    act(() => app.device.pushGateway.emitWaiting({ computerId: COMPUTER_ID, tabId: null }));
    expect(screen.queryByDisplayValue('typed')).toBeNull();
    await app.pressControl(buttonName);
    expect(await screen.findByDisplayValue('typed')).toBeOnTheScreen();
  });
});

test('restored text still asks before it is discarded', async () => {
  const app = await renderApp({ windowSize: TABLET_SIZE, settings: { lockEnabled: true } });
  await app.pressControl('Add folder');
  await app.fillField('Label', 'typed');
  await lockAndUnlock(app);
  await screen.findByDisplayValue('typed');
  await app.pressControl('Close');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
