import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { it } from "./support/fixtures";

it("the server survives the loss of a connection in a transaction", async ({ db, client }) => {
  const transactionResult = db.transaction((transaction) =>
    transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
  );
  await expect(transactionResult).rejects.toThrow();

  const response = await client.get("/health");

  expect(response.status).toBe(200);
});
