import { type SQL, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import { buildMatchCondition } from "../db/ginIndex";
import type { catalogProducts, trails } from "../db/schema/referenceData";
import { buildFuzzyQuery, buildPrefixQuery, tokenizeText } from "../lib/searchTerms";

/** Bounds the cost of a query. Tokens past this count are ignored. */
const MAX_TOKEN_COUNT = 16;

/**
 * Returns the condition for the rows of `table` that match `text`. Typos are tolerated only where
 * no row of the table matches `text` as typed, so a correct word never brings in similar ones.
 */
export async function resolveSearchCondition(
  db: Database,
  table: typeof catalogProducts | typeof trails,
  text: string,
): Promise<SQL> {
  const tokens = tokenizeText(text).slice(0, MAX_TOKEN_COUNT);
  if (tokens.length === 0) return sql`false`;

  const prefixCondition = buildMatchCondition(table.searchVector, buildPrefixQuery(tokens));
  const matchCount = await db.$count(table, prefixCondition);
  return matchCount > 0
    ? prefixCondition
    : buildMatchCondition(table.searchVector, buildFuzzyQuery(tokens));
}
