import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { accountPaths } from "./account";
import { authPaths } from "./auth";
import { catalogPaths } from "./catalog";
import { entitlementPaths } from "./entitlement";
import { healthPaths } from "./health";
import { legalPaths } from "./legal";
import { publicListPaths } from "./publicList";
import { sharePaths } from "./share";
import { syncPaths } from "./sync";
import { trailsPaths } from "./trails";

/** Every operation of the API. One with `security: []` is public. */
export const API_PATHS: RouteConfig[] = [
  ...healthPaths,
  ...authPaths,
  ...accountPaths,
  ...syncPaths,
  ...entitlementPaths,
  ...catalogPaths,
  ...trailsPaths,
  ...sharePaths,
  ...publicListPaths,
  ...legalPaths,
];
