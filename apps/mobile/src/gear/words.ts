import { foldText } from "@tareline/core";

/** Returns the words of `text` in the form that vocabulary tables use: lowercase, no accents. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns the entries of a vocabulary table's comma-separated `list`. */
export function splitList(list: string): string[] {
  return list.split(",").map((entry) => entry.trim());
}
