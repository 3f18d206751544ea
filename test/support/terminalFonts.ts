import { readFileSync } from 'node:fs';

import type { TerminalFontUris } from '../../src/services/deviceServices';

/** CanvasKit reads fonts with `fetch`, which takes a data URI and no file path. */
function readDataUri(modulePath: string): string {
  return `data:font/ttf;base64,${readFileSync(require.resolve(modulePath), 'base64')}`;
}

/** The bundled fonts. CJK and emoji fallbacks are large, so they are loaded only on request. */
export function readTerminalFontUris({ includesFallbacks = false } = {}): TerminalFontUris {
  const fallbackPaths = [
    '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
  ];
  return {
    regular: readDataUri('dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf'),
    bold: readDataUri('dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf'),
    italic: readDataUri('dejavu-fonts-ttf/ttf/DejaVuSansMono-Oblique.ttf'),
    boldItalic: readDataUri('dejavu-fonts-ttf/ttf/DejaVuSansMono-BoldOblique.ttf'),
    symbols: [
      '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf',
      '@expo-google-fonts/noto-sans-symbols/400Regular/NotoSansSymbols_400Regular.ttf',
    ].map(readDataUri),
    fallbacks: includesFallbacks ? fallbackPaths.map(readDataUri) : [],
  };
}
