import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { CATEGORIES } from "@tareline/core";
import { z } from "zod";
import { describeResponses, idSchema } from "./common";
import { searchTextSchema } from "./search";

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 1000;

export const productTypeSchema = z
  .string()
  .regex(/^[a-z0-9_]{1,40}$/)
  .meta({ description: "A subdivision of a category, such as tent_2p or sleeping_pad" });

export const productSpecsSchema = z
  .strictObject({
    capacityPersons: z.int().positive(),
    freestanding: z.boolean(),
    volumeL: z.number().positive(),
    rValue: z.number().positive(),
    temperatureRatingC: z.number().meta({ description: "As marketed; not a comfort rating" }),
    fill: z.enum(["down", "synthetic"]),
    fillPower: z.int().positive(),
    fit: z.enum(["men", "women"]),
    dropMm: z.number().min(0).meta({ description: "Heel-to-toe drop" }),
    lumens: z.number().positive(),
    capacityMah: z.number().positive(),
    outputW: z.number().positive(),
    flowRateLpm: z.number().positive(),
    fuelG: z.number().positive().meta({ description: "Net fuel in a canister" }),
    caloriesKcal: z.number().min(0).meta({ description: "Energy of the whole item" }),
    servings: z.number().positive(),
    weightBasis: z
      .enum(["minimum", "packed", "pair", "each", "empty", "full", "net"])
      .meta({ description: "What weightGrams includes" }),
  })
  .partial()
  .meta({ id: "ProductSpecs" });
export type ProductSpecs = z.infer<typeof productSpecsSchema>;

const catalogProductSchema = z
  .object({
    id: z.uuid(),
    brand: z.string(),
    product: z.string(),
    category: z.enum(CATEGORIES),
    productType: productTypeSchema,
    weightGrams: z.number(),
    priceCents: z.int().nullable(),
    currency: z.string().nullable(),
    specs: productSpecsSchema,
    verified: z.boolean().meta({ description: "Whether weightGrams matches published specs" }),
    manufacturerUrl: z.url().nullable(),
  })
  .meta({ id: "CatalogProduct" });
export type CatalogProduct = z.infer<typeof catalogProductSchema>;

/** Returns the cursor of the page that follows `product`, in the format that `cursorSchema` parses. */
export function formatCursor(product: CatalogProduct): string {
  return [product.verified, product.weightGrams, product.id].join("_");
}

const cursorSchema = z
  .string()
  .transform((cursor): unknown => cursor.split("_"))
  .pipe(z.tuple([z.stringbool(), z.coerce.number(), idSchema]));

export const catalogQuerySchema = z.object({
  category: z.enum(CATEGORIES).optional(),
  productType: productTypeSchema.optional(),
  q: searchTextSchema.optional(),
  sort: z.enum(["weight", "verified"]).default("weight").meta({
    description: "weight: lightest first. verified: verified products first, then lightest first",
  }),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: cursorSchema.optional().meta({ description: "nextCursor of the previous page" }),
});
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;

const catalogPageSchema = z
  .object({
    products: z.array(catalogProductSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int().meta({ description: "The count of matching products on all pages" }),
  })
  .meta({ id: "CatalogPage" });
export type CatalogPage = z.infer<typeof catalogPageSchema>;

export const productParamsSchema = z.object({ id: idSchema });

const weightStatFields = { medianGrams: z.number(), count: z.int() };
const weightStatSchema = z.object(weightStatFields).meta({ id: "WeightStat" });

const weightBinSchema = z
  .object({ minGrams: z.number(), maxGrams: z.number(), count: z.int() })
  .meta({ id: "WeightBin", description: "Includes minGrams. Only the last bin includes maxGrams" });
export type WeightBin = z.infer<typeof weightBinSchema>;

const productDetailSchema = z
  .object({
    ...catalogProductSchema.shape,
    categoryStat: weightStatSchema,
    typeStat: z
      .union([weightStatSchema, z.null()])
      .meta({ description: "Null where the product type has fewer than five products" }),
    weightDistribution: z.array(weightBinSchema).meta({
      description: "The category's histogram: contiguous ascending bins, whose widths can differ",
    }),
  })
  .meta({ id: "ProductDetail" });
export type ProductDetail = z.infer<typeof productDetailSchema>;

const productTypeStatSchema = z
  .object({ productType: productTypeSchema, ...weightStatFields })
  .meta({ id: "ProductTypeStat" });

const categoryStatSchema = z
  .object({
    category: z.enum(CATEGORIES),
    ...weightStatFields,
    productTypes: z.array(productTypeStatSchema),
  })
  .meta({ id: "CategoryStat" });
export type CategoryStat = z.infer<typeof categoryStatSchema>;

const categoryStatsResponseSchema = z
  .object({ categories: z.array(categoryStatSchema) })
  .meta({ id: "CategoryStatsResponse" });

export const catalogPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/catalog",
    summary: "List or search catalog products",
    request: { query: catalogQuerySchema },
    responses: describeResponses("One page of products", catalogPageSchema),
  },
  {
    method: "get",
    path: "/catalog/{id}",
    summary: "Get a product with the weight statistics of its category and type",
    request: { params: productParamsSchema },
    responses: describeResponses("The product", productDetailSchema),
  },
  {
    method: "get",
    path: "/categories/stats",
    summary: "Get the median weight and product count of each category and product type",
    responses: describeResponses(
      "The categories that have products, in display order",
      categoryStatsResponseSchema,
    ),
  },
];
