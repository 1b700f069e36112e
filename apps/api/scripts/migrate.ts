import { applyMigrations } from "../src/db/migrations";
import { runDatabaseCommand } from "./databaseCommand";

await runDatabaseCommand(applyMigrations);
console.log("The database schema is up to date");
