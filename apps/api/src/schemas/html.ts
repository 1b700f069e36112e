import type { ZodContentObject } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";

/** The OpenAPI `content` of a server-rendered page. */
export const HTML_CONTENT: ZodContentObject = { "text/html": { schema: z.string() } };
