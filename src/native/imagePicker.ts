import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import HeicConverter from 'react-native-heic-converter';
import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../services/deviceServices';
import { convertUriToPath, runWithTemporaryFile } from './fileReader';

const MAX_SELECTION_COUNT = 10;
const JPEG_QUALITY = 0.9;

export const imagePicker: ImagePicker = {
  async pickImages() {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: MAX_SELECTION_COUNT,
      // Any lower quality re-encodes every image, screenshots included.
      quality: 1,
      // Both platforms then convert HEIC to JPEG themselves where they can.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (errorCode) {
      throw new Error(`The image picker failed with errorCode=${errorCode}: ${errorMessage}`);
    }
    const images = assets.flatMap(({ uri, fileName = 'image' }) =>
      uri ? [{ uri, fileName }] : [],
    );
    return images.length > 0 ? { status: 'picked', images } : { status: 'cancelled' };
  },

  async convertHeicToJpeg(uri) {
    if (Platform.OS !== 'ios') {
      throw new Error(
        `The picker could not convert uri=${uri}, and Android has no other converter`,
      );
    }
    // The converter requires a `.heic` name, and iOS's picker names an unconverted file `.jpg`.
    return runWithTemporaryFile('heic', async heicPath => {
      await BlobUtil.fs.cp(convertUriToPath(uri), heicPath);
      const result = await HeicConverter.convert({ path: heicPath, quality: JPEG_QUALITY });
      if (!result.success) {
        throw new Error(`HEIC conversion of uri=${uri} failed: ${result.error}`);
      }
      return `file://${encodeURI(result.path)}`;
    });
  },
};
