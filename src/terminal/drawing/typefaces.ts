import type { Skia, SkParagraphBuilder, SkTypeface } from '@shopify/react-native-skia';

import type { TerminalFontUris } from '../../services/deviceServices';

export type SkiaApi = typeof Skia;

export interface TerminalTypefaces {
  /** Regular, bold, italic and bold italic. */
  readonly styles: readonly SkTypeface[];
  readonly symbols: readonly SkTypeface[];
  /**
   * Knows the families below, and on a phone the system's fonts after them. One builder is shared,
   * because it caches font look-ups and its native class has no `dispose`.
   */
  readonly paragraphBuilder: SkParagraphBuilder;
  readonly narrowFamilies: readonly string[];
  readonly wideFamilies: readonly string[];
}

async function loadTypeface(skia: SkiaApi, uri: string): Promise<SkTypeface> {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(await skia.Data.fromURI(uri));
  if (!typeface) {
    throw new Error(`The file at uri ${uri} is not a font`);
  }
  return typeface;
}

export async function loadTypefaces(
  skia: SkiaApi,
  uris: TerminalFontUris,
): Promise<TerminalTypefaces> {
  const loadFiles = (fontUris: string[]): Promise<SkTypeface[]> =>
    Promise.all(fontUris.map(uri => loadTypeface(skia, uri)));
  const [styles, symbols, fallbacks] = await Promise.all([
    loadFiles([uris.regular, uris.bold, uris.italic, uris.boldItalic]),
    loadFiles(uris.symbols),
    loadFiles(uris.fallbacks),
  ]);
  const provider = skia.TypefaceFontProvider.Make();
  const registerFamilies = (typefaces: SkTypeface[], prefix: string): string[] =>
    typefaces.map((typeface, index) => {
      provider.registerFont(typeface, `${prefix}-${index}`);
      return `${prefix}-${index}`;
    });
  // Wide cells skip the text and symbol fonts, which hold monochrome versions of some emoji.
  const wideFamilies = registerFamilies(fallbacks, 'fallback');
  const narrowFamilies = [...registerFamilies([styles[0]!, ...symbols], 'text'), ...wideFamilies];
  const paragraphBuilder = skia.ParagraphBuilder.Make({}, provider);
  return { styles, symbols, paragraphBuilder, narrowFamilies, wideFamilies };
}
