import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type ColorName, colors, radii, spacing } from "@/theme/tokens";
import { Row } from "./layout/Flex";
import { Tag } from "./Tag";
import { Text } from "./Text";

interface FigureTileProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string | null;
  tag?: string;
}

/** A labelled figure inside a card. Tiles in a wrapping `Row` share its width. */
export function FigureTile({ label, value, valueColor, caption, tag }: FigureTileProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, caption, tag].filter(Boolean).join(", ")}
      style={styles.tile}
    >
      <Row gap="xs">
        <Text variant="smallLabel" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {tag ? <Tag label={tag} /> : null}
      </Row>
      <Text variant="row" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {caption ? (
        <Text variant="smallLabel" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: "stretch",
    padding: spacing.sm,
    paddingRight: spacing.xxs,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  label: { paddingVertical: spacing.xxs },
});
