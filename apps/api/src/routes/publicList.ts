import { Router } from "express";
import type { Dependencies } from "../dependencies";

export function createPublicListRouter(_dependencies: Dependencies): Router {
  return Router();
}
