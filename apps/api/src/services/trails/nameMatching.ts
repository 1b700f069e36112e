import { tokenizeText } from "../../lib/searchTerms";
import { buildTypoKeys, buildTypoVariants, isWithinOneTypo } from "../../lib/typos";

/** One edit turns a shorter name into another trail's: "Pear Lake", "Pearl Lake". */
const MIN_SPECIFIC_LENGTH_FOR_TYPO = 8;

const GENERIC_WORD_PATTERN =
  /^(trail|track|trek|way|path|walk|route|loop|circuit|mount|mountain|peak|pass|ridge|canyon|valley|lakes?|river|creek|falls)$/;

interface TrailNames {
  name: string;
  aliases: string[];
}

interface ParsedName {
  /** The folded name without spaces, punctuation and a leading "the". */
  key: string;
  /** `key` without a final "trail". */
  stem: string;
  /** The numbers and single letters, which distinguish sibling routes: GR 20, the W Trek. */
  designators: string;
  /** The length of `key` without generic words. */
  specificLength: number;
}

export function removeLeadingArticle(name: string): string {
  return name.replace(/^the\s+/i, "");
}

export function parseTrailName(name: string): ParsedName {
  const tokens = tokenizeText(removeLeadingArticle(name));
  const hasTrailSuffix = isWithinOneTypo(tokens.at(-1) ?? "", "trail");
  return {
    key: tokens.join(""),
    stem: (hasTrailSuffix ? tokens.slice(0, -1) : tokens).join(""),
    designators: tokens.filter((token) => /^(\d+|.)$/.test(token)).join(" "),
    specificLength: tokens.filter((token) => !GENERIC_WORD_PATTERN.test(token)).join("").length,
  };
}

/** Returns the keys under which a trail's name or alias is indexed. */
export function buildLookupKeys(name: string): string[] {
  const { key, stem } = parseTrailName(name);
  return [key, ...buildTypoKeys(stem)];
}

/** Returns keys that overlap the lookup keys of each trail that `name` can match. */
export function buildQueryKeys(name: string): string[] {
  const { key, stem } = parseTrailName(name);
  return [key, ...buildTypoVariants(stem)];
}

function isTypoOf(query: ParsedName, candidate: ParsedName): boolean {
  return (
    candidate.specificLength >= MIN_SPECIFIC_LENGTH_FOR_TYPO &&
    // A different first letter is more often another name than a typo.
    query.stem[0] === candidate.stem[0] &&
    query.designators === candidate.designators &&
    isWithinOneTypo(query.stem, candidate.stem)
  );
}

/** Strictest first. */
const MATCH_RULES: ((query: ParsedName, candidate: ParsedName) => boolean)[] = [
  (query, candidate) => query.key === candidate.key,
  (query, candidate) => query.stem === candidate.stem,
  isTypoOf,
];

/** Applies the first rule that matches any trail. Returns null if none does, or if it matches several. */
export function selectMatchingTrail<Trail extends TrailNames>(
  name: string,
  candidates: readonly Trail[],
): Trail | null {
  const query = parseTrailName(name);
  for (const isMatch of MATCH_RULES) {
    const [match, ...otherMatches] = candidates.filter((trail) =>
      [trail.name, ...trail.aliases].some((trailName) => isMatch(query, parseTrailName(trailName))),
    );
    if (match) return otherMatches.length === 0 ? match : null;
  }
  return null;
}
