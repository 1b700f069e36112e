import type { Category } from "@tareline/core";
import { PRODUCT_KEYWORDS, type ProductType } from "./productKeywords";
import { splitList, splitWords } from "./words";

interface ProductClass {
  category: Category;
  /** Null for accessories, bundles and anything else whose type is unclear. */
  productType: ProductType | null;
}

interface Keyword {
  category: Category | null;
  productType: ProductType | null;
}

interface KeywordMatch extends Keyword {
  startIndex: number;
  endIndex: number;
}

const KEYWORDS = new Map<string, Keyword>(
  PRODUCT_KEYWORDS.flatMap(([keywords, productType, category]) =>
    splitList(keywords)
      .flatMap((keyword) => [keyword, `${keyword}s`])
      .map((keyword) => [keyword, { category, productType }] as const),
  ),
);
const FINAL_WORDS = new Set([...KEYWORDS.keys()].map((keyword) => keyword.split(" ").pop()));
const MAX_KEYWORD_WORD_COUNT = 3;

/** Words that can follow a keyword without naming another product, unlike "Pot scraper". */
const QUALIFIER_PATTERN =
  /\d|^(x?[sml]|ul|hv|nxt|pro|plus|mini|lite|ultralight|solo|small|medium|large|regular|long|short|wide|(wo)?mens?|pair|ti|titanium|dcf|down)$/;
/** What follows a preposition describes the product: "Straps for hammock", "Tent with stakes". */
const PREPOSITION_PATTERN =
  /(?:^|[\s(])(?:(?:for|with|without|incl\.?|including|in|inside|on|from|fits)\s|w\/)/i;
const PHRASE_SEPARATOR_PATTERN = /[,;:()\n]|\s[-–—]\s/;
const CONJUNCTION_PATTERN = /[&+/]|\band\b/i;

/** Finds the longest keyword that ends last in `words`, since a compound ends with its head noun. */
function findLastKeyword(words: readonly string[]): KeywordMatch | null {
  for (let endIndex = words.length; endIndex > 0; endIndex--) {
    if (!FINAL_WORDS.has(words[endIndex - 1])) continue;
    const firstIndex = Math.max(0, endIndex - MAX_KEYWORD_WORD_COUNT);
    for (let startIndex = firstIndex; startIndex < endIndex; startIndex++) {
      const keyword = KEYWORDS.get(words.slice(startIndex, endIndex).join(" "));
      if (keyword) return { ...keyword, startIndex, endIndex };
    }
  }
  return null;
}

function classifyPhrase(phrase: string): Keyword | null {
  const words = splitWords(phrase);
  const head = findLastKeyword(words);
  if (!head) return null;

  const modifier = findLastKeyword(words.slice(0, head.startIndex));
  // A modifier from another category changes what the head means: "Bottle cap" is not a hat.
  if (modifier?.category && modifier.category !== head.category) {
    return { category: modifier.category, productType: null };
  }
  const isBundle = modifier !== null && CONJUNCTION_PATTERN.test(phrase);
  const nextWord = words[head.endIndex];
  const isHeadNoun = nextWord === undefined || QUALIFIER_PATTERN.test(nextWord);
  return {
    category: head.category,
    productType: isHeadNoun && !isBundle ? head.productType : null,
  };
}

/** Tests whether `phrase` is nothing but a keyword of another type, as in "Tent (poles)". */
function isPartName(phrase: string, product: Keyword): boolean {
  const keyword = KEYWORDS.get(
    splitWords(phrase)
      .join(" ")
      .replace(/ only$/, ""),
  );
  return keyword !== undefined && keyword.productType !== product.productType;
}

function classifyText(text: string): Keyword | null {
  const [subject = ""] = text.split(PREPOSITION_PATTERN, 1);
  const phrases = subject.split(PHRASE_SEPARATOR_PATTERN);
  for (const [index, phrase] of phrases.entries()) {
    const match = classifyPhrase(phrase);
    if (!match) continue;
    // A keyword after the first phrase can name what the item belongs to: "Scraper (pot)".
    const isSubject = index === 0 && !isPartName(phrases[1] ?? "", match);
    return isSubject ? match : { ...match, productType: null };
  }
  return null;
}

/**
 * Returns the category and product type that an item's text names, or null.
 * `notes` count only where `name` has no keyword, so an accessory's notes never give it a type.
 */
export function classifyProduct(name: string, notes: string | null = null): ProductClass | null {
  const match = classifyText(name) ?? classifyText(notes?.replace(/https?:\S+/g, "") ?? "");
  return match?.category ? { category: match.category, productType: match.productType } : null;
}
