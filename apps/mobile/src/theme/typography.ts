import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";
import type { TextStyle } from "react-native";

export const FONT_SOURCES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Syne_700Bold,
  // An icon would otherwise load its font after the splash screen, and be blank until then.
  MaterialDesignIcons: require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
};

/** The largest factor by which the system text size enlarges text. iOS goes beyond 3. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  hero: { fontFamily: "Inter_800ExtraBold", fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  title: { fontFamily: "Inter_800ExtraBold", fontSize: 30, lineHeight: 37, letterSpacing: -0.7 },
  heading: { fontFamily: "Inter_700Bold", fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  barTitle: { fontFamily: "Inter_700Bold", fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: "Inter_400Regular", fontSize: 17, lineHeight: 24 },
  row: { fontFamily: "Inter_600SemiBold", fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: "Inter_400Regular", fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: "Inter_600SemiBold", fontSize: 15, lineHeight: 21 },
  button: { fontFamily: "Inter_700Bold", fontSize: 15, lineHeight: 20 },
  label: { fontFamily: "Inter_600SemiBold", fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: "Inter_400Regular", fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: "Inter_600SemiBold", fontSize: 11, lineHeight: 15 },
  eyebrow: {
    fontFamily: "Inter_700Bold",
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  wordmark: { fontFamily: "Syne_700Bold", fontSize: 40, lineHeight: 48, letterSpacing: -0.5 },
} as const satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_SOURCES }>;

export type TextVariant = keyof typeof typography;
