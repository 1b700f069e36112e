import { Router } from "express";
import type { Dependencies } from "../dependencies";

export function createShareRouter(_dependencies: Dependencies): Router {
  return Router();
}
