import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { describeResponses } from "./common";

export const accountPaths: RouteConfig[] = [
  {
    method: "delete",
    path: "/account",
    summary: "Delete the account with all its records, tokens and public links",
    responses: describeResponses("The account is deleted"),
  },
];
