import { typography } from "./typography";

const BRAND_FONT = { fontFamily: typography.wordmark.fontFamily };

/** The type scale of the summary card, in the units of its 360 × 640 layout grid. */
export const cardTypography = {
  largeTitle: { ...BRAND_FONT, fontSize: 32, lineHeight: 38 },
  mediumTitle: { ...BRAND_FONT, fontSize: 23, lineHeight: 28 },
  smallTitle: { ...BRAND_FONT, fontSize: 17, lineHeight: 21 },
  wordmark: { ...BRAND_FONT, fontSize: 16, lineHeight: 20 },
  hero: { ...typography.hero, fontSize: 64, lineHeight: 74, letterSpacing: -2 },
  unit: typography.heading,
  eyebrow: typography.eyebrow,
  label: typography.smallLabel,
  figure: typography.row,
  category: typography.caption,
  categoryFigure: typography.label,
} as const;

export type CardTextVariant = keyof typeof cardTypography;
