import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

/**
 * Allow-lists of the fields that reach the log. Headers, bodies, query strings, share slugs and
 * SQL parameters all carry user data, so none of them is logged.
 */
export const LOG_SERIALIZERS = {
  req: (request: { method: string; url: string }) => ({
    method: request.method,
    path: request.url.replace(/\?.*/, "").replace(/^\/public\/.*/i, "/public/:slug"),
  }),
  res: (response: { statusCode: number }) => ({ statusCode: response.statusCode }),
  err: (error: Error) => {
    // The message of a DrizzleQueryError lists the query's parameters; that of its cause does not.
    const { name, stack } = (error instanceof DrizzleQueryError && error.cause) || error;
    return { name, stack };
  },
};

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: LOG_SERIALIZERS }, destination);
}
