import { useWindowDimensions } from "react-native";
import { sizes, spacing } from "@/theme/tokens";
import type { TextVariant } from "@/theme/typography";

export interface TableLayout {
  labelVariant: TextVariant;
  weightVariant: TextVariant;
  labelWidth: number;
  columnWidth: number;
  /** The label column and the pack columns are separate views, which a fixed height aligns. */
  rowHeight: number;
  isScrollable: boolean;
}

const REGULAR = {
  labelVariant: "body",
  weightVariant: "bodyStrong",
  labelWidth: 84,
  minColumnWidth: 72,
} as const;

/** Fits three packs in a window of 320 points. */
const DENSE = {
  labelVariant: "caption",
  weightVariant: "label",
  labelWidth: 72,
  minColumnWidth: 60,
} as const;

/** The screen's gutter, and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.gutter + spacing.lg + 1);

export function useTableLayout(packCount: number): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  const preset = packCount > 2 ? DENSE : REGULAR;
  const labelWidth = preset.labelWidth * fontScale;
  const minColumnWidth = preset.minColumnWidth * fontScale;
  const viewportWidth = width - HORIZONTAL_INSET - labelWidth;
  const maxColumnCount = Math.floor(viewportWidth / minColumnWidth);
  const isScrollable = packCount > maxColumnCount;
  // Half a column at the edge shows that the table scrolls.
  const visibleColumnCount = isScrollable ? Math.max(maxColumnCount, 2) - 0.5 : packCount;
  return {
    labelVariant: preset.labelVariant,
    weightVariant: preset.weightVariant,
    labelWidth,
    columnWidth: Math.max(viewportWidth / visibleColumnCount, minColumnWidth),
    rowHeight: sizes.touchTarget * fontScale,
    isScrollable,
  };
}
