import { type NativeStackNavigationOptions, Stack } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useAuthState } from "@/auth/AuthProvider";
import { useEntitlementRefresh } from "@/billing/useEntitlementRefresh";
import { OverlayProvider } from "@/components/overlays/OverlayProvider";
import { ToastProvider } from "@/components/overlays/ToastProvider";
import { useAppSelector } from "@/store/hooks";
import { selectIsFirstRun } from "@/store/unitSystem";
import { AccountProvider } from "@/sync/AccountProvider";
import { SyncBannerLayout } from "@/sync/SyncBannerLayout";
import { radii } from "@/theme/tokens";

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // By default iOS 26 navigates back on any right swipe, even one meant for a row or the calendar.
  fullScreenGestureEnabled: false,
};

const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  ...SCREEN_OPTIONS,
  animation: "slide_from_bottom",
};

const FORM_SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...SCREEN_OPTIONS,
  presentation: "formSheet",
  sheetAllowedDetents: [1],
  sheetCornerRadius: radii.sheet,
  sheetGrabberVisible: true,
};

// Android's bottom sheet finds its scroll view only during native layout. Scrolling up in a list
// that mounts later, such as search results, would dismiss the sheet and discard the selection.
const SHEET_OPTIONS = Platform.OS === "android" ? SLIDE_UP_OPTIONS : FORM_SHEET_OPTIONS;

/** The layout of every screen that needs a signed-in user. */
export function AccountLayout(): ReactNode {
  const authState = useAuthState();
  if (authState.status !== "signedIn") return null;
  return (
    <AccountProvider account={authState.account}>
      <SyncBannerLayout>
        <ToastProvider>
          <AccountStack />
        </ToastProvider>
      </SyncBannerLayout>
    </AccountProvider>
  );
}

function AccountStack(): ReactNode {
  const isFirstRun = useAppSelector(selectIsFirstRun);
  useEntitlementRefresh();
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith("(sheets)") ? SHEET_OPTIONS : SCREEN_OPTIONS
      }
      screenLayout={({ children }) => <OverlayProvider>{children}</OverlayProvider>}
    >
      <Stack.Protected guard={!isFirstRun}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
      </Stack.Protected>
      <Stack.Protected guard={isFirstRun}>
        <Stack.Screen name="first-run" options={{ animation: "fade" }} />
      </Stack.Protected>
      <Stack.Screen name="upgrade" options={SLIDE_UP_OPTIONS} />
    </Stack>
  );
}
