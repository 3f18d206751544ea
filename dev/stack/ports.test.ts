import crypto from 'node:crypto';
import { reservePort } from './ports';

afterEach(() => jest.restoreAllMocks());

test('reserves a port that the system never assigns by itself', async () => {
  expect(await reservePort()).toBeLessThan(32_768);
});

test('skips a port that is reserved but has no server yet', async () => {
  const reservedPort = await reservePort();
  const randomInt = jest.spyOn(crypto, 'randomInt').mockReturnValueOnce(reservedPort);

  expect(await reservePort()).not.toBe(reservedPort);
  expect(randomInt).toHaveNthReturnedWith(1, reservedPort);
});
