import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { initializeI18n } from '../i18n';
import { ErrorBoundary } from './ErrorBoundary';

test('a crashed screen is replaced by an error, and mounts again on Retry', () => {
  initializeI18n('en');
  let shouldThrow = true;
  function Screen() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <ErrorBoundary onRetry={() => (shouldThrow = false)}>
      <Screen />
    </ErrorBoundary>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Recovered')).toBeVisible();
});
