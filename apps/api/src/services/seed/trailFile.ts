import { isInRange, MAX_NAME_LENGTH, type NumberRange, RANGES, TERRAINS } from "@tareline/core";
import { z } from "zod";
import { textSchema } from "../../schemas/common";
import {
  buildListCellSchema,
  buildRangeCellSchema,
  type CsvTable,
  decimalCellSchema,
} from "./csvTable";
import { buildSourceIdSchema } from "./sourceFile";
import { getTrailNameKeys, type SeedTrail } from "./tableRows";

const MONTH_COUNT = 12;

/** The entries of `source_ids` that are not sources. docs/data-sources.md defines them. */
const ROUGH_ESTIMATE_LABELS = ["flag:temp-low-confidence", "flag:gain-uncertain"];
const PROVENANCE_LABELS = [
  "model:terrain",
  "model:aliases",
  "model:coords",
  "model:elevation",
  "derived:lowland-elevation",
];

const nameSchema = textSchema.regex(/[\p{L}\d]/u, "Expected a letter or a digit");

const monthlyNormalsSchema = buildListCellSchema("|", buildRangeCellSchema(RANGES.temperatureC))
  .refine((normals) => normals.length === MONTH_COUNT, `Expected ${MONTH_COUNT} monthly values`)
  .nullable();

/** A figure that is too large for a trip becomes unknown, since a clamped one would be wrong. */
function buildTripFigureSchema(range: NumberRange): z.ZodType<number | null> {
  return decimalCellSchema
    .pipe(z.number().min(range.min))
    .transform((value) => (isInRange(value, range) ? value : null))
    .nullable();
}

export function buildTrailTable(sourceIds: readonly string[]): CsvTable<SeedTrail> {
  const sourceIdSchema = buildSourceIdSchema([
    ...sourceIds,
    ...ROUGH_ESTIMATE_LABELS,
    ...PROVENANCE_LABELS,
  ]);
  const rowSchema = z
    .object({
      name: nameSchema,
      aliases: buildListCellSchema("|", nameSchema).nullable(),
      region: textSchema.nullable(),
      country: z.string().regex(/^[A-Z]{2}$/),
      distance_km: buildTripFigureSchema(RANGES.distanceKm),
      elevation_gain_m: buildTripFigureSchema(RANGES.elevationGainM),
      terrain: z.enum(TERRAINS).nullable(),
      temp_min_c: monthlyNormalsSchema,
      temp_max_c: monthlyNormalsSchema,
      source_ids: buildListCellSchema("|", sourceIdSchema),
    })
    .refine((row) => !hasInvertedMonth(row.temp_min_c ?? [], row.temp_max_c ?? []), {
      path: ["temp_min_c"],
      error: "A value is greater than that month's temp_max_c",
    })
    .transform((row, context) => {
      // A trip stores the name, so the first alias that fits replaces a name that is too long.
      const names = [row.name, ...(row.aliases ?? [])];
      const name = names.find((candidate) => candidate.length <= MAX_NAME_LENGTH);
      if (!name) {
        const message = `Expected a name or alias of at most ${MAX_NAME_LENGTH} characters`;
        context.addIssue({ code: "custom", path: ["name"], message });
        return z.NEVER;
      }
      return {
        name,
        aliases: names.filter((candidate) => candidate !== name),
        region: row.region,
        country: row.country,
        distanceKm: row.distance_km,
        elevationGainM: row.elevation_gain_m,
        terrain: row.terrain,
        monthlyTempMinC: row.temp_min_c,
        monthlyTempMaxC: row.temp_max_c,
        isRoughEstimate: ROUGH_ESTIMATE_LABELS.some((label) => row.source_ids.includes(label)),
      };
    });

  return { fileName: "trails.csv", rowSchema, getUniqueKeys: getTrailNameKeys };
}

function hasInvertedMonth(minima: readonly number[], maxima: readonly number[]): boolean {
  return minima.some((minimum, monthIndex) => minimum > (maxima[monthIndex] ?? minimum));
}
