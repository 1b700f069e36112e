/**
 * A typo is one inserted, deleted or substituted letter, or two transposed letters. Digits are never
 * edited, since another number names another product or trail. A query is a typo of a word if one
 * of the query's variants equals one of the word's keys, which lets an index find typos.
 */

const WILDCARD = "_";

/** One edit turns a shorter word into too many unrelated words. */
const MIN_LETTER_COUNT = 4;

/** Splits `word` around each letter that a typo can affect. */
function splitAtLetters(word: string): { prefix: string; letter: string; suffix: string }[] {
  const matches = [...word.matchAll(/[a-z]/g)];
  if (matches.length < MIN_LETTER_COUNT) return [];
  return matches.map(({ index }) => ({
    prefix: word.slice(0, index),
    letter: word.charAt(index),
    suffix: word.slice(index + 1),
  }));
}

/** Returns the keys under which `word` is indexed: "tent" has tent, _ent, t_nt, te_t and ten_. */
export function buildTypoKeys(word: string): string[] {
  return [word, ...splitAtLetters(word).map(({ prefix, suffix }) => prefix + WILDCARD + suffix)];
}

/** Returns `query` and each result of one edit, with a wildcard for the new letter. */
export function buildTypoVariants(query: string): string[] {
  const variants = splitAtLetters(query).flatMap(({ prefix, letter, suffix }) => [
    prefix + suffix,
    prefix + WILDCARD + suffix,
    prefix + WILDCARD + letter + suffix,
    prefix + letter + WILDCARD + suffix,
    prefix + (letter + suffix).replace(/^([a-z])([a-z])/, "$2$1"),
  ]);
  return [...new Set([query, ...variants])];
}

export function isWithinOneTypo(query: string, word: string): boolean {
  const keys = buildTypoKeys(word);
  return buildTypoVariants(query).some((variant) => keys.includes(variant));
}
