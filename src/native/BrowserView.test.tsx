import { render, screen } from '@testing-library/react-native';
import { BrowserView } from './BrowserView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebViewProps() {
  render(<BrowserView url="https://example.com" shouldLoadUrl={url => url.startsWith('https:')} />);
  return screen.root.props;
}

test('refuses a top-level navigation that shouldLoadUrl refuses', () => {
  const { onShouldStartLoadWithRequest } = renderWebViewProps();
  expect(onShouldStartLoadWithRequest({ url: 'tel:123', isTopFrame: true })).toBe(false);
});

test('treats a request without isTopFrame as top-level', () => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url: 'tel:123' })).toBe(false);
});

test("loads a page's own frames", () => {
  const { onShouldStartLoadWithRequest } = renderWebViewProps();
  expect(onShouldStartLoadWithRequest({ url: 'about:blank', isTopFrame: false })).toBe(true);
});
