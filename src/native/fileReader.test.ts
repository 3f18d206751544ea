import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { fs } from '../../test/support/fakeBlobUtil';
import { fileReader } from './fileReader';

jest.mock('react-native-blob-util', () => jest.requireActual('../../test/support/fakeBlobUtil'));

const FILE_NAME = '截图 100%.png';
const path = `${fs.dirs.CacheDir}/${FILE_NAME}`;
const uri = pathToFileURL(path).href;

beforeAll(() => writeFileSync(path, Uint8Array.from([0, 1, 254, 255, 4])));
afterAll(() => rmSync(fs.dirs.CacheDir, { recursive: true }));

test('measures a file whose URI is percent-encoded', async () => {
  expect(await fileReader.getByteCount(uri)).toBe(5);
});

test('reads concurrent ranges independently', async () => {
  const ranges = await Promise.all([
    fileReader.readRange(uri, 0, 2),
    fileReader.readRange(uri, 2, 5),
  ]);
  expect(ranges.map(range => [...range])).toEqual([
    [0, 1],
    [254, 255, 4],
  ]);
});

test('leaves no chunk file behind', async () => {
  await fileReader.readRange(uri, 0, 2);
  expect(readdirSync(fs.dirs.CacheDir)).toEqual([FILE_NAME]);
});

test('reports a missing source file, not the failed clean-up', async () => {
  await expect(fileReader.readRange(`${uri}.missing`, 0, 2)).rejects.toThrow('.missing');
});
