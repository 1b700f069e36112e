import {
  BODY_TYPES,
  CATEGORIES,
  countTripDays,
  isInRange,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type NumberRange,
  PACES,
  RANGES,
  SEXES,
  TERRAINS,
  TRAIL_FIELDS,
  UNIT_SYSTEMS,
} from "@tareline/core";
import { z } from "zod";
import { currencySchema, dateSchema, idSchema, textSchema, timestampSchema } from "./common";

function buildRangeSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

const nameSchema = textSchema.trim().max(MAX_NAME_LENGTH);

const baseRecordSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

const userSettingsSchema = baseRecordSchema
  .extend({ type: z.literal("userSettings"), unitPref: z.enum(UNIT_SYSTEMS) })
  .meta({ id: "UserSettings", description: "Its id is the user's id" });

const hikerProfileSchema = baseRecordSchema
  .extend({
    type: z.literal("hikerProfile"),
    name: nameSchema.min(1),
    heightCm: buildRangeSchema(RANGES.heightCm),
    weightKg: buildRangeSchema(RANGES.weightKg),
    age: buildRangeSchema(RANGES.age).int(),
    sex: z.enum(SEXES),
    bodyType: z.enum(BODY_TYPES),
  })
  .meta({ id: "HikerProfile" });

const gearItemSchema = baseRecordSchema
  .extend({
    type: z.literal("gearItem"),
    brand: nameSchema,
    product: nameSchema,
    weightGrams: buildRangeSchema(RANGES.weightGrams),
    priceCents: buildRangeSchema(RANGES.priceCents).int().nullable(),
    currency: currencySchema.nullable(),
    category: z.enum(CATEGORIES),
    isWishlist: z.boolean(),
    isConsumableDefault: z.boolean(),
    catalogId: idSchema.nullable(),
    notes: textSchema.max(MAX_NOTES_LENGTH).nullable(),
  })
  .refine((item) => item.brand !== "" || item.product !== "", "brand and product are both empty")
  .meta({ id: "GearItem" });

const tripSchema = baseRecordSchema
  .extend({
    type: z.literal("trip"),
    name: nameSchema.min(1),
    startDate: dateSchema,
    endDate: dateSchema,
    trailName: nameSchema.nullable(),
    distanceKm: buildRangeSchema(RANGES.distanceKm).nullable(),
    elevationGainM: buildRangeSchema(RANGES.elevationGainM).nullable(),
    terrain: z.enum(TERRAINS).nullable(),
    tempMinC: buildRangeSchema(RANGES.temperatureC).nullable(),
    tempMaxC: buildRangeSchema(RANGES.temperatureC).nullable(),
    pace: z.enum(PACES),
    autoFilled: z.array(z.enum(TRAIL_FIELDS)).max(TRAIL_FIELDS.length),
  })
  .refine(
    (trip) => isInRange(countTripDays(trip.startDate, trip.endDate), RANGES.tripDays),
    "The day count from startDate to endDate is out of range",
  )
  .refine(
    (trip) => trip.tempMinC === null || trip.tempMaxC === null || trip.tempMinC <= trip.tempMaxC,
    "tempMinC is greater than tempMaxC",
  )
  .meta({ id: "Trip" });

const kitSchema = baseRecordSchema
  .extend({ type: z.literal("kit"), name: nameSchema.min(1) })
  .meta({ id: "Kit" });

const packSchema = baseRecordSchema
  .extend({
    type: z.literal("pack"),
    tripId: idSchema,
    name: nameSchema.min(1),
    profileId: idSchema.nullable(),
    shareSlug: z.string().nullable().meta({ description: "Set by the server; ignored in a push" }),
    checklistMode: z.boolean(),
  })
  .meta({ id: "Pack" });

const kitItemSchema = baseRecordSchema
  .extend({
    type: z.literal("kitItem"),
    kitId: idSchema,
    gearItemId: idSchema,
    qty: buildRangeSchema(RANGES.qty).int(),
  })
  .meta({ id: "KitItem" });

const packItemSchema = baseRecordSchema
  .extend({
    type: z.literal("packItem"),
    packId: idSchema,
    gearItemId: idSchema,
    qty: buildRangeSchema(RANGES.qty).int(),
    worn: z.boolean(),
    wornQty: buildRangeSchema(RANGES.qty)
      .int()
      .nullable()
      .meta({ description: "Null means that all qty units are worn" }),
    consumable: z.boolean(),
    packed: z.boolean(),
    kitId: idSchema.nullable(),
  })
  .refine((item) => !(item.worn && item.consumable), "worn and consumable are both true")
  .meta({ id: "PackItem" });

export const syncRecordSchema = z
  .discriminatedUnion("type", [
    userSettingsSchema,
    hikerProfileSchema,
    gearItemSchema,
    tripSchema,
    kitSchema,
    packSchema,
    kitItemSchema,
    packItemSchema,
  ])
  .meta({ id: "SyncRecord" });
export type SyncRecord = z.infer<typeof syncRecordSchema>;
