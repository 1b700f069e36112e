import { once } from "node:events";
import { createApp } from "./app";
import { closeDatabase } from "./db/client";
import type { Dependencies } from "./dependencies";
import { purgeExpiredRateLimits } from "./services/rateLimits";
import { purgeExpiredSessions } from "./services/sessions";
import { purgeExpiredSignInCodes } from "./services/signInCodes";

const PURGE_INTERVAL_MS = 3_600_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Serves the API on `port`. On SIGINT or SIGTERM it finishes open requests, then resolves. */
export async function runServer(dependencies: Dependencies, port: number): Promise<void> {
  const shutdownSignal = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  const server = createApp(dependencies).listen(port);
  await once(server, "listening");
  dependencies.logger.info({ address: server.address() }, "Server is listening");

  await purgeExpiredRows(dependencies);
  const purgeTimer = setInterval(() => purgeExpiredRows(dependencies), PURGE_INTERVAL_MS);

  await shutdownSignal;
  clearInterval(purgeTimer);
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), "close");
  await closeDatabase(dependencies.db);
}

async function purgeExpiredRows({ db, logger }: Dependencies): Promise<void> {
  try {
    await purgeExpiredSignInCodes(db);
    await purgeExpiredSessions(db);
    await purgeExpiredRateLimits(db);
  } catch (error) {
    logger.error({ err: error }, "Purging expired rows failed");
  }
}
