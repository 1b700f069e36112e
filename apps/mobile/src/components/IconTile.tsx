import { CATEGORY_COLORS, type Category } from "@tareline/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getTint, radii, sizes } from "@/theme/tokens";
import { CATEGORY_ICONS } from "./categoryIcons";
import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, color }: { icon: IconName; color: string }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

export function CategoryTile({ category }: { category: Category }): ReactNode {
  return <IconTile icon={CATEGORY_ICONS[category]} color={CATEGORY_COLORS[category]} />;
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
