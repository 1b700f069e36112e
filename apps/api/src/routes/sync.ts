import { json, Router } from "express";
import type { Dependencies } from "../dependencies";
import { getUserId } from "../middleware/authentication";
import { pullQuerySchema, pushRequestSchema } from "../schemas/sync";
import { pullRecords } from "../services/sync/pull";
import { pushRecords } from "../services/sync/push";

/** Fits a full batch of gear items whose text is of maximum length and entirely JSON-escaped. */
const PUSH_BODY_LIMIT = "8mb";

export function createSyncRouter({ db }: Dependencies): Router {
  const router = Router();

  router.get("/sync", async (request, response) => {
    const { since } = pullQuerySchema.parse(request.query);
    response.json(await pullRecords(db, getUserId(response), since));
  });

  router.post("/sync", json({ limit: PUSH_BODY_LIMIT }), async (request, response) => {
    const { records } = pushRequestSchema.parse(request.body);
    response.json(await pushRecords(db, getUserId(response), records));
  });

  return router;
}
