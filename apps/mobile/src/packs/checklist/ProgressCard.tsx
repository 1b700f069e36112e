import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Card } from "@/components/Card";
import { PillButton } from "@/components/controls/Chip";
import { Gradient } from "@/components/Gradient";
import { Row } from "@/components/layout/Flex";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { useToast } from "@/components/overlays/ToastProvider";
import { Text } from "@/components/Text";
import { useAppDispatch } from "@/store/hooks";
import { colors, motion, radii, spacing } from "@/theme/tokens";
import { resetChecklist, setPacked } from "./checklistActions";
import { useChecklistProgress } from "./useChecklistProgress";

export function ProgressCard({ packId }: { packId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isCompact = useIsCompact();
  const { packedCount, lineCount, isComplete } = useChecklistProgress(packId);

  const percent = lineCount > 0 ? (packedCount / lineCount) * 100 : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.durationMs }),
  }));

  function handleReset(): void {
    const lineIds = dispatch(resetChecklist(packId));
    showToast({
      message: t("checklist.resetResult", { count: lineIds.length }),
      action: { label: t("common.undo"), onPress: () => dispatch(setPacked(lineIds, true)) },
    });
  }

  return (
    <Card hasContours={isComplete} style={[styles.card, isComplete && styles.completeCard]}>
      <Row>
        <Text
          variant={isCompact ? "title" : "hero"}
          color={isComplete ? "accent" : "text"}
          style={styles.count}
        >
          {packedCount}
          <Text variant={isCompact ? "barTitle" : "heading"} color="textMuted">
            {t("checklist.progressSuffix", { lineCount })}
          </Text>
        </Text>
        <PillButton
          icon="restore"
          label={t("checklist.reset")}
          color={packedCount === 0 ? "textMuted" : "text"}
          disabled={packedCount === 0}
          onPress={handleReset}
        />
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={t("checklist.progressLabel", { packedCount, lineCount })}
        aria-valuemin={0}
        aria-valuemax={lineCount}
        aria-valuenow={packedCount}
        style={styles.track}
      >
        <Animated.View style={[styles.fill, fillStyle]}>
          <Gradient />
        </Animated.View>
      </View>
    </Card>
  );
}

const BAR_HEIGHT = 10;

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  completeCard: { borderColor: colors.accent },
  count: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.inset },
  fill: { height: BAR_HEIGHT, borderRadius: radii.pill, overflow: "hidden" },
});
