import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import { LOG_SERIALIZERS } from "../lib/logger";

export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: LOG_SERIALIZERS,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? "error" : "info"),
  });
}
