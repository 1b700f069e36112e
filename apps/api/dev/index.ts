import { DEFAULT_RATE_LIMITS, environmentSchema } from "../src/config";
import { openDatabase } from "../src/db/client";
import { applyMigrations } from "../src/db/migrations";
import type { Dependencies } from "../src/dependencies";
import { readEnvironment } from "../src/lib/environment";
import { createLogger } from "../src/lib/logger";
import { runServer } from "../src/server";
import { readReferenceData, seedReferenceData } from "../src/services/seed/referenceData";
import { createDatabaseIfMissing, getDevDatabaseUrl } from "./databaseAdmin";
import { seedDemoAccount } from "./demoAccount";
import { consoleMailer, demoIdentityVerifier, fakePurchaseVerifier } from "./fakes";

const environment = readEnvironment(
  environmentSchema.pick({ PORT: true, PUBLIC_URL: true }).partial({ PUBLIC_URL: true }),
);
const publicUrl = environment.PUBLIC_URL ?? `http://localhost:${environment.PORT}`;
const databaseUrl = getDevDatabaseUrl();

await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
});

// Request logs are omitted so that sign-in codes stay visible in the terminal.
const logger = createLogger().child({}, { level: "warn" });
const db = openDatabase(databaseUrl, logger);
await applyMigrations(db);
await seedReferenceData(db, await readReferenceData());
await seedDemoAccount(db);

const dependencies: Dependencies = {
  config: {
    publicUrl,
    trustedProxyCount: 0,
    corsOrigins: [/^http:/],
    rateLimits: DEFAULT_RATE_LIMITS,
  },
  db,
  logger,
  mailer: consoleMailer,
  identityVerifiers: new Map([["demo", demoIdentityVerifier]]),
  purchaseVerifier: fakePurchaseVerifier,
};

console.log(`Tareline API: ${publicUrl} (sign-in codes are printed here)`);
await runServer(dependencies, environment.PORT);
