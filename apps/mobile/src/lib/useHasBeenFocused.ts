import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";

/** Returns whether the screen has had focus at any time since the calling component mounted. */
export function useHasBeenFocused(): boolean {
  const navigation = useNavigation();
  const [hasBeenFocused, setHasBeenFocused] = useState(navigation.isFocused());
  useEffect(() => navigation.addListener("focus", () => setHasBeenFocused(true)), [navigation]);
  return hasBeenFocused;
}
