import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type ColorName, colors, getTint, radii, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout/Flex";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface NoticeProps {
  message: string;
  color?: ColorName;
  icon?: IconName;
}

/** An inline warning, error or confirmation. */
export function Notice({
  message,
  color = "warning",
  icon = "alert-circle-outline",
}: NoticeProps): ReactNode {
  useAnnouncement(message);
  return (
    <Row
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: getTint(colors[color]) }]}
    >
      <Icon name={icon} color={colors[color]} />
      <Text variant="label" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.tile },
  message: { flex: 1 },
});
