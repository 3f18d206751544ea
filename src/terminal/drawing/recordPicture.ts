import type { SkCanvas, SkPicture, SkRect } from '@shopify/react-native-skia';

import type { SkiaApi } from './typefaces';

/** Skia skips a picture whose `bounds` are off the screen. */
export function recordPicture(
  skia: SkiaApi,
  bounds: SkRect,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
