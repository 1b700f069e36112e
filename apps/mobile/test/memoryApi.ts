import { getRecordKey } from "@tareline/core";
import axios, { AxiosError } from "axios";
import type {
  ErrorCode,
  PullResponse,
  PushRequest,
  PushResponse,
  Session,
  SyncRecord,
} from "@/api/schema.generated";

export const SIGN_IN_CODE = "123456";

export const SESSION: Session = {
  token: "test-token",
  user: { id: "0b6f1c1e-7a53-4d8e-9c55-3f2a4b1d9e01", email: "alex@example.com" },
};

/** Makes a route handler answer with the API's error format. */
export function throwErrorResponse(code: ErrorCode): never {
  throw Object.assign(new AxiosError(code), {
    response: { data: { error: { code, message: code } } },
  });
}

/**
 * Answers the app's requests from memory: a map, a revision counter and last write wins.
 * A test adds or replaces a handler in `routes`, keyed by method and path.
 */
export function installMemoryApi(initialRecords: SyncRecord[] = []) {
  const rows = new Map<string, { record: SyncRecord; revision: number }>();
  let revision = 0;

  function storeRecord(record: SyncRecord): SyncRecord {
    const storedRecord = rows.get(getRecordKey(record))?.record;
    if (storedRecord && storedRecord.updatedAt >= record.updatedAt) return storedRecord;
    rows.set(getRecordKey(record), { record, revision: ++revision });
    return record;
  }

  const api = {
    isReachable: true,
    isPro: false,
    storeRecord,
    /** Returns the undeleted records of `type`. */
    listRecords: (type) =>
      [...rows.values()]
        .map((row) => row.record)
        .filter((record) => record.type === type && !record.deleted),
    routes: {
      "POST /auth/code": () => undefined,
      "POST /auth/verify": ({ body }): Session =>
        body.code === SIGN_IN_CODE ? SESSION : throwErrorResponse("invalid_code"),
      "POST /auth/social": (): Session => SESSION,
      "DELETE /auth/session": () => undefined,
      "DELETE /account": () => rows.clear(),
      "GET /entitlement": () => ({
        pro: api.isPro,
        expiresAt: null,
        checkedAt: new Date().toISOString(),
      }),
      "GET /sync": ({ params }): PullResponse => ({
        records: [...rows.values()]
          .filter((row) => row.revision > params.since)
          .map((row) => row.record),
        cursor: revision,
        hasMore: false,
        serverTime: new Date().toISOString(),
      }),
      "POST /sync": ({ body }: { body: PushRequest }): PushResponse => ({
        records: body.records.map(storeRecord),
        rejectedRecords: [],
        serverTime: new Date().toISOString(),
      }),
    },
  };

  axios.defaults.adapter = async (config) => {
    if (!api.isReachable) throw new AxiosError("Network Error");
    const handleRequest =
      api.routes[`${config.method.toUpperCase()} ${config.url}`] ?? throwErrorResponse("not_found");
    const data = await handleRequest({
      params: config.params,
      body: config.data && JSON.parse(config.data),
    });
    return { data, status: 200, statusText: "OK", headers: {}, config };
  };

  initialRecords.forEach(storeRecord);
  return api;
}

/** Returns a `POST /sync` handler that rejects every record with `getReason(record)`. */
export function buildRejectingHandler(getReason) {
  return ({ body }): PushResponse => ({
    records: [],
    rejectedRecords: body.records.map((record) => ({ ...record, reason: getReason(record) })),
    serverTime: new Date().toISOString(),
  });
}
