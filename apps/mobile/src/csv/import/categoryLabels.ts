import { CATEGORIES, type Category } from "@tareline/core";
import { classifyProduct } from "@/gear/classifyProduct";
import { splitList, splitWords } from "@/gear/words";
import { hasValue } from "./cells";
import { CATEGORY_FILLER_WORDS, CATEGORY_WORDS, MIXED_CATEGORY_WORDS } from "./vocabulary";

const CATEGORIES_BY_WORD = new Map(
  CATEGORIES.flatMap((category) =>
    splitList(CATEGORY_WORDS[category]).map((word) => [word, category] as const),
  ),
);
const LETTER_SPACED_PATTERN = /^\S( +\S)+$/;
const CONJUNCTION_PATTERN = /[&+/,]|\b(and|und|et)\b/i;

function splitLabelWords(label: string): string[] {
  return splitWords(LETTER_SPACED_PATTERN.test(label) ? label.replace(/(\S) /g, "$1") : label);
}

export function isCategoryWord(word: string): boolean {
  return (
    CATEGORIES_BY_WORD.has(word) ||
    MIXED_CATEGORY_WORDS.has(word) ||
    CATEGORY_FILLER_WORDS.has(word)
  );
}

/** Tests whether `text` is a category's name and nothing else: "Sleep system", not "Sleep socks". */
export function isCategoryLabel(text: string): boolean {
  const words = splitLabelWords(text);
  return words.every(isCategoryWord) && words.some((word) => !CATEGORY_FILLER_WORDS.has(word));
}

/** Returns the category of `label`, or null for a missing or mixed one. */
export function parseCategoryLabel(label: string): Category | null {
  if (!hasValue(label)) return null;
  const words = splitLabelWords(label);
  const [category, ...otherCategories] = new Set(
    words.flatMap((word) => CATEGORIES_BY_WORD.get(word) ?? []),
  );
  if (!category && words.some((word) => MIXED_CATEGORY_WORDS.has(word))) return null;

  const namedCategory = category ?? classifyProduct(label)?.category;
  if (!namedCategory) return "other";
  return otherCategories.length > 0 || CONJUNCTION_PATTERN.test(label) ? null : namedCategory;
}

/** Returns the first category in a mixed `label`, for the items whose text names none. */
export function getFallbackCategory(label: string): Category {
  return (
    splitLabelWords(label)
      .map((word) => CATEGORIES_BY_WORD.get(word))
      .find(Boolean) ?? "other"
  );
}
