import { fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { initializeI18n } from '../../i18n';
import { ServicesContext } from '../../services/services';
import { OverlayHost } from '../shared/Overlay';
import { InAppBrowser } from './InAppBrowser';

function renderBrowser(url = 'https://example.com/docs') {
  initializeI18n('en');
  const device = createFakeDeviceServices();
  render(
    <ServicesContext value={{ device }}>
      <OverlayHost>
        <InAppBrowser url={url} computerName="Studio" onClose={() => {}} />
      </OverlayHost>
    </ServicesContext>,
  );
  return device;
}

test('the header follows a redirect to its real host', () => {
  renderBrowser();

  fireEvent(screen.getByTestId('browser-view'), 'urlChange', 'https://example.com@other.example/');

  expect(screen.getByRole('heading', { name: 'other.example' })).toBeOnTheScreen();
});

test.each(['javascript:alert(1)', 'file:///etc/passwd', 'tel:123'])('%s is not loaded', url => {
  const { BrowserView } = renderBrowser();

  expect(screen.UNSAFE_getByType(BrowserView).props.shouldLoadUrl(url)).toBe(false);
});

test('a localhost address explains that it belongs to the computer', () => {
  renderBrowser('http://localhost:5173/');

  expect(screen.getByText('This address belongs to Studio')).toBeOnTheScreen();
  expect(screen.queryByTestId('browser-view')).toBeNull();
});

test('a failed page can be retried', () => {
  renderBrowser();

  fireEvent(screen.getByTestId('browser-view'), 'error');
  fireEvent.press(screen.getByLabelText('Retry'));

  expect(screen.getByTestId('browser-view')).toBeOnTheScreen();
});

test('"Open in browser" hands over the current address', () => {
  const { systemLinks } = renderBrowser();

  fireEvent.press(screen.getByLabelText('Open in browser'));

  expect(systemLinks.openedUrls).toEqual(['https://example.com/docs']);
});
