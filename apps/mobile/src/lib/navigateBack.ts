import { router } from "expo-router";

/** Closes the current screen. One that a link opened has no predecessor, and gives way to Closet. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
