import { useFonts } from "expo-font";
import { DarkTheme, Stack, type Theme, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { QueryProvider } from "@/api/QueryProvider";
import { AuthProvider, useAuthState } from "@/auth/AuthProvider";
import { colors } from "@/theme/tokens";
import { FONT_SOURCES } from "@/theme/typography";

preventAutoHideAsync();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  },
};

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <QueryProvider>
            <AuthProvider>
              <RootStack />
            </AuthProvider>
          </QueryProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactNode {
  const { status } = useAuthState();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === "signedIn"}>
        <Stack.Screen name="(account)" options={{ animation: "fade" }} />
      </Stack.Protected>
      <Stack.Protected guard={status === "signedOut"}>
        <Stack.Screen name="sign-in/index" options={{ animation: "fade" }} />
        <Stack.Screen name="sign-in/code" />
      </Stack.Protected>
    </Stack>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
