import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { playSelectionHaptic } from "@/lib/haptics";
import { colors, sizes } from "@/theme/tokens";
import { typography } from "@/theme/typography";

const TABS = [
  { name: "index", titleKey: "common.tabs.closet", icon: "wardrobe-outline" },
  { name: "trips", titleKey: "common.tabs.trips", icon: "image-filter-hdr-outline" },
  { name: "research", titleKey: "common.tabs.research", icon: "feather" },
  { name: "settings", titleKey: "common.tabs.settings", icon: "cog-outline" },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // Only Android enlarges the labels. iOS shows its large content viewer on a long press.
  const extraLabelHeight =
    Platform.OS === "android" ? typography.smallLabel.lineHeight * (fontScale - 1) : 0;
  return (
    <Tabs
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: [typography.smallLabel, { fontWeight: "normal" }],
        tabBarStyle: { height: sizes.listRow + extraLabelHeight + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          options={{
            title: t(tab.titleKey),
            tabBarIcon: ({ color, size }) => <Icon name={tab.icon} color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
