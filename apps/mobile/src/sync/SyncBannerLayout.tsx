import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/Icon";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { useAppSelector } from "@/store/hooks";
import { type ColorName, colors, getTint, sizes, spacing } from "@/theme/tokens";
import { selectIsOffline } from "./syncSelectors";

/** Shows the offline and storage banners above every screen. */
export function SyncBannerLayout({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector((state) => state.syncStatus.hasStorageFailed);
  const hasBanner = isOffline || hasStorageFailed;
  // A banner already clears the status bar, so the screens below it must not.
  const screenInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <View style={[styles.layout, hasBanner && { paddingTop: insets.top }]}>
      {hasStorageFailed && (
        <Banner icon="alert-outline" color="danger" message={t("sync.storageBanner")} />
      )}
      {isOffline && (
        <Banner icon="cloud-off-outline" color="warning" message={t("sync.offlineBanner")} />
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

function Banner({
  icon,
  color,
  message,
}: {
  icon: IconName;
  color: ColorName;
  message: string;
}): ReactNode {
  useAnnouncement(message);
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: getTint(colors[color]) }]}>
      <Icon name={icon} color={colors[color]} size={sizes.smallIcon} />
      <Text variant="label" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  banner: {
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
});
