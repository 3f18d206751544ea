import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { createSavedDirectory, createWaitingTab } from '../../test/fakeRelay/records';
import { renderApp } from '../../test/support/renderApp';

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

test.each([
  ['Computers', []],
  ['Add a computer', [['Add a computer']]],
  ['Tabs', [[/^Studio$/]]],
  ['New tab', [[/^Studio$/], ['New tab']]],
  ['Tab options', [[/^Studio$/], [/^Options for/]]],
  ['Folders', [['Folders', 'tab']]],
  ['Edit folder', [['Folders', 'tab'], ['Edit Shop']]],
  ['Settings', [['Settings', 'tab']]],
])('every control of %s has a role and a name', async (_screenName, presses) => {
  const { press } = await renderApp({
    tabs: [createWaitingTab()],
    savedDirectories: [createSavedDirectory()],
  });
  await screen.findByText('Run this command?');
  for (const [name, role] of presses) {
    await press(name, role);
  }
  const controls = listControls();
  expect(controls.length).toBeGreaterThan(1);
  expect(controls.filter(control => !hasRole(control) || !hasName(control))).toHaveLength(0);
});
