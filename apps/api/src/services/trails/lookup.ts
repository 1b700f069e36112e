import { arrayContains, desc, sql } from "drizzle-orm";
import type { Database } from "../../db/client";
import { buildOverlapCondition } from "../../db/ginIndex";
import { trails } from "../../db/schema/referenceData";
import type { TrailDetail, TrailQuery, TrailSuggestion } from "../../schemas/trails";
import { resolveSearchCondition } from "../search";
import {
  buildQueryKeys,
  parseTrailName,
  removeLeadingArticle,
  selectMatchingTrail,
} from "./nameMatching";
import { averageMonthlyNormals } from "./temperatures";

const MAX_SUGGESTION_COUNT = 8;

const suggestionColumns = {
  name: trails.name,
  region: trails.region,
  country: trails.country,
  distanceKm: trails.distanceKm,
};

export async function findTrail(
  db: Database,
  { name, start, end }: TrailQuery,
): Promise<TrailDetail | null> {
  const candidates = await db
    .select({
      ...suggestionColumns,
      aliases: trails.aliases,
      elevationGainM: trails.elevationGainM,
      terrain: trails.terrain,
      monthlyTempMinC: trails.monthlyTempMinC,
      monthlyTempMaxC: trails.monthlyTempMaxC,
      isRoughEstimate: trails.isRoughEstimate,
    })
    .from(trails)
    .where(buildOverlapCondition(trails.lookupKeys, buildQueryKeys(name)));
  const trail = selectMatchingTrail(name, candidates);
  if (!trail) return null;

  const { aliases: _aliases, monthlyTempMinC, monthlyTempMaxC, ...fields } = trail;
  return {
    ...fields,
    tempMinC: monthlyTempMinC && averageMonthlyNormals(monthlyTempMinC, start, end),
    tempMaxC: monthlyTempMaxC && averageMonthlyNormals(monthlyTempMaxC, start, end),
  };
}

/** Ranks a whole name or alias first, then names that start with `text`, then the best known. */
export async function suggestTrails(db: Database, text: string): Promise<TrailSuggestion[]> {
  const searchText = removeLeadingArticle(text);
  const { key } = parseTrailName(text);
  return db
    .select(suggestionColumns)
    .from(trails)
    .where(await resolveSearchCondition(db, trails, searchText))
    .orderBy(
      desc(arrayContains(trails.nameKeys, [key])),
      desc(sql`starts_with(${trails.nameKeys}[1], ${key})`),
      trails.sortIndex,
    )
    .limit(MAX_SUGGESTION_COUNT);
}
