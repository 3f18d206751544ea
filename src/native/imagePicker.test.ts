import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import HeicConverter from 'react-native-heic-converter';
import { launchImageLibrary } from 'react-native-image-picker';
import { fs } from '../../test/support/fakeBlobUtil';
import { imagePicker } from './imagePicker';

jest.mock('react-native-blob-util', () => jest.requireActual('../../test/support/fakeBlobUtil'));
jest.mock('react-native-heic-converter', () => ({ convert: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const mislabelledPath = `${fs.dirs.CacheDir}/photo.jpg`;

beforeAll(() => writeFileSync(mislabelledPath, 'heic bytes'));
afterAll(() => rmSync(fs.dirs.CacheDir, { recursive: true }));

test.each([
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [
    { assets: [{ uri: 'file:///a.png', fileName: 'a.png' }] },
    { status: 'picked', images: [{ uri: 'file:///a.png', fileName: 'a.png' }] },
  ],
])('the response %j gives %j', async (response, expected) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await imagePicker.pickImages()).toEqual(expected);
});

test('rejects with the cause of any other picker error', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });
  await expect(imagePicker.pickImages()).rejects.toThrow('No activity');
});

test('hands the converter a copy named .heic', async () => {
  HeicConverter.convert.mockImplementation(async ({ path }) => ({
    success: path.endsWith('.heic') && readFileSync(path, 'utf8') === 'heic bytes',
    path: '/caches/a b.jpg',
  }));
  expect(await imagePicker.convertHeicToJpeg(`file://${mislabelledPath}`)).toBe(
    'file:///caches/a%20b.jpg',
  );
});

test('rejects when the converter resolves with a failure', async () => {
  HeicConverter.convert.mockResolvedValue({ success: false, error: "Can't write to file" });
  await expect(imagePicker.convertHeicToJpeg(`file://${mislabelledPath}`)).rejects.toThrow(
    "Can't write to file",
  );
});
