import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";
import type { Database, Queryable } from "../../db/client";
import { catalogProducts, trails } from "../../db/schema/referenceData";
import { buildCatalogTable } from "./catalogFile";
import { type CsvTable, DataFileError, parseCsvTable } from "./csvTable";
import { sourceTable } from "./sourceFile";
import { buildProductRow, buildTrailRow, type SeedProduct, type SeedTrail } from "./tableRows";
import { buildTrailTable } from "./trailFile";

const DATA_DIRECTORY = fileURLToPath(new URL("../../../data", import.meta.url));

/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

interface ReferenceData {
  products: SeedProduct[];
  trails: SeedTrail[];
}

/** Reads and validates the data files in `directory`. Throws a `DataFileError` for an invalid one. */
export async function readReferenceData(
  directory: string = DATA_DIRECTORY,
): Promise<ReferenceData> {
  const sourceIds = await readCsvTable(directory, sourceTable);
  return {
    products: await readCsvTable(directory, buildCatalogTable(sourceIds)),
    trails: await readCsvTable(directory, buildTrailTable(sourceIds)),
  };
}

/** Replaces the rows of each table that `data` has, in one transaction. */
export async function seedReferenceData(db: Database, data: Partial<ReferenceData>): Promise<void> {
  await db.transaction(async (transaction) => {
    if (data.products) {
      await replaceRows(transaction, catalogProducts, data.products.map(buildProductRow));
    }
    if (data.trails) await replaceRows(transaction, trails, data.trails.map(buildTrailRow));
  });
  // Removes the replaced rows from the indexes and updates the planner's statistics.
  await db.execute(sql`vacuum analyze ${catalogProducts}, ${trails}`);
}

async function readCsvTable<Row>(directory: string, table: CsvTable<Row>): Promise<Row[]> {
  const bytes = await readFile(join(directory, table.fileName));
  if (!isUtf8(bytes)) throw new DataFileError(`${table.fileName}: The encoding is not UTF-8`);
  return parseCsvTable(table, bytes.toString());
}

async function replaceRows<Table extends PgTable>(
  transaction: Queryable,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  // Serializes concurrent seeds. Readers are not blocked, and see the old rows until the commit.
  await transaction.execute(sql`lock table ${table} in exclusive mode`);
  await transaction.delete(table);
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await transaction.insert(table).values(rows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
}
