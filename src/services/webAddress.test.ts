import { getUrlHost, isLocalUrl } from './webAddress';

test.each([
  ['https://Example.com:8443/a@b', 'example.com'],
  ['https://github.com@other.example/login', 'other.example'],
  ['https://other.example\\@github.com', 'other.example'],
])('the host of %s is %s', (url, expectedHost) => {
  expect(getUrlHost(url)).toBe(expectedHost);
});

test.each([
  ['http://localhost:5173/', true],
  ['http://shop.localhost', true],
  ['http://127.0.0.1:8000', true],
  ['http://0.0.0.0:3000', true],
  ['http://[::1]:3000', true],
  ['https://localhost.example.com', false],
])('whether %s is local: %s', (url, isLocal) => {
  expect(isLocalUrl(url)).toBe(isLocal);
});
