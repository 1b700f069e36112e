import { Router } from "express";
import type { Dependencies } from "../dependencies";
import { getUserId } from "../middleware/authentication";
import { deleteUser } from "../services/users";

export function createAccountRouter({ db }: Dependencies): Router {
  const router = Router();

  router.delete("/account", async (_request, response) => {
    await deleteUser(db, getUserId(response));
    response.sendStatus(204);
  });

  return router;
}
