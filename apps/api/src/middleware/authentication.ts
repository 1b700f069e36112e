import type { Request, RequestHandler, Response } from "express";
import type { Database } from "../db/client";
import { HttpError } from "../lib/httpError";
import { authenticateSession } from "../services/sessions";

export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new HttpError(401, "unauthorized", "The Authorization header has no bearer token");
  }
  return token;
}

/** Rejects a request without a valid bearer token, and stores its user's id for `getUserId`. */
export function requireSession(db: Database): RequestHandler {
  return async (request, response, next) => {
    const userId = await authenticateSession(db, getBearerToken(request));
    if (!userId) throw new HttpError(401, "unauthorized", "The bearer token is unknown or expired");
    response.locals.userId = userId;
    response.set("Cache-Control", "no-store");
    next();
  };
}

export function getUserId(response: Response): string {
  const { userId } = response.locals;
  if (typeof userId !== "string") throw new Error("getUserId was called before requireSession");
  return userId;
}
