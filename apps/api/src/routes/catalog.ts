import { Router } from "express";
import type { Dependencies } from "../dependencies";
import { HttpError } from "../lib/httpError";
import { catalogQuerySchema, productParamsSchema } from "../schemas/catalog";
import { findProduct, listProducts } from "../services/catalog/products";
import { listCategoryStats } from "../services/catalog/stats";

export function createCatalogRouter({ db }: Dependencies): Router {
  const router = Router();

  router.get("/catalog", async (request, response) => {
    response.json(await listProducts(db, catalogQuerySchema.parse(request.query)));
  });

  router.get("/catalog/:id", async (request, response) => {
    const { id: productId } = productParamsSchema.parse(request.params);
    const product = await findProduct(db, productId);
    if (!product) throw new HttpError(404, "not_found", `No product has the id ${productId}`);
    response.json(product);
  });

  router.get("/categories/stats", async (_request, response) => {
    response.json({ categories: await listCategoryStats(db) });
  });

  return router;
}
