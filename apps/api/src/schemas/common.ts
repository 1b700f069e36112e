import type { ResponseConfig, ZodRequestBody } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";

const errorCodeSchema = z
  .enum([
    "invalid_request",
    "invalid_code",
    "invalid_identity",
    "invalid_receipt",
    "unauthorized",
    "not_found",
    "rate_limited",
    "purchases_unavailable",
    "internal_error",
  ])
  .meta({ id: "ErrorCode" });
export type ErrorCode = z.infer<typeof errorCodeSchema>;

const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: "ErrorResponse" });

/** Text that PostgreSQL can store, which excludes the NUL character. */
export const textSchema = z.string().refine((text) => !text.includes("\0"), "Text contains NUL");

/** PostgreSQL has no year 0, which ISO 8601 allows. */
const MIN_YEAR = "1900";

export const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_YEAR, `Year is before ${MIN_YEAR}`);

export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => timestamp >= MIN_YEAR, `Year is before ${MIN_YEAR}`);

/** A UUID in the lowercase form that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { "application/json": { schema } } };
}

/** Describes a route's responses: 200 with `schema`, or 204 without one, and the error format. */
export function describeResponses(
  description: string,
  schema?: z.ZodType,
): Record<string, ResponseConfig> {
  const errorResponse = {
    description: "Error",
    content: { "application/json": { schema: errorResponseSchema } },
  };
  return schema
    ? { 200: { description, content: { "application/json": { schema } } }, default: errorResponse }
    : { 204: { description }, default: errorResponse };
}
