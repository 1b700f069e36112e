import { CATEGORY_COLORS, type CalorieComponent, formatNumber } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/layout/Flex";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Text } from "@/components/Text";
import { colors, radii, spacing } from "@/theme/tokens";

const COMPONENT_TILES: Record<CalorieComponent["name"], { icon: IconName; color: string }> = {
  resting: { icon: "heart-pulse", color: colors.warning },
  hiking: { icon: "shoe-print", color: colors.accent },
  cold: { icon: "snowflake", color: CATEGORY_COLORS.water },
  bodyType: { icon: "human", color: CATEGORY_COLORS.clothing },
};

export function CalorieBreakdown({ components }: { components: CalorieComponent[] }): ReactNode {
  const { t } = useTranslation();
  const positiveComponents = components.filter(({ kcal }) => kcal > 0);
  return (
    <View>
      <SectionHeader title={t("calories.breakdown")} />
      <Row aria-hidden gap="xxs" style={styles.bar}>
        {positiveComponents.map(({ name, kcal }) => (
          <View
            key={name}
            style={[
              styles.segment,
              { flexGrow: kcal, backgroundColor: COMPONENT_TILES[name].color },
            ]}
          />
        ))}
      </Row>
      {components.map(({ name, kcal }) => (
        <ListRow
          key={name}
          accessible
          leading={<IconTile {...COMPONENT_TILES[name]} />}
          title={t(`calories.components.${name}.title`)}
          subtitle={t(`calories.components.${name}.message`)}
          subtitleLineCount={0}
          value={t("calories.amount", { kcal: formatNumber(kcal) })}
        />
      ))}
      <Text variant="caption" color="textMuted" style={styles.disclaimer}>
        {t("calories.disclaimer")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: spacing.sm, borderRadius: radii.pill, overflow: "hidden" },
  segment: { height: spacing.sm },
  disclaimer: { marginTop: spacing.md },
});
