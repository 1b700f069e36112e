import { Router } from "express";
import { PrivacyPage } from "../pages/PrivacyPage";
import { renderPage } from "../pages/renderPage";
import { TermsPage } from "../pages/TermsPage";

export function createLegalRouter(): Router {
  const router = Router();

  router.get("/terms", (request, response) => {
    response.send(renderPage(request.path, TermsPage, {}));
  });

  router.get("/privacy", (request, response) => {
    response.send(renderPage(request.path, PrivacyPage, {}));
  });

  return router;
}
