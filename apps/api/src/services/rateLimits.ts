import { getTableName, lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { RateLimits } from "../config";
import type { Database } from "../db/client";
import { rateLimitCounters } from "../db/schema/accounts";
import { computeSha256 } from "../lib/hash";
import { HttpError } from "../lib/httpError";

/** Counts one request of `subject`, an email or IP address, and throws a 429 error above the limit. */
export async function enforceRateLimit(
  db: Database,
  rateLimits: RateLimits,
  limitName: keyof RateLimits,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: rateLimits[limitName].maxRequestCount,
    duration: rateLimits[limitName].windowSeconds,
  });
  try {
    await limiter.consume(computeSha256(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retrySeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new HttpError(429, "rate_limited", `Rate limit exceeded; retry in ${retrySeconds} s`);
  }
}

export async function purgeExpiredRateLimits(db: Database): Promise<void> {
  await db.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, Date.now()));
}
