import { foldText } from "@tareline/core";
import { compareText } from "./compareText";

/** Returns `records` in order of name, ignoring case and accents. */
export function sortByName<Entry extends { name: string }>(records: readonly Entry[]): Entry[] {
  return [...records].sort((left, right) => compareText(foldText(left.name), foldText(right.name)));
}
