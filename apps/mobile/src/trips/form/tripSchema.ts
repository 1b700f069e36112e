import { MAX_NAME_LENGTH, PACES, RANGES, TERRAINS, type UnitSystem } from "@tareline/core";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import {
  allowBlank,
  buildMeasurementSchema,
  buildNameSchema,
  buildOptionalTextSchema,
  formatMeasurementInput,
} from "@/components/forms/fieldSchemas";
import { i18n } from "@/i18n";
import type { RecordFields } from "@/store/records";
import { hasOrderedTemperatures, hasValidDuration } from "../tripEdit";

export type TripValues = Omit<RecordFields<"trip">, "autoFilled">;

type TextFieldName = "trailName" | "distanceKm" | "elevationGainM" | "tempMinC" | "tempMaxC";

/** The numeric inputs are text in the user's units. */
export type TripInputs = Omit<TripValues, TextFieldName> & Record<TextFieldName, string>;

export type TripFormState = UseFormReturn<TripInputs, unknown, TripValues>;

export function toTripInputs(trip: TripValues, unitSystem: UnitSystem): TripInputs {
  return {
    ...trip,
    trailName: trip.trailName ?? "",
    distanceKm: formatMeasurementInput("distance", trip.distanceKm, unitSystem),
    elevationGainM: formatMeasurementInput("elevation", trip.elevationGainM, unitSystem),
    tempMinC: formatMeasurementInput("temperature", trip.tempMinC, unitSystem),
    tempMaxC: formatMeasurementInput("temperature", trip.tempMaxC, unitSystem),
  };
}

export function buildTripSchema(unitSystem: UnitSystem): z.ZodType<TripValues, TripInputs> {
  const temperatureSchema = allowBlank(
    buildMeasurementSchema("temperature", RANGES.temperatureC, unitSystem),
  );
  return z
    .object({
      name: buildNameSchema(),
      startDate: z.string(),
      endDate: z.string(),
      trailName: buildOptionalTextSchema(MAX_NAME_LENGTH),
      distanceKm: allowBlank(buildMeasurementSchema("distance", RANGES.distanceKm, unitSystem)),
      elevationGainM: allowBlank(
        buildMeasurementSchema("elevation", RANGES.elevationGainM, unitSystem),
      ),
      terrain: z.enum(TERRAINS).nullable(),
      tempMinC: temperatureSchema,
      tempMaxC: temperatureSchema,
      pace: z.enum(PACES),
    })
    .refine(hasValidDuration, {
      path: ["endDate"],
      error: i18n.t("trips.errors.dates", { max: RANGES.tripDays.max }),
    })
    .refine(hasOrderedTemperatures, {
      path: ["tempMinC"],
      error: i18n.t("trips.errors.temperatureOrder"),
    });
}
