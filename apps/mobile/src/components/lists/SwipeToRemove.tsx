import { type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { colors, getTint, radii, spacing } from "@/theme/tokens";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../Icon";
import { Text } from "../Text";

interface SwipeToRemoveProps {
  /** Identifies the row's item. A list recycles rows, and a recycled row must start closed. */
  itemId: string;
  label: string;
  onRemove(): void;
}

/** Reveals a remove button on a swipe. It is a shortcut: the row must also offer the action by tap. */
export function SwipeToRemove({
  itemId,
  label,
  onRemove,
  children,
}: PropsWithChildren<SwipeToRemoveProps>): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of itemId is the trigger.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function handlePress(): void {
    swipeableRef.current?.close();
    onRemove();
  }

  const renderAction = (): ReactNode => (
    <View aria-hidden>
      <Touchable tabIndex={-1} onPress={handlePress} style={styles.action}>
        <Icon name="trash-can-outline" color={colors.danger} />
        <Text variant="smallLabel" color="danger">
          {label}
        </Text>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      // The screen's edge is left to the swipe-back gesture.
      hitSlop={{ left: -spacing.xxl }}
      overshootRight={false}
      renderRightActions={renderAction}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.background },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginLeft: spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: getTint(colors.danger),
  },
});
