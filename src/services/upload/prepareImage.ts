import {
  detectImageType,
  IMAGE_SIGNATURE_BYTE_COUNT,
  MAX_IMAGE_BYTE_COUNT,
  RequestError,
} from '@roamtab/protocol';
import type { DeviceServices } from '../deviceServices';

export type ImageServices = Pick<DeviceServices, 'fileReader' | 'imagePicker'>;

export interface ImageFile {
  uri: string;
  byteCount: number;
}

/** Checks the picked file's type and size, and converts HEIC to JPEG. Rejects with `RequestError` if it cannot be sent. */
export async function prepareImage(
  { fileReader, imagePicker }: ImageServices,
  pickedUri: string,
): Promise<ImageFile> {
  const type = detectImageType(
    await fileReader.readRange(pickedUri, 0, IMAGE_SIGNATURE_BYTE_COUNT),
  );
  if (type === null) {
    throw new RequestError('upload_unsupported_type', 'The file is not JPEG, PNG, WebP or HEIC.');
  }
  const uri = type === 'heic' ? await imagePicker.convertHeicToJpeg(pickedUri) : pickedUri;
  const byteCount = await fileReader.getByteCount(uri);
  if (byteCount > MAX_IMAGE_BYTE_COUNT) {
    throw new RequestError(
      'upload_too_large',
      `The image has ${byteCount} bytes; the limit is ${MAX_IMAGE_BYTE_COUNT}.`,
    );
  }
  return { uri, byteCount };
}
