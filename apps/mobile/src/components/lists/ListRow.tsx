import type { PropsWithChildren, ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { type ColorName, colors, sizes, spacing } from "@/theme/tokens";
import { Touchable } from "../controls/Touchable";
import { Column, Row } from "../layout/Flex";
import { Text } from "../Text";

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Maximum line count of the subtitle; 0 is unlimited. */
  subtitleLineCount?: number;
  /** Shown beside the subtitle. */
  tag?: ReactNode;
  leading?: ReactNode;
  /** A figure at the end of the row, before `children`. */
  value?: string;
  hasDivider?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = "textMuted",
  subtitleLineCount = 1,
  tag,
  leading,
  value,
  hasDivider = true,
  isDisabled,
  onPress,
  children,
  ...accessibilityProps
}: PropsWithChildren<ListRowProps>): ReactNode {
  const style = [styles.row, hasDivider && styles.divider];
  const content = (
    <>
      {leading}
      <Column gap="xxs" isFlexible>
        <Text variant="row" color={titleColor}>
          {title}
        </Text>
        {subtitle || tag ? (
          <Row gap="xs" isWrapping>
            {subtitle ? (
              <Text
                variant="caption"
                color={subtitleColor}
                numberOfLines={subtitleLineCount}
                style={styles.subtitle}
              >
                {subtitle}
              </Text>
            ) : null}
            {tag}
          </Row>
        ) : null}
      </Column>
      {value ? (
        <Text variant="bodyStrong" isTabular>
          {value}
        </Text>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} disabled={isDisabled} style={style} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={style} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  subtitle: { flexShrink: 1 },
});
