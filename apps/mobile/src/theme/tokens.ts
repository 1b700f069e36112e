import { PALETTE } from "@tareline/core";

export const colors = {
  ...PALETTE,
  scrim: "rgba(0, 0, 0, 0.64)",
  textHighlight: `${PALETTE.accent}59`,
  transparent: "transparent",
} as const;
export type ColorName = keyof typeof PALETTE;

/** Returns `hexColor` (`#RRGGBB`) at 12% opacity: the fill behind an icon or a tag of that colour. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
} as const;

export const radii = { tag: 6, tile: 10, card: 16, sheet: 22, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  chip: 34,
  field: 48,
  button: 50,
  listRow: 56,
  iconTile: 38,
  smallIcon: 16,
  icon: 22,
  largeIcon: 28,
} as const;

export const motion = {
  pressScale: 0.97,
  spring: { damping: 20, stiffness: 320, mass: 0.7 },
  durationMs: 180,
} as const;
