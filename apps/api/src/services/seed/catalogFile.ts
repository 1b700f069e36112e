import { CATEGORIES, CENTS_PER_UNIT, MAX_NAME_LENGTH, RANGES } from "@tareline/core";
import { z } from "zod";
import { productSpecsSchema, productTypeSchema } from "../../schemas/catalog";
import { currencySchema, textSchema } from "../../schemas/common";
import { buildListCellSchema, buildRangeCellSchema, type CsvTable } from "./csvTable";
import { buildSourceIdSchema } from "./sourceFile";
import { getProductKey, type SeedProduct } from "./tableRows";

const PRICE_RANGE = { min: 0, max: RANGES.priceCents.max / CENTS_PER_UNIT };

const jsonCellSchema = z.string().transform((cell, context): unknown => {
  try {
    return JSON.parse(cell);
  } catch {
    context.addIssue(`Expected JSON, received ${cell}`);
    return z.NEVER;
  }
});

export function buildCatalogTable(sourceIds: readonly string[]): CsvTable<SeedProduct> {
  const rowSchema = z
    .object({
      brand: textSchema.max(MAX_NAME_LENGTH),
      product: textSchema.max(MAX_NAME_LENGTH),
      category: z.enum(CATEGORIES),
      product_type: productTypeSchema,
      weight_g: buildRangeCellSchema(RANGES.weightGrams),
      price: buildRangeCellSchema(PRICE_RANGE).nullable(),
      currency: currencySchema.nullable(),
      specs: jsonCellSchema.pipe(productSpecsSchema).nullable(),
      verified: z.stringbool(),
      source_ids: buildListCellSchema(";", buildSourceIdSchema(sourceIds)),
      manufacturer_url: z.httpUrl().nullable(),
    })
    .refine((row) => (row.price === null) === (row.currency === null), {
      path: ["currency"],
      error: "price and currency must both be set or both be empty",
    })
    .transform((row) => ({
      brand: row.brand,
      product: row.product,
      category: row.category,
      productType: row.product_type,
      weightGrams: row.weight_g,
      priceCents: row.price === null ? null : Math.round(row.price * CENTS_PER_UNIT),
      currency: row.currency,
      specs: row.specs ?? {},
      verified: row.verified,
      manufacturerUrl: row.manufacturer_url,
    }));

  return {
    fileName: "catalog-products.csv",
    rowSchema,
    getUniqueKeys: (product) => [getProductKey(product)],
  };
}
