export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, field: 14, card: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const CARD_SHADOW = '0 2px 8px rgba(20, 20, 50, 0.05)';
export const FLOATING_SHADOW = '0 8px 32px rgba(0, 0, 0, 0.24)';

/** The alpha of a color behind an icon, a notice, text in that color, and at a card's two ends. */
export const tintAlpha = {
  block: 0.2,
  chip: 0.14,
  notice: 0.1,
  label: 0.06,
  cardStart: 0.16,
  cardEnd: 0.03,
} as const;

export const fontFamily = {
  extraLight: 'Inter_200ExtraLight',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** `maxScale` limits the growth of text that is large already, as the system's own styles do. */
export const textVariants = {
  timer: { fontFamily: fontFamily.extraLight, fontSize: 56, lineHeight: 64, maxScale: 1 },
  display: { fontFamily: fontFamily.bold, fontSize: 40, lineHeight: 48, maxScale: 1.3 },
  largeTitle: { fontFamily: fontFamily.bold, fontSize: 32, lineHeight: 38, maxScale: 1.25 },
  title: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  subtitle: { fontFamily: fontFamily.semiBold, fontSize: 20, lineHeight: 26, maxScale: 1.7 },
  headline: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 22, maxScale: 2 },
  calloutStrong: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  callout: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 20, maxScale: 2 },
  footnoteStrong: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  footnote: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  captionStrong: { fontFamily: fontFamily.semiBold, fontSize: 11, lineHeight: 14, maxScale: 2 },
  caption: { fontFamily: fontFamily.regular, fontSize: 11, lineHeight: 14, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;
