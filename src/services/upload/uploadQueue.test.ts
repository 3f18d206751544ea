import { MAX_IMAGE_BYTE_COUNT } from '@roamtab/protocol';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { connectClient } from '../../../test/fakeRelay/connectClient';
import { TAB_ID } from '../../../test/fakeRelay/records';
import { InputSender } from '../input/inputSender';
import { SendWindow } from './sendWindow';
import { UploadQueue } from './uploadQueue';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const HEIC_SIGNATURE = '\0\0\0\x18ftypheic';
const REMOTE_PATH = '/tmp/uploads/image.png';

function createFile(signature, byteCount) {
  const bytes = Buffer.alloc(byteCount, 'pixels');
  bytes.write(signature, 'latin1');
  return bytes;
}

async function startUpload(...files) {
  const { client, fakeRelay } = await connectClient();
  const device = createFakeDeviceServices();
  const queue = new UploadQueue({ relay: client, input: new InputSender(client), device });
  const getUploads = () => queue.store.getState().uploads;
  const getStreamId = fileIndex => fakeRelay.getMessages('upload_begin')[fileIndex].streamId;
  function getSentBytes(fileIndex = 0) {
    const streamId = getStreamId(fileIndex);
    const frames = fakeRelay.receivedFrames.filter(frame => frame.streamId === streamId);
    return Buffer.concat(frames.map(frame => frame.body));
  }
  async function sendMessage(message) {
    fakeRelay.sendMessage(message);
    await jest.advanceTimersByTimeAsync(0);
  }
  function sendReply(requestType, message, requestIndex = 0) {
    const { requestId } = fakeRelay.getMessages(requestType)[requestIndex];
    return sendMessage({ ...message, requestId });
  }
  async function completeTransfer(fileIndex = 0) {
    const streamId = getStreamId(fileIndex);
    await sendReply('upload_begin', { type: 'done' }, fileIndex);
    while (!fakeRelay.getMessages('upload_end')[fileIndex]) {
      await sendMessage({
        type: 'upload_ack',
        streamId,
        byteCount: getSentBytes(fileIndex).length,
      });
    }
    await sendReply('upload_end', { type: 'upload_saved', path: REMOTE_PATH }, fileIndex);
  }
  queue.addImages(
    TAB_ID,
    files.map(bytes => ({ fileName: 'a.jpg', uri: device.fileReader.addFile('a.jpg', bytes) })),
  );
  await jest.advanceTimersByTimeAsync(0);
  return { queue, fakeRelay, getUploads, getSentBytes, sendMessage, sendReply, completeTransfer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the chunks add up to the file', async () => {
  const bytes = createFile(PNG_SIGNATURE, 600_000);
  const { getSentBytes, completeTransfer } = await startUpload(bytes);

  await completeTransfer();

  expect(getSentBytes().equals(bytes)).toBe(true);
});

test('the saved path is inserted, and the upload leaves the queue', async () => {
  const upload = await startUpload(createFile(PNG_SIGNATURE, 100));

  await upload.completeTransfer();
  await upload.sendReply('input', { type: 'done' });

  expect(upload.fakeRelay.getLastMessage('input')).toMatchObject({
    kind: 'path',
    data: REMOTE_PATH,
  });
  expect(upload.getUploads()).toEqual([]);
});

test('one window of chunks follows upload_begin without waiting for a reply', async () => {
  const { getSentBytes } = await startUpload(createFile(PNG_SIGNATURE, 600_000));

  expect(getSentBytes()).toHaveLength(new SendWindow().byteCount);
});

test('a refused upload_begin fails the upload with that cause', async () => {
  const { sendReply, getUploads } = await startUpload(createFile(PNG_SIGNATURE, 600_000));

  await sendReply('upload_begin', { type: 'error', code: 'computer_offline', message: 'Offline.' });

  expect(getUploads()).toMatchObject([{ status: 'failed', error: { code: 'computer_offline' } }]);
});

