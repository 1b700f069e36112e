import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { CATEGORIES, UNIT_SYSTEMS } from "@tareline/core";
import { z } from "zod";
import { describeResponses } from "./common";
import { HTML_CONTENT } from "./html";

export const publicListQuerySchema = z.object({
  units: z
    .enum(UNIT_SYSTEMS)
    .optional()
    .meta({ description: "Units of the HTML page. Defaults to the list's unitSystem" }),
});

const publicListItemSchema = z
  .object({
    brand: z.string(),
    product: z.string(),
    category: z.enum(CATEGORIES),
    weightGrams: z.number().meta({ description: "Weight of one unit" }),
    qty: z.int(),
    worn: z.boolean(),
    wornQty: z.int().nullable().meta({ description: "Null means that all qty units are worn" }),
    consumable: z.boolean(),
  })
  .meta({ id: "PublicListItem" });
export type PublicListItem = z.infer<typeof publicListItemSchema>;

const publicListSchema = z
  .object({
    tripName: z.string(),
    packName: z.string(),
    unitSystem: z.enum(UNIT_SYSTEMS).meta({ description: "The units that the list is kept in" }),
    totals: z.object({
      totalGrams: z.number(),
      baseGrams: z.number(),
      wornGrams: z.number(),
      consumableGrams: z.number(),
      packGrams: z.number(),
    }),
    items: z.array(publicListItemSchema),
  })
  .meta({ id: "PublicList" });
export type PublicList = z.infer<typeof publicListSchema>;

const DESCRIPTION = "The list as a page, or as JSON for Accept: application/json";

export const publicListPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/public/{slug}",
    summary: "Read a shared packing list",
    description: "A deleted pack, a revoked link and an unknown slug all give the same 404",
    security: [],
    request: { params: z.object({ slug: z.string() }), query: publicListQuerySchema },
    responses: {
      ...describeResponses(DESCRIPTION, publicListSchema),
      200: {
        description: DESCRIPTION,
        content: { ...HTML_CONTENT, "application/json": { schema: publicListSchema } },
      },
    },
  },
];
