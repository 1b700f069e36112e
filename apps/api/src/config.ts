import { z } from "zod";

export interface RateLimit {
  maxRequestCount: number;
  windowSeconds: number;
}

export interface RateLimits {
  codeRequestsPerEmail: RateLimit;
  codeRequestsPerIp: RateLimit;
  signInAttemptsPerIp: RateLimit;
}

/** The settings that `createApp` reads. */
export interface AppConfig {
  /** Base URL of public links, without a trailing slash. */
  publicUrl: string;
  /** Count of reverse proxies in front of the server. It determines the client's IP address. */
  trustedProxyCount: number;
  corsOrigins: (string | RegExp)[];
  rateLimits: RateLimits;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  codeRequestsPerEmail: { maxRequestCount: 5, windowSeconds: 3600 },
  codeRequestsPerIp: { maxRequestCount: 60, windowSeconds: 3600 },
  signInAttemptsPerIp: { maxRequestCount: 120, windowSeconds: 3600 },
};

const commaSeparatedSchema = z
  .string()
  .default("")
  .transform((text) =>
    text
      .split(",")
      .map((value) => value.trim())
      .filter(Boolean),
  );

export const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, "")),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: commaSeparatedSchema,
  APPLE_CLIENT_IDS: commaSeparatedSchema,
  GOOGLE_CLIENT_IDS: commaSeparatedSchema,
});
