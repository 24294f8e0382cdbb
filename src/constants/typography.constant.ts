/** Each value is both the file name in assets/fonts and the font's PostScript name. */
export const FONT_FAMILIES = {
  regular: 'Literata-Regular',
  semibold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
} as const;

/** Sizes that are already large follow the system text size less far than body text does. */
export const TEXT_SIZES = {
  display: { fontSize: 48, lineHeight: 60, maxFontSizeMultiplier: 1.2 },
  figure: { fontSize: 34, lineHeight: 42, maxFontSizeMultiplier: 1.2 },
  title: { fontSize: 28, lineHeight: 36, maxFontSizeMultiplier: 1.3 },
  heading: { fontSize: 22, lineHeight: 29, maxFontSizeMultiplier: 1.6 },
  bar: { fontSize: 20, lineHeight: 26, maxFontSizeMultiplier: 1.2 },
  subheading: { fontSize: 18, lineHeight: 25, maxFontSizeMultiplier: 1.8 },
  body: { fontSize: 16, lineHeight: 22, maxFontSizeMultiplier: 2 },
  caption: { fontSize: 14, lineHeight: 20, maxFontSizeMultiplier: 2 },
  tab: { fontSize: 13, lineHeight: 18, maxFontSizeMultiplier: 1.2 },
} as const;
