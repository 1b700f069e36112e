import type { RefObject } from "react";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

const PNG_SIZE = { width: 1080, height: 1920 };

/** Returns the size in points at which a view has the PNG's pixel size, and needs no resampling. */
export function getCaptureSize(): { width: number; height: number } {
  const pixelRatio = PixelRatio.get();
  return { width: PNG_SIZE.width / pixelRatio, height: PNG_SIZE.height / pixelRatio };
}

/** Writes the view of `cardRef` to a temporary PNG of 1080 × 1920 pixels, and returns its URI. */
export async function captureCard(cardRef: RefObject<View | null>): Promise<string> {
  // On iOS, `captureRef` takes points and returns a path. On Android, pixels and a file URI.
  const size = Platform.OS === "ios" ? getCaptureSize() : PNG_SIZE;
  const pathOrUri = await captureRef(cardRef, { format: "png", ...size });
  return pathOrUri.startsWith("/") ? `file://${pathOrUri}` : pathOrUri;
}
