import { STATUS_CODES } from "node:http";
import type { ErrorRequestHandler, RequestHandler } from "express";
import { ZodError, z } from "zod";
import { HttpError } from "../lib/httpError";

/** Express and its body parser report malformed requests with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    const message = error.issues
      .map((issue) => `${issue.path.join(".") || "body"}: ${issue.message}`)
      .join("; ");
    return new HttpError(400, "invalid_request", message);
  }
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status) {
    return new HttpError(status, "invalid_request", STATUS_CODES[status] ?? "Bad Request");
  }
  return new HttpError(500, "internal_error", "Internal server error");
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError(404, "not_found", "No route matches the request's method and path");
};

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message } = toHttpError(error);
  // pino-http adds `response.err` to the request's log entry.
  if (code === "internal_error") response.err = error;
  response.status(status).json({ error: { code, message } });
};
