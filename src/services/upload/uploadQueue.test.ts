import { MAX_IMAGE_BYTE_COUNT } from '@roamtab/protocol';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { connectClient } from '../../../test/fakeRelay/connectClient';
import { TAB_ID } from '../../../test/fakeRelay/records';
import { InputSender } from '../input/inputSender';
import { UploadQueue } from './uploadQueue';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const HEIC_SIGNATURE = '\0\0\0\x18ftypheic';
const REMOTE_PATH = '/tmp/uploads/image.png';

function createFile(signature, byteCount) {
  const bytes = Buffer.alloc(byteCount, 'pixels');
  bytes.write(signature, 'latin1');
  return bytes;
}

async function startUpload(bytes) {
  const { client, fakeRelay } = await connectClient();
  const device = createFakeDeviceServices();
  const queue = new UploadQueue({ relay: client, input: new InputSender(client), device });
  const getUploads = () => queue.store.getState().uploads;
  const getSentBytes = () => Buffer.concat(fakeRelay.receivedFrames.map(frame => frame.body));
  async function reply(requestType, message) {
    fakeRelay.send({ ...message, requestId: fakeRelay.getLastMessage(requestType).requestId });
    await jest.advanceTimersByTimeAsync(0);
  }
  async function completeTransfer() {
    await reply('upload_begin', { type: 'done' });
    const { streamId } = fakeRelay.getLastMessage('upload_begin');
    while (fakeRelay.getMessages('upload_end').length === 0) {
      fakeRelay.send({ type: 'upload_ack', streamId, byteCount: getSentBytes().length });
      await jest.advanceTimersByTimeAsync(0);
    }
    await reply('upload_end', { type: 'upload_saved', path: REMOTE_PATH });
  }
  queue.add(TAB_ID, [
    { fileName: 'photo.jpg', uri: device.fileReader.addFile('photo.jpg', bytes) },
  ]);
  await jest.advanceTimersByTimeAsync(0);
  return { queue, fakeRelay, getUploads, getSentBytes, reply, completeTransfer };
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
  await upload.reply('input', { type: 'done' });

  expect(upload.fakeRelay.getLastMessage('input')).toMatchObject({
    kind: 'path',
    data: REMOTE_PATH,
  });
  expect(upload.getUploads()).toEqual([]);
});

test('no more than the window is sent before an acknowledgement', async () => {
  const { reply, getSentBytes } = await startUpload(createFile(PNG_SIGNATURE, 600_000));

  await reply('upload_begin', { type: 'done' });

  expect(getSentBytes()).toHaveLength(8192);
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
  const { fakeRelay, reply, getUploads } = await startUpload(createFile(PNG_SIGNATURE, 600_000));
  await reply('upload_begin', { type: 'done' });

  const { streamId } = fakeRelay.getLastMessage('upload_begin');
  fakeRelay.send({ type: 'error', streamId, code: 'disk_full', message: 'The disk is full.' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getUploads()).toMatchObject([{ status: 'failed', error: { code: 'disk_full' } }]);
});

test('removing an upload closes its stream', async () => {
  const upload = await startUpload(createFile(PNG_SIGNATURE, 600_000));
  await upload.reply('upload_begin', { type: 'done' });

  upload.queue.remove(upload.getUploads()[0].id);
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
  upload.queue.retry(id);
  await jest.advanceTimersByTimeAsync(0);

  expect(upload.fakeRelay.getMessages('input').map(input => input.inputId)).toEqual([id, id]);
  expect(upload.fakeRelay.getMessages('upload_begin')).toHaveLength(1);
});
