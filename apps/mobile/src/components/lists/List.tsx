import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { RefreshControl } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "@/theme/tokens";

export interface ListProps<Item> extends Omit<FlashListProps<Item>, "refreshing" | "onRefresh"> {
  isRefreshing?: boolean;
  /** Enables pull to refresh. */
  onRefresh?(): void;
  /** The list scrolls to its top whenever this value changes, such as the active filter. */
  scrollResetKey?: unknown;
}

/** A virtualized list with the screen's gutters. */
export function List<Item>({
  isRefreshing = false,
  onRefresh,
  scrollResetKey,
  ...props
}: ListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  useEffect(() => {
    if (scrollResetKey !== undefined)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      refreshControl={refreshControl}
      {...props}
    />
  );
}
