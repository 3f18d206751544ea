import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import {
  createComputer,
  createSavedDirectory,
  createWaitingTab,
  OTHER_COMPUTER_ID,
} from '../../test/fakeRelay/records';
import { renderApp, TABLET_SIZE } from '../../test/support/renderApp';
import { renderTerminal } from '../../test/support/renderTerminal';

const hasRole = ({ props }) => Boolean(props.role ?? props.accessibilityRole);

const hasName = control =>
  Boolean(control.props['aria-label'] ?? control.props.accessibilityLabel) ||
  within(control).queryAllByText(/./).length > 0;

/** The host views of `Pressable`s that a screen reader can reach. */
function listControls() {
  return screen.root.findAll(
    node =>
      node.type === 'View' &&
      node.props.accessible &&
      node.props.onClick &&
      !isHiddenFromAccessibility(node),
  );
}

function expectLabelledControls() {
  const controls = listControls();
  const fields = screen.root.findAll(node => node.type === 'TextInput');
  expect(controls.length).toBeGreaterThan(1);
  expect(controls.filter(control => !hasRole(control) || !hasName(control))).toHaveLength(0);
  expect(fields.filter(field => !hasName(field))).toHaveLength(0);
}

const openTabs = [/^Studio$/];
const openDirectories = ['Folders', 'tab'];
const openSettings = ['Settings', 'tab'];

test.each([
  ['Computers', []],
  ['Add a computer', [['Add a computer']]],
  ['Tabs', [openTabs]],
  ['Computer options', [openTabs, ['Computer options']]],
  ['Remove computer', [openTabs, ['Computer options'], ['Remove computer']]],
  ['New tab', [openTabs, ['New tab']]],
  ['the directory browser', [openTabs, ['New tab'], ['Another folder…']]],
  ['Tab options', [openTabs, [/^Options for/]]],
  ['Folders', [openDirectories]],
  ['Folders while reordering', [openDirectories, ['Reorder']]],
  ['Edit folder', [openDirectories, ['Edit Shop']]],
  ['Settings', [openSettings]],
  ['Delete account', [openSettings, ['Delete account']]],
])('every control of %s has a role and a name', async (_screenName, presses) => {
  const { pressControl } = await renderApp({
    tabs: [createWaitingTab()],
    savedDirectories: [createSavedDirectory(), createSavedDirectory({ label: 'Docs' })],
  });
  await screen.findByText('Run this command?');
  for (const [name, role] of presses) {
    await pressControl(name, role);
  }
  expectLabelledControls();
});

test.each([
  ['Terminal', []],
  ['More keys', ['More keys']],
  ['the tab switcher', ['Switch tab']],
  ['Search', ['Tab options', 'Search output']],
])('every control of %s has a role and a name', async (_screenName, buttonNames) => {
  const { pressControl } = await renderTerminal({ tabs: [createWaitingTab()] });
  for (const name of buttonNames) {
    await pressControl(name);
  }
  expectLabelledControls();
});

test.each([
  ['Sign-in', { isSignedIn: false }, 'Forgot password?'],
  ['the install hint', { computers: [] }, 'Enter a code'],
  [
    'the wide layout',
    {
      windowSize: TABLET_SIZE,
      computers: [createComputer(), createComputer({ id: OTHER_COMPUTER_ID })],
    },
    'Switch computer',
  ],
])('every control of %s has a role and a name', async (_screenName, options, buttonName) => {
  await renderApp(options);
  await screen.findByRole('button', { name: buttonName });
  expectLabelledControls();
});

test('every control of the lock gate has a role and a name', async () => {
  const device = createFakeDeviceServices();
  device.biometrics.result = 'failure';
  await renderApp({ device, settings: { lockEnabled: true } });
  await screen.findByRole('button', { name: 'Unlock' });
  expectLabelledControls();
});
