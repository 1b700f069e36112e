import { formatExactWeight, formatWeight, type PackTotals, type UnitSystem } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { FigureTile } from "@/components/FigureTile";
import { Row } from "@/components/layout/Flex";

const WEIGHT_NAMES = ["total", "pack", "worn", "consumable"] as const;
const MIN_SINGLE_ROW_WIDTH = 370;

/** The layout depends on the window alone, so that an edit never moves the list below it. */
export function WeightTiles({
  totals,
  unitSystem,
}: {
  totals: PackTotals;
  unitSystem: UnitSystem;
}): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();

  const tiles = WEIGHT_NAMES.map((name) => {
    const grams = totals[`${name}Grams`];
    return (
      <FigureTile
        key={name}
        label={t(`packs.weights.${name}`)}
        value={formatWeight(grams, unitSystem)}
        caption={formatExactWeight(grams, unitSystem)}
      />
    );
  });

  if (width / fontScale >= MIN_SINGLE_ROW_WIDTH) return <Row gap="xs">{tiles}</Row>;
  return (
    <Row isWrapping>
      {tiles.map((tile) => (
        <Row key={tile.key} style={styles.cell}>
          {tile}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexBasis: "40%", flexGrow: 1, alignSelf: "stretch" } });
