import { DEFAULT_RATE_LIMITS, environmentSchema } from "./config";
import { openDatabase } from "./db/client";
import type { Dependencies } from "./dependencies";
import { readEnvironment } from "./lib/environment";
import { createIdentityVerifiers } from "./lib/identityVerifiers";
import { createLogger } from "./lib/logger";
import { createSmtpMailer } from "./lib/mailer";
import { runServer } from "./server";

const environment = readEnvironment(environmentSchema);
const logger = createLogger();

const dependencies: Dependencies = {
  config: {
    publicUrl: environment.PUBLIC_URL,
    trustedProxyCount: environment.TRUST_PROXY,
    corsOrigins: environment.CORS_ORIGINS,
    rateLimits: DEFAULT_RATE_LIMITS,
  },
  db: openDatabase(environment.DATABASE_URL, logger),
  logger,
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  identityVerifiers: createIdentityVerifiers({
    apple: environment.APPLE_CLIENT_IDS,
    google: environment.GOOGLE_CLIENT_IDS,
  }),
  purchaseVerifier: null,
};

await runServer(dependencies, environment.PORT);
