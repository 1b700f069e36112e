import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, RANGES, type TrailField } from "@tareline/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  char,
  check,
  date,
  doublePrecision,
  integer,
  pgTable,
  text,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import { buildParentKey, buildRangeCheck, buildRecordKeys, recordColumns } from "../recordColumns";
import {
  bodyTypeEnum,
  categoryEnum,
  paceEnum,
  sexEnum,
  terrainEnum,
  unitSystemEnum,
} from "./enums";

export const userSettings = pgTable(
  "user_settings",
  { ...recordColumns, unitPref: unitSystemEnum("unit_pref").notNull() },
  (table) => [
    ...buildRecordKeys(table),
    check("user_settings_id_is_user_id", sql`${table.id} = ${table.userId}`),
  ],
);

export const hikerProfiles = pgTable(
  "hiker_profiles",
  {
    ...recordColumns,
    name: varchar("name", { length: MAX_NAME_LENGTH }).notNull(),
    heightCm: doublePrecision("height_cm").notNull(),
    weightKg: doublePrecision("weight_kg").notNull(),
    age: integer("age").notNull(),
    sex: sexEnum("sex").notNull(),
    bodyType: bodyTypeEnum("body_type").notNull(),
  },
  (table) => [
    ...buildRecordKeys(table),
    buildRangeCheck(table.heightCm, RANGES.heightCm),
    buildRangeCheck(table.weightKg, RANGES.weightKg),
    buildRangeCheck(table.age, RANGES.age),
  ],
);

export const gearItems = pgTable(
  "gear_items",
  {
    ...recordColumns,
    brand: varchar("brand", { length: MAX_NAME_LENGTH }).notNull(),
    product: varchar("product", { length: MAX_NAME_LENGTH }).notNull(),
    weightGrams: doublePrecision("weight_grams").notNull(),
    priceCents: integer("price_cents"),
    currency: char("currency", { length: 3 }),
    category: categoryEnum("category").notNull(),
    isWishlist: boolean("is_wishlist").notNull(),
    isConsumableDefault: boolean("is_consumable_default").notNull(),
    catalogId: uuid("catalog_id"),
    notes: varchar("notes", { length: MAX_NOTES_LENGTH }),
  },
  (table) => [
    ...buildRecordKeys(table),
    buildRangeCheck(table.weightGrams, RANGES.weightGrams),
    buildRangeCheck(table.priceCents, RANGES.priceCents),
    check("gear_items_name_required", sql`${table.brand} <> '' or ${table.product} <> ''`),
  ],
);

export const trips = pgTable(
  "trips",
  {
    ...recordColumns,
    name: varchar("name", { length: MAX_NAME_LENGTH }).notNull(),
    startDate: date("start_date").notNull(),
    endDate: date("end_date").notNull(),
    trailName: varchar("trail_name", { length: MAX_NAME_LENGTH }),
    distanceKm: doublePrecision("distance_km"),
    elevationGainM: doublePrecision("elevation_gain_m"),
    terrain: terrainEnum("terrain"),
    tempMinC: doublePrecision("temp_min_c"),
    tempMaxC: doublePrecision("temp_max_c"),
    pace: paceEnum("pace").notNull(),
    autoFilled: text("auto_filled").$type<TrailField>().array().notNull(),
  },
  (table) => [
    ...buildRecordKeys(table),
    buildRangeCheck(table.distanceKm, RANGES.distanceKm),
    buildRangeCheck(table.elevationGainM, RANGES.elevationGainM),
    buildRangeCheck(table.tempMinC, RANGES.temperatureC),
    buildRangeCheck(table.tempMaxC, RANGES.temperatureC),
    check("trips_date_order", sql`${table.startDate} <= ${table.endDate}`),
    check("trips_temperature_order", sql`${table.tempMinC} <= ${table.tempMaxC}`),
  ],
);

export const kits = pgTable(
  "kits",
  { ...recordColumns, name: varchar("name", { length: MAX_NAME_LENGTH }).notNull() },
  (table) => buildRecordKeys(table),
);

export const packs = pgTable(
  "packs",
  {
    ...recordColumns,
    tripId: uuid("trip_id").notNull(),
    name: varchar("name", { length: MAX_NAME_LENGTH }).notNull(),
    profileId: uuid("profile_id"),
    shareSlug: text("share_slug").unique(),
    checklistMode: boolean("checklist_mode").notNull(),
  },
  (table) => [...buildRecordKeys(table), ...buildParentKey(table, table.tripId, trips)],
);

export const kitItems = pgTable(
  "kit_items",
  {
    ...recordColumns,
    kitId: uuid("kit_id").notNull(),
    gearItemId: uuid("gear_item_id").notNull(),
    qty: integer("qty").notNull(),
  },
  (table) => [
    ...buildRecordKeys(table),
    ...buildParentKey(table, table.kitId, kits),
    ...buildParentKey(table, table.gearItemId, gearItems),
    buildRangeCheck(table.qty, RANGES.qty),
  ],
);

export const packItems = pgTable(
  "pack_items",
  {
    ...recordColumns,
    packId: uuid("pack_id").notNull(),
    gearItemId: uuid("gear_item_id").notNull(),
    qty: integer("qty").notNull(),
    worn: boolean("worn").notNull(),
    wornQty: integer("worn_qty"),
    consumable: boolean("consumable").notNull(),
    packed: boolean("packed").notNull(),
    kitId: uuid("kit_id"),
  },
  (table) => [
    ...buildRecordKeys(table),
    ...buildParentKey(table, table.packId, packs),
    ...buildParentKey(table, table.gearItemId, gearItems),
    buildRangeCheck(table.qty, RANGES.qty),
    buildRangeCheck(table.wornQty, RANGES.qty),
    check("pack_items_exclusive_flags", sql`not (${table.worn} and ${table.consumable})`),
  ],
);
