import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'OpenSauceOne-Regular',
  medium: 'OpenSauceOne-Medium',
  semibold: 'OpenSauceOne-SemiBold',
  bold: 'OpenSauceOne-Bold',
  code: 'SourceCodePro-Regular',
  codeBold: 'SourceCodePro-Bold',
} as const;

export type FontName = keyof typeof FONTS;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Limits system text scaling in fixed bars and keys, so that they leave room for the content. */
export const FIXED_BAR_FONT_SCALE = 1.3;
