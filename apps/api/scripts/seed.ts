import { DataFileError } from "../src/services/seed/csvTable";
import { readReferenceData, seedReferenceData } from "../src/services/seed/referenceData";
import { runDatabaseCommand } from "./databaseCommand";

const data = await readReferenceData().catch((error: unknown) => {
  if (!(error instanceof DataFileError)) throw error;
  console.error(`${error.message}\nThe database is unchanged`);
  process.exit(1);
});

await runDatabaseCommand((db) => seedReferenceData(db, data));
console.log(`Seeded ${data.products.length} products and ${data.trails.length} trails`);
