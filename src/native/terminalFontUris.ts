import symbols2 from '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf';
import symbols from '@expo-google-fonts/noto-sans-symbols/400Regular/NotoSansSymbols_400Regular.ttf';
import bold from 'dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf';
import boldItalic from 'dejavu-fonts-ttf/ttf/DejaVuSansMono-BoldOblique.ttf';
import italic from 'dejavu-fonts-ttf/ttf/DejaVuSansMono-Oblique.ttf';
import regular from 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf';
import { Image } from 'react-native';
import type { TerminalFontUris } from '../services/deviceServices';

const resolveUri = (assetId: number): string => Image.resolveAssetSource(assetId).uri;

export const terminalFontUris: TerminalFontUris = {
  regular: resolveUri(regular),
  bold: resolveUri(bold),
  italic: resolveUri(italic),
  boldItalic: resolveUri(boldItalic),
  symbols: [symbols2, symbols].map(resolveUri),
  // Skia falls back to the system's CJK and emoji fonts.
  fallbacks: [],
};
