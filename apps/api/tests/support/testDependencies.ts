import { demoIdentityVerifier, fakePurchaseVerifier } from "../../dev/fakes";
import { createLogger } from "../../src/lib/logger";

const UNLIMITED = { maxRequestCount: 1_000_000, windowSeconds: 3600 };

export const TEST_CONFIG = {
  publicUrl: "https://tareline.test",
  trustedProxyCount: 0,
  corsOrigins: [],
  rateLimits: {
    codeRequestsPerEmail: UNLIMITED,
    codeRequestsPerIp: UNLIMITED,
    signInAttemptsPerIp: UNLIMITED,
  },
};

function createCapturingMailer() {
  const messages = [];
  return {
    async sendMail(message) {
      messages.push(message);
    },
    getLastCode(email) {
      return messages.findLast((message) => message.to === email)?.text.match(/\d{6}/)[0];
    },
  };
}

/** Builds the argument of `createApp` for tests and benchmarks. */
export function buildTestDependencies(db, overrides = {}) {
  return {
    config: TEST_CONFIG,
    db,
    logger: createLogger().child({}, { level: "error" }),
    mailer: createCapturingMailer(),
    identityVerifiers: new Map([["demo", demoIdentityVerifier]]),
    purchaseVerifier: fakePurchaseVerifier,
    ...overrides,
  };
}
