import type { TextStyle } from 'react-native';

/** PostScript names of the bundled files. Each is one weight, so no style sets `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  monospace: 'DejaVuSansMono',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  titleLarge: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  labelSmall: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.55,
    textTransform: 'uppercase',
  },
  monospace: { fontFamily: fonts.monospace, fontSize: 13, lineHeight: 18 },
  monospaceSmall: { fontFamily: fonts.monospace, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits of the system's text scale. Bars and chips have a fixed height, so they grow less. */
export const maxFontScale = { content: 2, compact: 1.3 } as const;

/**
 * Variants that grow less than `maxFontScale.content`: large sizes, as the systems' own text styles
 * do, and monospace, so that a path or a command still fits a line.
 */
export const maxVariantFontScale: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  headline: 1.5,
  titleLarge: 1.6,
  title: 1.75,
  bodyLarge: 1.75,
  monospace: 1.5,
  monospaceSmall: 1.5,
};
