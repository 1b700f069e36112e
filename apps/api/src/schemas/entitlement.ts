import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { describeJsonBody, describeResponses } from "./common";

const entitlementSchema = z
  .object({
    pro: z.boolean().meta({ description: "Whether the paid tier is active at checkedAt" }),
    expiresAt: z.iso.datetime().nullable(),
    checkedAt: z.iso.datetime(),
  })
  .meta({ id: "Entitlement" });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const receiptRequestSchema = z
  .object({ receipt: z.string().min(1) })
  .meta({ id: "ReceiptRequest" });

export const entitlementPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/entitlement",
    summary: "Get the account's tier",
    responses: describeResponses("The current entitlement", entitlementSchema),
  },
  {
    method: "post",
    path: "/entitlement/receipts",
    summary: "Apply a store receipt",
    request: { body: describeJsonBody(receiptRequestSchema) },
    responses: describeResponses("The resulting entitlement", entitlementSchema),
  },
];
