import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

export const legalPaths: RouteConfig[] = [];
