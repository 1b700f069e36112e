import { foldText } from "@tareline/core";
import { buildTypoKeys, buildTypoVariants } from "./typos";

/** A run of letters or of digits. The bound keeps every term below PostgreSQL's lexeme limit. */
const TOKEN_PATTERN = /\p{L}{1,80}|\d{1,80}/gu;

/** Enough to join "Therm-a-Rest" or "Sea to Summit" into one term. */
const MAX_SHINGLE_SIZE = 3;

/** Separates typo keys from terms, so that a prefix query never matches a typo key. */
const TYPO_KEY_PREFIX = "~";

/** The concatenation of the tokens from `startIndex` to `endIndex`, both included. */
interface Shingle {
  term: string;
  startIndex: number;
  endIndex: number;
}

/** Folds `text` and splits it into tokens: "Men's UL2 & more" is mens, ul, 2, and, more. */
export function tokenizeText(text: string): string[] {
  return foldText(text).replace(/['’]/g, "").replaceAll("&", " and ").match(TOKEN_PATTERN) ?? [];
}

/** Shingles make spacing irrelevant: "X-Lite" and "XLite" both yield the term `xlite`. */
function buildShingles(tokens: readonly string[]): Shingle[] {
  return tokens.flatMap((_firstToken, startIndex) => {
    const window = tokens.slice(startIndex, startIndex + MAX_SHINGLE_SIZE);
    return window.map((_lastToken, offset) => ({
      term: window.slice(0, offset + 1).join(""),
      startIndex,
      endIndex: startIndex + offset,
    }));
  });
}

function toTypoLexeme(typoKey: string): string {
  return TYPO_KEY_PREFIX + typoKey;
}

/** Returns the `tsvector` literal that makes a row searchable by the words of `phrases`. */
export function buildSearchVector(phrases: readonly string[]): string {
  const lexemes = phrases.flatMap((phrase) => {
    // "NeoAir" is indexed as "Neo" and "Air" as well as whole.
    const tokens = tokenizeText(phrase.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2"));
    const words = phrase.split(" ").map((word) => tokenizeText(word).join(""));
    return [
      ...buildShingles(tokens).map(({ term }) => term),
      ...[...tokens, ...words].flatMap(buildTypoKeys).map(toTypoLexeme),
    ];
  });
  return [...new Set(lexemes)].join(" ");
}

/** Requires each token to match in any order, alone or in a shingle with its neighbours. */
function buildQuery(
  tokens: readonly string[],
  buildOperands: (shingle: Shingle) => string[],
): string {
  const shingles = buildShingles(tokens);
  const clauses = tokens.map((_token, index) =>
    shingles
      .filter(({ startIndex, endIndex }) => startIndex <= index && index <= endIndex)
      .flatMap(buildOperands)
      .join(" | "),
  );
  return clauses.map((clause) => `(${clause})`).join(" & ");
}

/** Returns the `tsquery` literal for rows in which each of `tokens` starts a term. */
export function buildPrefixQuery(tokens: readonly string[]): string {
  return buildQuery(tokens, ({ term }) => [`${term}:*`]);
}

/** Like `buildPrefixQuery`, but each token also matches a word from which it differs by a typo. */
export function buildFuzzyQuery(tokens: readonly string[]): string {
  return buildQuery(tokens, ({ term, startIndex, endIndex }) => [
    `${term}:*`,
    ...(startIndex === endIndex ? buildTypoVariants(term).map(toTypoLexeme) : []),
  ]);
}
