import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import type { Dependencies } from "./dependencies";
import { requireSession } from "./middleware/authentication";
import { handleError, rejectUnknownRoute } from "./middleware/errorHandler";
import { logRequests } from "./middleware/requestLogger";
import { setSecurityHeaders } from "./middleware/securityHeaders";
import { createAccountRouter } from "./routes/account";
import { createAuthRouter } from "./routes/auth";
import { createCatalogRouter } from "./routes/catalog";
import { createEntitlementRouter } from "./routes/entitlement";
import { createHealthRouter } from "./routes/health";
import { createLegalRouter } from "./routes/legal";
import { createPublicListRouter } from "./routes/publicList";
import { createShareRouter } from "./routes/share";
import { createSyncRouter } from "./routes/sync";
import { createTrailsRouter } from "./routes/trails";

export function createApp(dependencies: Dependencies): Express {
  const { config, db, logger } = dependencies;
  const app = express();
  app.set("trust proxy", config.trustedProxyCount);
  app.use(
    logRequests(logger),
    setSecurityHeaders(),
    cors({ origin: config.corsOrigins }),
    compression(),
  );

  app.use(createHealthRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createPublicListRouter(dependencies));
  app.use(createLegalRouter());

  // Every router below this line is private.
  app.use(requireSession(db));
  app.use(createAccountRouter(dependencies));
  app.use(createSyncRouter(dependencies));
  app.use(createEntitlementRouter(dependencies));
  app.use(createCatalogRouter(dependencies));
  app.use(createTrailsRouter(dependencies));
  app.use(createShareRouter(dependencies));

  app.use(rejectUnknownRoute, handleError);
  return app;
}
