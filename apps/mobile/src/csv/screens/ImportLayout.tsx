import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ImportFileProvider } from "./ImportFileProvider";

export function ImportLayout(): ReactNode {
  return (
    <ImportFileProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </ImportFileProvider>
  );
}
