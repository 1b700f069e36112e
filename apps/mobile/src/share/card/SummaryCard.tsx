import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppMark } from "@/components/AppMark";
import type { CardTextVariant } from "@/theme/cardTypography";
import { colors, spacing } from "@/theme/tokens";
import { CardBackground } from "./CardBackground";
import { CardBars } from "./CardBars";
import { CardText } from "./CardText";
import { CardWeights } from "./CardWeights";
import type { CardContent } from "./cardContent";
import { CARD_GRID, CardScaleContext } from "./cardLayout";

interface SummaryCardProps {
  ref?: Ref<View>;
  content: CardContent;
  /** In points. The height and every other length are proportional to it. */
  width: number;
}

const PADDING = { horizontal: 28, vertical: 44 };
const MARK_SIZE = 24;

function getTitleVariant(title: string): CardTextVariant {
  if (title.length <= 22) return "largeTitle";
  return title.length <= 44 ? "mediumTitle" : "smallTitle";
}

export function SummaryCard({ ref, content, width }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const scale = width / CARD_GRID.width;
  const layout = {
    width,
    height: CARD_GRID.height * scale,
    gap: spacing.lg * scale,
    paddingHorizontal: PADDING.horizontal * scale,
    paddingVertical: PADDING.vertical * scale,
  };

  return (
    <CardScaleContext value={scale}>
      <View ref={ref} collapsable={false} style={[styles.card, layout]}>
        <CardBackground />
        <View style={{ gap: spacing.xs * scale }}>
          <CardText variant="eyebrow" color="accent">
            {content.eyebrow}
          </CardText>
          <CardText variant={getTitleVariant(content.title)}>{content.title}</CardText>
        </View>
        <CardWeights content={content} />
        <CardBars bars={content.bars} />
        <View style={[styles.brand, { gap: spacing.sm * scale }]}>
          <AppMark size={MARK_SIZE * scale} />
          <CardText variant="wordmark">{t("common.appName")}</CardText>
        </View>
      </View>
    </CardScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "center", backgroundColor: colors.background },
  brand: { flexDirection: "row", alignItems: "center" },
});
