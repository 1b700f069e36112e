import { BODY_TYPES, CATEGORIES, PACES, SEXES, TERRAINS, UNIT_SYSTEMS } from "@tareline/core";
import { pgEnum } from "drizzle-orm/pg-core";

export const categoryEnum = pgEnum("category", CATEGORIES);
export const unitSystemEnum = pgEnum("unit_system", UNIT_SYSTEMS);
export const terrainEnum = pgEnum("terrain", TERRAINS);
export const paceEnum = pgEnum("pace", PACES);
export const sexEnum = pgEnum("sex", SEXES);
export const bodyTypeEnum = pgEnum("body_type", BODY_TYPES);
