import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { accountPaths } from "./account";
import { authPaths } from "./auth";
import { entitlementPaths } from "./entitlement";
import { healthPaths } from "./health";
import { syncPaths } from "./sync";

/** Every operation of the API. One with `security: []` is public. */
export const API_PATHS: RouteConfig[] = [
  ...healthPaths,
  ...authPaths,
  ...accountPaths,
  ...syncPaths,
  ...entitlementPaths,
];
