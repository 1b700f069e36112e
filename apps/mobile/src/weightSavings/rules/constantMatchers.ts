/** Matchers for rules whose result depends on the current gear alone. */
import type { Matcher } from "./types";

export const returnMatch: Matcher = () => "match";
export const returnUnknown: Matcher = () => "unknown";
