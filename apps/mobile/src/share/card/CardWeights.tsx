import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme/tokens";
import { CardText } from "./CardText";
import type { CardContent } from "./cardContent";
import { useCardScale } from "./cardLayout";

export function CardWeights({ content }: { content: CardContent }): ReactNode {
  const { t } = useTranslation();
  const scale = useCardScale();

  function renderTile(label: string, weight: string): ReactNode {
    return (
      <View
        style={[styles.tile, { padding: spacing.sm * scale, borderRadius: radii.tile * scale }]}
      >
        <CardText variant="label" color="textMuted">
          {label}
        </CardText>
        <CardText variant="figure">{weight}</CardText>
      </View>
    );
  }

  return (
    <View>
      <CardText variant="label" color="textMuted">
        {t("packs.weights.baseWeight")}
      </CardText>
      <View style={[styles.hero, { gap: spacing.xs * scale, marginBottom: spacing.sm * scale }]}>
        <CardText variant="hero">{content.baseWeight.amount}</CardText>
        <CardText variant="unit" color="textMuted">
          {content.baseWeight.unit}
        </CardText>
      </View>
      <View style={[styles.tiles, { gap: spacing.sm * scale }]}>
        {renderTile(t("packs.weights.total"), content.totalWeight)}
        {renderTile(t("packs.weights.worn"), content.wornWeight)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "baseline" },
  tiles: { flexDirection: "row" },
  tile: { flex: 1, backgroundColor: colors.inset },
});
