import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { describeResponses } from "./common";

export const healthPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/health",
    summary: "Check the server and its database connection",
    security: [],
    responses: describeResponses("Both are available", z.object({ status: z.literal("ok") })),
  },
];
