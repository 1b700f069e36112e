import {
  BODY_TYPES,
  type BodyType,
  isInRange,
  parseNumber,
  RANGES,
  SEXES,
  type Sex,
  type UnitSystem,
} from "@tareline/core";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import {
  buildMeasurementSchema,
  buildNameSchema,
  buildNumberSchema,
  formatMeasurementInput,
} from "@/components/forms/fieldSchemas";
import { i18n } from "@/i18n";
import type { RecordFields } from "@/store/records";
import { buildHeightSchema, formatHeightInput } from "./heightInput";

export type ProfileValues = RecordFields<"hikerProfile">;

/** The numeric inputs are text in the user's units. */
interface ProfileInputs {
  name: string;
  heightCm: string;
  weightKg: string;
  age: string;
  sex: Sex | null;
  bodyType: BodyType;
}

export type ProfileFormState = UseFormReturn<ProfileInputs, unknown, ProfileValues>;

export const BLANK_PROFILE_INPUTS: ProfileInputs = {
  name: "",
  heightCm: "",
  weightKg: "",
  age: "",
  sex: null,
  bodyType: "average",
};

export function toProfileInputs(profile: ProfileValues, unitSystem: UnitSystem): ProfileInputs {
  return {
    ...profile,
    heightCm: formatHeightInput(profile.heightCm, unitSystem),
    weightKg: formatMeasurementInput("bodyWeight", profile.weightKg, unitSystem),
    age: String(profile.age),
  };
}

function parseAge(text: string): number | null {
  const age = parseNumber(text);
  return age !== null && Number.isInteger(age) && isInRange(age, RANGES.age) ? age : null;
}

export function buildProfileSchema(
  unitSystem: UnitSystem,
): z.ZodType<ProfileValues, ProfileInputs> {
  const sexSchema = z.enum(SEXES, i18n.t("profiles.errors.sex"));
  return z.object({
    name: buildNameSchema(),
    heightCm: buildHeightSchema(unitSystem),
    weightKg: buildMeasurementSchema("bodyWeight", RANGES.weightKg, unitSystem),
    age: buildNumberSchema(parseAge, i18n.t("profiles.errors.age", RANGES.age)),
    sex: sexSchema.nullable().pipe(sexSchema),
    bodyType: z.enum(BODY_TYPES),
  });
}
