import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { countTripDays, isInRange, RANGES, TERRAINS } from "@tareline/core";
import { z } from "zod";
import { dateSchema, describeResponses } from "./common";
import { searchTextSchema } from "./search";

export const trailQuerySchema = z
  .object({ name: searchTextSchema.min(1), start: dateSchema, end: dateSchema })
  .refine(({ start, end }) => isInRange(countTripDays(start, end), RANGES.tripDays), {
    path: ["end"],
    error: `The day count from start to end must be ${RANGES.tripDays.min} to ${RANGES.tripDays.max}`,
  });
export type TrailQuery = z.infer<typeof trailQuerySchema>;

export const trailSuggestionsQuerySchema = z.object({ q: searchTextSchema });

const trailSuggestionSchema = z
  .object({
    name: z.string(),
    region: z.string().nullable(),
    country: z.string().meta({ description: "ISO 3166-1 alpha-2 code" }),
    distanceKm: z.number().nullable(),
  })
  .meta({ id: "TrailSuggestion" });
export type TrailSuggestion = z.infer<typeof trailSuggestionSchema>;

const trailSuggestionsResponseSchema = z
  .object({ trails: z.array(trailSuggestionSchema) })
  .meta({ id: "TrailSuggestionsResponse" });

const trailDetailSchema = z
  .object({
    ...trailSuggestionSchema.shape,
    elevationGainM: z.number().nullable(),
    terrain: z.enum(TERRAINS).nullable(),
    tempMinC: z.number().nullable(),
    tempMaxC: z.number().nullable(),
    isRoughEstimate: z.boolean().meta({
      description: "Whether the gain is flagged uncertain or the temperatures low-confidence",
    }),
  })
  .meta({ id: "TrailDetail", description: "Every value is valid in a Trip. Null means unknown" });
export type TrailDetail = z.infer<typeof trailDetailSchema>;

export const trailsPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/trail",
    summary: "Look up a trail by name or alias",
    description: "Responds with 404 unless exactly one trail matches.",
    request: { query: trailQuerySchema },
    responses: describeResponses(
      "The trail, with its temperature normals averaged from start to end",
      trailDetailSchema,
    ),
  },
  {
    method: "get",
    path: "/trails",
    summary: "Suggest trails for a partial name",
    request: { query: trailSuggestionsQuerySchema },
    responses: describeResponses("The best matches first", trailSuggestionsResponseSchema),
  },
];
