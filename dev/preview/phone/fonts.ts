import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import interMedium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf?url';
import interSemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf?url';
import emoji from '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf?url';
import cjkRegular from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf?url';
import cjkSemiBold from '@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf?url';
import symbols2 from '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf?url';
import symbols from '@expo-google-fonts/noto-sans-symbols/400Regular/NotoSansSymbols_400Regular.ttf?url';
import mathSymbols from 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf?url';
import monoBold from 'dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf?url';
import monoBoldItalic from 'dejavu-fonts-ttf/ttf/DejaVuSansMono-BoldOblique.ttf?url';
import monoItalic from 'dejavu-fonts-ttf/ttf/DejaVuSansMono-Oblique.ttf?url';
import monoRegular from 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf?url';
import type { TerminalFontUris } from '../../../src/services/deviceServices';

const CJK_RANGE = 'U+2E80-9FFF, U+F900-FAFF, U+FE30-FE4F, U+FF00-FFEF';
const EMOJI_RANGE = 'U+1F000-1FAFF';

const INTERFACE_FONTS = [
  { family: 'Inter-Regular', url: interRegular, cjkUrl: cjkRegular },
  { family: 'Inter-Medium', url: interMedium, cjkUrl: cjkRegular },
  { family: 'Inter-SemiBold', url: interSemiBold, cjkUrl: cjkSemiBold },
  { family: 'Inter-Bold', url: interBold, cjkUrl: cjkSemiBold },
  { family: 'DejaVuSansMono', url: monoRegular, cjkUrl: cjkRegular },
];

export const terminalFontUris: TerminalFontUris = {
  regular: monoRegular,
  bold: monoBold,
  italic: monoItalic,
  boldItalic: monoBoldItalic,
  symbols: [symbols2, symbols],
  fallbacks: [cjkRegular, emoji, mathSymbols],
};

/** Registers the bundled font families, with the fallbacks that a phone's system would supply. */
export async function loadInterfaceFonts(): Promise<void> {
  await Promise.all(
    INTERFACE_FONTS.map(({ family, url, cjkUrl }) => {
      const face = new FontFace(family, `url(${url})`);
      document.fonts.add(face);
      document.fonts.add(new FontFace(family, `url(${cjkUrl})`, { unicodeRange: CJK_RANGE }));
      document.fonts.add(new FontFace(family, `url(${emoji})`, { unicodeRange: EMOJI_RANGE }));
      return face.load();
    }),
  );
}
