import { type NativeStackNavigationOptions, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useAuthState } from "@/auth/AuthProvider";
import { useEntitlementRefresh } from "@/billing/useEntitlementRefresh";
import { OverlayProvider } from "@/components/overlays/OverlayProvider";
import { ToastProvider } from "@/components/overlays/ToastProvider";
import { useAppSelector } from "@/store/hooks";
import { selectIsFirstRun } from "@/store/unitSystem";
import { AccountProvider } from "@/sync/AccountProvider";
import { SyncBannerLayout } from "@/sync/SyncBannerLayout";
import { radii } from "@/theme/tokens";

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...SCREEN_OPTIONS,
  presentation: "formSheet",
  sheetAllowedDetents: [1],
  sheetCornerRadius: radii.sheet,
  sheetGrabberVisible: true,
};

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
      <Stack.Screen name="upgrade" options={{ animation: "slide_from_bottom" }} />
    </Stack>
  );
}
