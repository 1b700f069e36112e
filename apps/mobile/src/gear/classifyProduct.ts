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

interface KeywordMatch {
  keyword: Keyword;
  startIndex: number;
  endIndex: number;
}

/** A node of a trie that holds the words of each keyword from last to first. */
interface TrieNode {
  keyword?: Keyword;
  children: Map<string, TrieNode>;
}

const KEYWORDS = new Map<string, Keyword>(
  PRODUCT_KEYWORDS.flatMap(([keywords, productType, category]) =>
    splitList(keywords)
      .flatMap((keyword) => [keyword, `${keyword}s`])
      .map((keyword) => [keyword, { category, productType }] as const),
  ),
);

function buildKeywordTrie(): TrieNode {
  const root: TrieNode = { children: new Map() };
  for (const [text, keyword] of KEYWORDS) {
    let node = root;
    for (const word of text.split(" ").reverse()) {
      const child = node.children.get(word) ?? { children: new Map() };
      node.children.set(word, child);
      node = child;
    }
    node.keyword = keyword;
  }
  return root;
}

const KEYWORD_TRIE = buildKeywordTrie();

/** Words that can follow a keyword without naming another product, unlike "Pot scraper". */
const QUALIFIER_PATTERN =
  /\d|^(x?[sml]|ul|hv|nxt|pro|plus|mini|lite|ultra(light)?|classic|core|li|ag|solo|small|medium|large|regular|long|short|wide|(wo)?mens?|pair|ti|titanium|dcf|down)$/;
/** What follows a preposition describes the product: "Straps for hammock", "Tent with stakes". */
const PREPOSITION_PATTERN =
  /(?:^|[\s(])(?:(?:for|with|without|incl\.?|including|in|inside|on|from|fits)\s|w\/)/i;
const PHRASE_SEPARATOR_PATTERN = /[,;:()\n]|\s[-–—]\s/;
const CONJUNCTION_PATTERN = /[&+/]|\band\b/i;

/** Finds the longest keyword that ends last in `words`, since a compound ends with its head noun. */
function findLastKeyword(words: readonly string[]): KeywordMatch | null {
  for (let endIndex = words.length; endIndex > 0; endIndex--) {
    let match: KeywordMatch | null = null;
    let node: TrieNode | undefined = KEYWORD_TRIE;
    for (let startIndex = endIndex - 1; node && startIndex >= 0; startIndex--) {
      node = node.children.get(words[startIndex] ?? "");
      if (node?.keyword) match = { keyword: node.keyword, startIndex, endIndex };
    }
    if (match) return match;
  }
  return null;
}

function classifyPhrase(phrase: string): Keyword | null {
  const words = splitWords(phrase);
  const head = findLastKeyword(words);
  if (!head) return null;

  const { category } = head.keyword;
  const modifier = findLastKeyword(words.slice(0, head.startIndex))?.keyword;
  // A modifier from another category changes what the head means: "Bottle cap" is not a hat.
  if (modifier?.category && modifier.category !== category) {
    return { category: modifier.category, productType: null };
  }
  const isBundle = modifier !== undefined && CONJUNCTION_PATTERN.test(phrase);
  const nextWord = words[head.endIndex];
  const isHeadNoun = nextWord === undefined || QUALIFIER_PATTERN.test(nextWord);
  return isHeadNoun && !isBundle ? head.keyword : { category, productType: null };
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
  const subject = text.split(PREPOSITION_PATTERN, 1)[0] ?? "";
  const phrases = subject.split(PHRASE_SEPARATOR_PATTERN);
  for (const phrase of phrases) {
    const match = classifyPhrase(phrase);
    if (!match) continue;
    // A keyword after the first phrase can name what the item belongs to: "Scraper (pot)".
    const isSubject = phrase === phrases[0] && !(phrases[1] && isPartName(phrases[1], match));
    return isSubject ? match : { ...match, productType: null };
  }
  return null;
}

/**
 * Returns the category and product type that an item's text names, or null.
 * `notes` count only where `name` has no keyword, so an accessory's notes never give it a type.
 */
export function classifyProduct(name: string, notes: string | null = null): ProductClass | null {
  const match =
    classifyText(name) ?? (notes ? classifyText(notes.replace(/https?:\S+/g, "")) : null);
  return match?.category ? { category: match.category, productType: match.productType } : null;
}
