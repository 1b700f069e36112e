import { Router } from "express";
import type { Dependencies } from "../dependencies";

export function createCatalogRouter(_dependencies: Dependencies): Router {
  return Router();
}
