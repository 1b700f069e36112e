import { expect, it } from "vitest";
import { foldText } from "./text";

it.each([
  ["Fjällräven", "fjallraven"],
  ["NORRØNA", "norrona"],
  ["Fußsack", "fusssack"],
])("foldText folds %s to %s", (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
