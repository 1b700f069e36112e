import { sql } from "drizzle-orm";
import { Router } from "express";
import type { Dependencies } from "../dependencies";

export function createHealthRouter({ db }: Dependencies): Router {
  const router = Router();

  router.get("/health", async (_request, response) => {
    await db.execute(sql`select 1`);
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });

  return router;
}
