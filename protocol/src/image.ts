export const MAX_IMAGE_BYTE_COUNT = 20 * 1024 * 1024;

/** How many leading bytes `detectImageType` needs. */
export const IMAGE_SIGNATURE_BYTE_COUNT = 12;

export type ImageType = 'jpeg' | 'png' | 'webp' | 'heic';

const SIGNATURES: [ImageType, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n\x1a\n/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['heic', /^.{4}ftyp(hei[cxms]|hev[cxms]|mif1|msf1)/s],
];

/** Recognises an image by its first bytes, since file names and reported MIME types can be wrong. */
export function detectImageType(leadingBytes: ArrayLike<number>): ImageType | null {
  const signature = String.fromCharCode(
    ...Array.from({ length: IMAGE_SIGNATURE_BYTE_COUNT }, (_, index) => leadingBytes[index] ?? 0),
  );
  return SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0] ?? null;
}
