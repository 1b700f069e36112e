/** Gear categories, in display order. */
export const CATEGORIES = [
  "shelter",
  "sleep",
  "pack",
  "cook",
  "water",
  "clothing",
  "electronics",
  "hygiene",
  "first_aid",
  "food",
  "other",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const TERRAINS = ["trail", "rough", "snow"] as const;
export type Terrain = (typeof TERRAINS)[number];

export const PACES = ["slow", "moderate", "fast"] as const;
export type Pace = (typeof PACES)[number];

export const SEXES = ["female", "male"] as const;
export type Sex = (typeof SEXES)[number];

export const BODY_TYPES = ["lean", "average", "heavy"] as const;
export type BodyType = (typeof BODY_TYPES)[number];

/** Trip fields that a trail lookup can fill, and that `Trip.autoFilled` can therefore name. */
export const TRAIL_FIELDS = [
  "distanceKm",
  "elevationGainM",
  "terrain",
  "tempMinC",
  "tempMaxC",
] as const;
export type TrailField = (typeof TRAIL_FIELDS)[number];
