import { Router } from "express";

export function createLegalRouter(): Router {
  return Router();
}
