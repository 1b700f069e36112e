import { readReferenceData, seedReferenceData } from "../../src/services/seed/referenceData";
import { it as baseIt } from "./fixtures";

/** `it` whose database holds the catalog and trails of `data/`. */
export const it = baseIt.extend({
  db: [
    async ({ database }, use) => {
      await seedReferenceData(database.db, await readReferenceData());
      await use(database.db);
    },
    { scope: "file" },
  ],
});
