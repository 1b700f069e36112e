import type { ErrorCode } from "../schemas/common";

/** An expected failure, whose `code` and `message` are safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
