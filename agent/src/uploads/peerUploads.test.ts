import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FrameKind, MAX_IMAGE_BYTE_COUNT } from '@roamtab/protocol';

import { PeerUploads } from './peerUploads';
import { removeOldUploads } from './removeOldUploads';

const PNG = Buffer.from('\x89PNG\r\n\x1a\n and the rest of the image', 'latin1');
const DAY_MS = 24 * 60 * 60 * 1000;

let directory;
let uploads;
let onTimeout;

const appendChunk = (frameIndex, body) =>
  uploads.appendChunk({ kind: FrameKind.uploadChunk, streamId: 1, frameIndex, body });
const matchCode = code => expect.objectContaining({ code });

function uploadImage(bytes) {
  uploads.beginUpload(1, bytes.length);
  appendChunk(0, bytes);
  return uploads.endUpload(1);
}

beforeEach(() => {
  jest.useFakeTimers();
  directory = fs.mkdtempSync(path.join(tmpdir(), 'roamtab-'));
  onTimeout = jest.fn();
  uploads = new PeerUploads(directory, onTimeout);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  fs.rmSync(directory, { recursive: true });
});

test('chunks are joined into one file, even when they split the signature', () => {
  uploads.beginUpload(1, PNG.length);

  expect([appendChunk(0, PNG.subarray(0, 3)), appendChunk(1, PNG.subarray(3))]).toEqual([
    3,
    PNG.length,
  ]);
  expect(fs.readFileSync(uploads.endUpload(1))).toEqual(PNG);
});

test.each([
  ['.png', PNG],
  ['.jpg', Buffer.from('\xff\xd8\xff\xe0 a photograph', 'latin1')],
  ['.webp', Buffer.from('RIFF....WEBPVP8 ')],
])('the extension %s comes from the bytes', (extension, bytes) => {
  expect(path.extname(uploadImage(bytes))).toBe(extension);
});

test('only this user can read a saved image', () => {
  expect(fs.statSync(uploadImage(PNG)).mode & 0o777).toBe(0o600);
});

test.each(['#!/bin/sh\necho hello', '\0\0\0\x18ftypheic....', 'tiny', ''])(
  '%j is refused and leaves no file',
  text => {
    expect(() => uploadImage(Buffer.from(text))).toThrow(matchCode('upload_unsupported_type'));
    expect(fs.readdirSync(directory)).toEqual([]);
  },
);

test('an image over 20 MB is refused before any chunk', () => {
  expect(() => uploads.beginUpload(1, MAX_IMAGE_BYTE_COUNT + 1)).toThrow(
    matchCode('upload_too_large'),
  );
});

test('fewer bytes than announced are refused and leave no file', () => {
  uploads.beginUpload(1, PNG.length + 1);
  appendChunk(0, PNG);

  expect(() => uploads.endUpload(1)).toThrow(matchCode('upload_incomplete'));
  expect(fs.readdirSync(directory)).toEqual([]);
});

test('more bytes than announced are refused', () => {
  uploads.beginUpload(1, PNG.length - 1);

  expect(() => appendChunk(0, PNG)).toThrow(matchCode('upload_incomplete'));
});

test('a gap in the frame indexes is refused', () => {
  uploads.beginUpload(1, 1000);
  appendChunk(0, PNG);

  expect(() => appendChunk(2, PNG)).toThrow(matchCode('upload_incomplete'));
});

test('a full disk is named as the cause, and the partial file is removed', () => {
  uploads.beginUpload(1, 1000);
  appendChunk(0, PNG);
  jest.spyOn(fs, 'appendFileSync').mockImplementation(() => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });

  expect(() => appendChunk(1, PNG)).toThrow(matchCode('disk_full'));
  expect(fs.readdirSync(directory)).toEqual([]);
});

test('a chunk that arrives after cancelling writes nothing', () => {
  uploads.beginUpload(1, 1000);
  appendChunk(0, PNG);
  uploads.closeUpload(1);

  expect(appendChunk(1, PNG)).toBeNull();
  expect(fs.readdirSync(directory)).toEqual([]);
});

test('an abandoned upload times out and is removed', () => {
  uploads.beginUpload(1, 1000);
  appendChunk(0, PNG);

  jest.advanceTimersByTime(60_000);

  expect(onTimeout).toHaveBeenCalledWith(1);
  expect(fs.readdirSync(directory)).toEqual([]);
});

test.each([
  [6, true],
  [8, false],
])('after %i days, a saved image still exists: %s', (dayCount, isKept) => {
  const savedPath = uploadImage(PNG);
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);

  removeOldUploads(directory);

  expect(fs.existsSync(savedPath)).toBe(isKept);
});

test('a partial file left by a crash is removed', () => {
  fs.writeFileSync(path.join(directory, 'image-0123.part'), PNG);
  jest.setSystemTime(Date.now() + DAY_MS);

  removeOldUploads(directory);

  expect(fs.readdirSync(directory)).toEqual([]);
});
