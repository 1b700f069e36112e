import { grantEntitlement } from "../src/services/entitlements";
import { runDatabaseCommand } from "./databaseCommand";

const email = process.argv[2];
if (!email) {
  console.error("Usage: npm run entitlement:grant -- EMAIL");
  process.exit(1);
}

await runDatabaseCommand(async (db) => {
  if (await grantEntitlement(db, email)) {
    console.log(`Granted Pro to ${email}`);
  } else {
    console.error(`No account has the email address ${email}`);
    process.exitCode = 1;
  }
});
