import axios, { type AxiosError, type AxiosInstance } from "axios";
import type { ErrorCode, ErrorResponse } from "./schema.generated";

export type ApiClient = AxiosInstance;

/** `unreachable` means that no response came from the API: no network, a timeout or a proxy error. */
type ApiErrorCode = ErrorCode | "unreachable";

/** A failed request. Unlike an `AxiosError`, it holds neither the token nor the request body. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

interface Credentials {
  token: string;
  /** Called when the server refuses `token`. */
  onUnauthorized(): void;
}

const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient(apiUrl: string, credentials?: Credentials): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });

  client.interceptors.response.use(
    undefined,
    (error: AxiosError<Partial<ErrorResponse> | null>) => {
      const body = error.response?.data?.error;
      if (body?.code === "unauthorized") credentials?.onUnauthorized();
      throw new ApiError(body?.code ?? "unreachable", body?.message ?? error.message);
    },
  );

  return client;
}
