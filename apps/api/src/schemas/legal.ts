import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { HTML_CONTENT } from "./html";

export const legalPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/terms",
    summary: "Read the terms of use",
    security: [],
    responses: { 200: { description: "The terms of use", content: HTML_CONTENT } },
  },
  {
    method: "get",
    path: "/privacy",
    summary: "Read the privacy notice",
    security: [],
    responses: { 200: { description: "The privacy notice", content: HTML_CONTENT } },
  },
];
