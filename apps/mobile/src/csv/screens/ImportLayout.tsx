import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ImportSessionProvider } from "./ImportSessionProvider";

export function ImportLayout(): ReactNode {
  return (
    <ImportSessionProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </ImportSessionProvider>
  );
}
