import { MAX_NAME_LENGTH, RANGES } from "@tareline/core";
import {
  boolean,
  char,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import type { ProductSpecs } from "../../schemas/catalog";
import { buildGinIndex, tsvector } from "../ginIndex";
import { buildRangeCheck } from "../recordColumns";
import { categoryEnum, terrainEnum } from "./enums";

export const catalogProducts = pgTable(
  "catalog_products",
  {
    id: uuid("id").primaryKey(),
    brand: varchar("brand", { length: MAX_NAME_LENGTH }).notNull(),
    product: varchar("product", { length: MAX_NAME_LENGTH }).notNull(),
    category: categoryEnum("category").notNull(),
    productType: text("product_type").notNull(),
    weightGrams: doublePrecision("weight_grams").notNull(),
    priceCents: integer("price_cents"),
    currency: char("currency", { length: 3 }),
    specs: jsonb("specs").$type<ProductSpecs>().notNull(),
    verified: boolean("verified").notNull(),
    manufacturerUrl: text("manufacturer_url"),
    searchVector: tsvector("search_vector").notNull(),
  },
  (table) => [
    index().on(table.category, table.weightGrams, table.id),
    buildGinIndex(table.searchVector),
    buildRangeCheck(table.weightGrams, RANGES.weightGrams),
    buildRangeCheck(table.priceCents, RANGES.priceCents),
  ],
);

export const trails = pgTable(
  "trails",
  {
    id: uuid("id").primaryKey(),
    name: varchar("name", { length: MAX_NAME_LENGTH }).notNull(),
    aliases: text("aliases").array().notNull(),
    region: text("region"),
    country: char("country", { length: 2 }).notNull(),
    distanceKm: doublePrecision("distance_km"),
    elevationGainM: doublePrecision("elevation_gain_m"),
    terrain: terrainEnum("terrain"),
    /** Twelve values, January first. */
    monthlyTempMinC: doublePrecision("monthly_temp_min_c").array(),
    monthlyTempMaxC: doublePrecision("monthly_temp_max_c").array(),
    isRoughEstimate: boolean("is_rough_estimate").notNull(),
    /** The index of the trail in its file, which lists the best-known trails first. */
    sortIndex: integer("sort_index").notNull(),
    /** The folded name, followed by the folded aliases. */
    nameKeys: text("name_keys").array().notNull(),
    lookupKeys: text("lookup_keys").array().notNull(),
    searchVector: tsvector("search_vector").notNull(),
  },
  (table) => [
    buildGinIndex(table.lookupKeys),
    buildGinIndex(table.searchVector),
    buildRangeCheck(table.distanceKm, RANGES.distanceKm),
    buildRangeCheck(table.elevationGainM, RANGES.elevationGainM),
  ],
);
