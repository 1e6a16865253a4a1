import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

const { medium, semiBold, bold, extraBold, mono, monoBold } = fontFamilies;

/** The font's space is only 0.18 em wide, so negative tracking is limited to headings. */
export const typography = {
  hero: { fontFamily: bold, fontSize: 44, lineHeight: 54, letterSpacing: -1.3 },
  headline: { fontFamily: bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.9 },
  title: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.7 },
  sheetTitle: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { fontFamily: bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.1 },
  rowTitle: { fontFamily: extraBold, fontSize: 17, lineHeight: 22, letterSpacing: 0 },
  bodyLarge: { fontFamily: medium, fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  headerTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: 0.1 },
  input: { fontFamily: medium, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
  value: { fontFamily: bold, fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20, letterSpacing: 0.1 },
  labelStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20, letterSpacing: 0.1 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: 0.15 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18, letterSpacing: 0.15 },
  footnote: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: 0.15 },
  footnoteStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.15 },
  micro: { fontFamily: bold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: mono, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  monoStrong: { fontFamily: monoBold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  monoOverline: {
    fontFamily: monoBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Proportional digits are 403 to 708 units wide, so columns and changing numbers would shift. */
export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

/** Upper bounds for the system font scale. `compact` is for titles and fixed-width controls. */
export const maxFontScales = { regular: 2, compact: 1.3 } as const;

/** Headings stop growing at this size, where they are still larger than body text at 200%. */
const MAX_HEADING_FONT_SIZE = 36;

export function getMaxFontScale(fontSize: number): number {
  const headingScale = Math.max(MAX_HEADING_FONT_SIZE / fontSize, maxFontScales.compact);
  return Math.min(headingScale, maxFontScales.regular);
}
