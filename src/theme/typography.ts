import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Manrope_400Regular',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 1.5;

const { regular, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  hero: { fontFamily: bold, fontSize: 52, lineHeight: 62, letterSpacing: -1.5 },
  title: { fontFamily: bold, fontSize: 30, lineHeight: 40, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  bodyBold: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  captionBold: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: semiBold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
