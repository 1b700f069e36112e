import type { Logger } from "pino";
import type { AppConfig } from "./config";
import type { Database } from "./db/client";
import type { IdentityVerifiers } from "./lib/identityVerifiers";
import type { Mailer } from "./lib/mailer";
import type { PurchaseVerifier } from "./lib/purchaseVerifier";

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  config: AppConfig;
  db: Database;
  logger: Logger;
  mailer: Mailer;
  identityVerifiers: IdentityVerifiers;
  /** Null where no store billing is wired, in which case every receipt is refused. */
  purchaseVerifier: PurchaseVerifier | null;
}
