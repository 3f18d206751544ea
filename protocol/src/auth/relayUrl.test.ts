import { buildSocketUrl, parseRelayUrl, RelayUrlError } from './relayUrl';

test.each([
  ['https://relay.example.com', 'https://relay.example.com'],
  ['  HTTPS://Relay.Example.com/ \r\n', 'https://relay.example.com'],
  ['relay.example.com:8443/Roamtab/', 'https://relay.example.com:8443/Roamtab'],
  ['http://localhost:8000', 'http://localhost:8000'],
  ['http://[::1]:8000', 'http://[::1]:8000'],
])('%j is read as %s', (text, expectedUrl) => {
  expect(parseRelayUrl(text)).toBe(expectedUrl);
});

test.each([
  'http://relay.example.com',
  'http://localhost.example.com',
  'http://127.0.0.1@example.com',
  'ftp://relay.example.com',
  '',
])('%j is refused', text => {
  expect(() => parseRelayUrl(text)).toThrow(RelayUrlError);
});

test('a development build may use http on the local network', () => {
  expect(parseRelayUrl('http://laptop.local', { isHttpAllowed: true })).toBe('http://laptop.local');
});

test('the socket address keeps the encryption and escapes the token', () => {
  expect(buildSocketUrl('https://relay.example.com', 'a&b')).toBe(
    'wss://relay.example.com/ws?token=a%26b',
  );
});
