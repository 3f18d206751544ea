import type { ImagePicker, ImagePickerResult } from '../../src/services/deviceServices';
import type { FakeFileReader } from './FakeFileReader';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

export interface FakePhoto {
  fileName: string;
  bytes: Uint8Array;
}

export class FakeImagePicker implements ImagePicker {
  isDenied = false;
  /** The user's selection. An empty list cancels the picker. */
  selectPhotos: () => Promise<FakePhoto[]> = async () => [];

  constructor(private readonly fileReader: FakeFileReader) {}

  setSelection(photos: FakePhoto[]): void {
    this.selectPhotos = async () => photos;
  }

  async pickImages(): Promise<ImagePickerResult> {
    if (this.isDenied) {
      return { status: 'denied' };
    }
    const images = (await this.selectPhotos()).map(({ fileName, bytes }) => ({
      fileName,
      uri: this.fileReader.addFile(fileName, bytes),
    }));
    return images.length > 0 ? { status: 'picked', images } : { status: 'cancelled' };
  }

  /** Replaces only the file signature: the result is not a decodable image. */
  async convertHeicToJpeg(uri: string): Promise<string> {
    const bytes = this.fileReader.getBytes(uri).slice();
    bytes.set(JPEG_SIGNATURE);
    return this.fileReader.addFile('converted.jpg', bytes);
  }
}
