import { Router } from "express";
import type { Dependencies } from "../dependencies";

export function createTrailsRouter(_dependencies: Dependencies): Router {
  return Router();
}