describe('of two images', () => {
  const initialWindowByteCount = new SendWindow().byteCount;
  const largeFile = createFile(PNG_SIGNATURE, 600_000);
  const windowSizedFile = createFile(PNG_SIGNATURE, initialWindowByteCount);

  test("the second fills the window behind the first one's last chunk", async () => {
    const { getSentBytes } = await startUpload(createFile(PNG_SIGNATURE, 1024), largeFile);

    expect(getSentBytes(1)).toHaveLength(initialWindowByteCount - 1024);
  });

  test.each([
    ['is acknowledged', { type: 'upload_ack', streamId: 1, byteCount: initialWindowByteCount }],
    ['is saved without acks', { type: 'upload_saved', path: REMOTE_PATH }],
    ['fails', { type: 'error', code: 'disk_full', message: 'The disk is full.' }],
  ])('the second continues when the first, which fills the window, %s', async (_name, message) => {
    const { getSentBytes, sendReply } = await startUpload(windowSizedFile, largeFile);
    expect(getSentBytes(1)).toHaveLength(0);

    await sendReply('upload_end', message);

    expect(getSentBytes(1)).toHaveLength(initialWindowByteCount);
  });

  test('the second starts when the first is cancelled', async () => {
    const { queue, getUploads, getSentBytes } = await startUpload(largeFile, largeFile);

    queue.removeUpload(getUploads()[0].id);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentBytes(1)).toHaveLength(initialWindowByteCount);
  });

  test('the paths are inserted in order', async () => {
    const { fakeRelay, getUploads, completeTransfer } = await startUpload(largeFile, largeFile);
    const ids = getUploads().map(upload => upload.id);

    await completeTransfer(0);
    await completeTransfer(1);

    expect(fakeRelay.getMessages('input').map(input => input.inputId)).toEqual(ids);
  });
});

test('HEIC is recognised by its bytes and sent as JPEG', async () => {
  const { getSentBytes, completeTransfer } = await startUpload(createFile(HEIC_SIGNATURE, 100));

  await completeTransfer();

  expect([...getSentBytes().subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

test.each([
  ['upload_unsupported_type', 'GIF89a', 100],
  ['upload_too_large', PNG_SIGNATURE, MAX_IMAGE_BYTE_COUNT + 1],
])('%s is reported before anything is sent', async (code, signature, byteCount) => {
  const { fakeRelay, getUploads } = await startUpload(createFile(signature, byteCount));

  expect(getUploads()).toMatchObject([{ status: 'failed', error: { code } }]);
  expect(fakeRelay.getMessages('upload_begin')).toEqual([]);
});

test('a full disk fails the upload with that cause', async () => {
  const { fakeRelay, sendMessage, getUploads } = await startUpload(
    createFile(PNG_SIGNATURE, 600_000),
  );

  const { streamId } = fakeRelay.getLastMessage('upload_begin');
  await sendMessage({ type: 'error', streamId, code: 'disk_full', message: 'The disk is full.' });

  expect(getUploads()).toMatchObject([{ status: 'failed', error: { code: 'disk_full' } }]);
});

test('removing an upload closes its stream', async () => {
  const upload = await startUpload(createFile(PNG_SIGNATURE, 600_000));
  await upload.sendReply('upload_begin', { type: 'done' });

  upload.queue.removeUpload(upload.getUploads()[0].id);
  await jest.advanceTimersByTimeAsync(0);

  expect(upload.fakeRelay.getMessages('close_stream')).toHaveLength(1);
  expect(upload.fakeRelay.getMessages('upload_end')).toEqual([]);
});

test('a retry after a lost insertion repeats its inputId and not the transfer', async () => {
  const upload = await startUpload(createFile(PNG_SIGNATURE, 100));
  await upload.completeTransfer();
  upload.fakeRelay.dropSocket();
  await jest.advanceTimersByTimeAsync(1000);

  const [{ id }] = upload.getUploads();
  upload.queue.retryUpload(id);
  await jest.advanceTimersByTimeAsync(0);

  expect(upload.fakeRelay.getMessages('input').map(input => input.inputId)).toEqual([id, id]);
  expect(upload.fakeRelay.getMessages('upload_begin')).toHaveLength(1);
});
