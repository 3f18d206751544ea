import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';

import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createNumberedLines, FakeScreenSource } from '../../../test/support/FakeScreenSource';
import { readTerminalFontUris } from '../../../test/support/terminalFonts';
import { initializeI18n } from '../../i18n';
import { ServicesContext } from '../../services/services';
import { TerminalGrid } from './TerminalGrid';

const fontUris = readTerminalFontUris();

configure({ asyncUtilTimeout: 20_000 });

beforeAll(() => initializeI18n('en'));

function layOutGrid(width, height) {
  fireEvent(screen.getByTestId('terminal-view'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

function renderGrid(
  output,
  { hasScreenReader = false, terminalFontUris = fontUris, ...overrides } = {},
) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(hasScreenReader);
  const services = { device: createFakeDeviceServices({ terminalFontUris }) };
  const onRender = jest.fn();
  const props = {
    source: new FakeScreenSource(40, 20, output),
    fontSize: 14,
    coveredTop: 0,
    coveredBottom: makeMutable(0),
    isWrapToFit: false,
    isSearchOpen: false,
    onSearchFocus: jest.fn(),
    onSearchClose: jest.fn(),
    onFontSizeChange: jest.fn(),
    onGridSizeChange: jest.fn(),
    onLinkPress: jest.fn(),
    onProgramScroll: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  const createTree = changes => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Profiler id="grid" onRender={onRender}>
          <TerminalGrid {...props} {...changes} />
        </Profiler>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  render(createTree({}));
  layOutGrid(340, 360);
  return { ...props, onRender, setProps: changes => screen.rerender(createTree(changes)) };
}

async function renderLoadedGrid(output, options = {}) {
  const grid = renderGrid(output, options);
  await screen.findByTestId('terminal-grid');
  await act(async () => {});
  return grid;
}

test('reports the size that fits after layout, a font change and rotation', async () => {
  const { onGridSizeChange, setProps } = await renderLoadedGrid('');
  setProps({ fontSize: 20 });
  layOutGrid(680, 260);
  expect(onGridSizeChange.mock.calls.flat()).toEqual([
    { cols: 40, rows: 20 },
    { cols: 28, rows: 13 },
    { cols: 56, rows: 10 },
  ]);
});

test('reports no size for the keyboard, the search bar or a hidden screen', async () => {
  const { onGridSizeChange, coveredBottom, setProps } = await renderLoadedGrid('');
  coveredBottom.set(200);
  setProps({ isSearchOpen: true, coveredTop: 48 });
  layOutGrid(0, 0);
  expect(onGridSizeChange).toHaveBeenCalledTimes(1);
});

test('output causes no React render', async () => {
  const { source, onRender } = await renderLoadedGrid('');
  onRender.mockClear();
  for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
    await act(async () => source.writeOutput(`frame ${frameIndex}\n`));
  }
  expect(onRender).not.toHaveBeenCalled();
});

test('a render of the parent does not render the canvas', async () => {
  const { setProps } = await renderLoadedGrid('');
  const canvasProps = screen.UNSAFE_getByProps({ colorSpace: 'srgb' }).props;
  setProps({ onPress: jest.fn() });
  expect(screen.UNSAFE_getByProps({ colorSpace: 'srgb' }).props).toBe(canvasProps);
});

test('a screen reader gets the visible rows, and none of the scrollback', async () => {
  await renderLoadedGrid(createNumberedLines(50), { hasScreenReader: true });
  await screen.findByText('line 49');
  expect(screen.getAllByTestId('terminal-row')).toHaveLength(19);
});

test('a screen reader opens a link', async () => {
  const { onLinkPress } = await renderLoadedGrid('See https://example.com.', {
    hasScreenReader: true,
  });
  const link = await screen.findByRole('link', { name: 'https://example.com' });
  fireEvent(link, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(onLinkPress).toHaveBeenCalledWith('https://example.com');
});

test('a screen reader pages into the scrollback, and Jump to live returns', async () => {
  const { source } = await renderLoadedGrid(createNumberedLines(100), { hasScreenReader: true });
  await screen.findByText('line 99');
  source.deliverHistory({ startIndex: 0, endIndex: 81 });
  const pageControl = screen.getByLabelText('Scroll the terminal');
  fireEvent(pageControl, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await screen.findByText('line 61');
  await userEvent.press(await screen.findByRole('button', { name: 'Jump to live' }));
  await screen.findByText('line 99');
  await waitFor(() => expect(screen.queryByText('Jump to live')).toBeNull());
});

test('scrolling reveals the rows under a banner', async () => {
  await renderLoadedGrid('first row', { hasScreenReader: true, coveredTop: 52 });
  await screen.findByText('first row');

  const pageControl = screen.getByLabelText('Scroll the terminal');
  fireEvent(pageControl, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  await waitFor(() =>
    expect(StyleSheet.flatten(screen.getByText('first row').props.style).top).toBeCloseTo(52),
  );
});

test('the search bar counts matches and steps through them', async () => {
  await renderLoadedGrid('ok\nerror one\nError two', { isSearchOpen: true });
  fireEvent.changeText(screen.getByLabelText('Search output'), 'error');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Previous match' }));
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('the search bar says No matches only once all scrollback has arrived', async () => {
  const { source } = await renderLoadedGrid(createNumberedLines(100), { isSearchOpen: true });
  fireEvent.changeText(screen.getByLabelText('Search output'), 'absent');
  expect(screen.queryByText('No matches')).toBeNull();
  act(() => source.deliverHistory());
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a font that cannot be read shows an error with Retry', async () => {
  renderGrid('', { terminalFontUris: { ...fontUris, bold: 'missing.ttf' } });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
