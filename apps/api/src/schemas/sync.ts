import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { MAX_PUSH_RECORD_COUNT } from "@tareline/core";
import { z } from "zod";
import { describeJsonBody, describeResponses } from "./common";
import { syncRecordSchema } from "./records";

export const pullQuerySchema = z.object({ since: z.coerce.number().int().min(0) });

const pullResponseSchema = z
  .object({
    records: z.array(syncRecordSchema),
    cursor: z.number().int(),
    hasMore: z.boolean(),
    serverTime: z.iso.datetime(),
  })
  .meta({ id: "PullResponse" });
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Validates the batch only. Its records are validated individually, so that one cannot fail all. */
export const pushRequestSchema = z
  .object({
    records: z
      .array(z.unknown())
      .max(MAX_PUSH_RECORD_COUNT)
      .meta({ items: { $ref: "#/components/schemas/SyncRecord" } }),
  })
  .meta({ id: "PushRequest" });

const rejectedRecordSchema = z
  .object({
    type: z.string(),
    id: z.string(),
    updatedAt: z.string(),
    reason: z.enum(["invalid", "missing_parent", "limit_reached"]).meta({ id: "RejectionReason" }),
  })
  .meta({ id: "RejectedRecord" });
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;

const pushResponseSchema = z
  .object({
    records: z.array(syncRecordSchema),
    rejectedRecords: z.array(rejectedRecordSchema),
    serverTime: z.iso.datetime(),
  })
  .meta({ id: "PushResponse" });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const syncPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/sync",
    summary: "Pull the records written after a cursor",
    request: { query: pullQuerySchema },
    responses: describeResponses("One page of records, in revision order", pullResponseSchema),
  },
  {
    method: "post",
    path: "/sync",
    summary: "Push a batch of records",
    request: { body: describeJsonBody(pushRequestSchema) },
    responses: describeResponses(
      "The stored row or a rejection for each record",
      pushResponseSchema,
    ),
  },
];
