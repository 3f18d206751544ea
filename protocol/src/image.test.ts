import { detectImageType } from './image';

test.each([
  ['\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01', 'jpeg'],
  ['\x89PNG\r\n\x1a\n\x00\x00\x00\r', 'png'],
  ['RIFF\n\x00\x00\x00WEBPVP8 ', 'webp'],
  ['\x00\x00\x00\x18ftypheic', 'heic'],
  ['RIFF\x24\x00\x00\x00WAVE', null],
  ['\x00\x00\x00\x18ftypmp42', null],
  ['GIF89a', null],
  ['', null],
])('%j is detected as %s', (text, expectedType) => {
  expect(detectImageType(Buffer.from(text, 'latin1'))).toBe(expectedType);
});
