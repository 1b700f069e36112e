import { describe, expect } from "vitest";
import { grantEntitlement } from "../src/services/entitlements";
import { ensureUserByIdentity } from "../src/services/users";
import { buildAccountRecords } from "./support/accountRecords";
import { it } from "./support/fixtures";

/** Searches every table, so that a table added later is covered too. */
async function findTablesMentioning(db, user) {
  const { rows } = await db.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await db.$client.query(
      `select from ${tablename} as entry where entry::text ~ $1`,
      [`${user.id}|${user.email}`],
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe("DELETE /account", () => {
  it("removes the user from every table", async ({ db, client }) => {
    const { id, email } = client.user;
    await client.pushRecords(...buildAccountRecords(id));
    await client.post("/auth/code").send({ email }).expect(204);
    await grantEntitlement(db, email);
    await ensureUserByIdentity(db, "apple", { subject: "subject-1", verifiedEmail: email });

    await client.delete("/account").expect(204);

    expect(await findTablesMentioning(db, client.user)).toEqual([]);
  });

  it("leaves other accounts intact", async ({ client, otherClient }) => {
    const records = buildAccountRecords(otherClient.user.id);
    await otherClient.pushRecords(...records);

    await client.delete("/account").expect(204);

    expect((await otherClient.pullRecords()).records).toEqual(records);
  });
});
