import { Router } from "express";
import type { Dependencies } from "../dependencies";
import { HttpError } from "../lib/httpError";
import { trailQuerySchema, trailSuggestionsQuerySchema } from "../schemas/trails";
import { findTrail, suggestTrails } from "../services/trails/lookup";

export function createTrailsRouter({ db }: Dependencies): Router {
  const router = Router();

  router.get("/trail", async (request, response) => {
    const trail = await findTrail(db, trailQuerySchema.parse(request.query));
    if (!trail) throw new HttpError(404, "not_found", "name does not match exactly one trail");
    response.json(trail);
  });

  router.get("/trails", async (request, response) => {
    const { q: searchText } = trailSuggestionsQuerySchema.parse(request.query);
    response.json({ trails: await suggestTrails(db, searchText) });
  });

  return router;
}
