import { buildPack } from "@tareline/core/test";
import request from "supertest";
import { describe, expect } from "vitest";
import { seedDemoAccount } from "../dev/demoAccount";
import { createClient } from "./support/fixtures";
import { it as seededIt } from "./support/seededFixtures";

const it = seededIt.extend({
  demoClient: async ({ app, db }, use) => {
    await seedDemoAccount(db);
    const { body: session } = await request(app)
      .post("/auth/social")
      .send({ provider: "demo", idToken: "demo", nonce: "demo" });
    const client = createClient(app, session);
    await use(client);
    await client.delete("/account").expect(204);
  },
});

async function pullRecordsOfType(client, type) {
  return (await client.pullRecords()).records.filter((record) => record.type === type);
}

describe("seedDemoAccount", () => {
  it("links gear items to their catalog products", async ({ demoClient }) => {
    const gearItems = await pullRecordsOfType(demoClient, "gearItem");
    const backpack = gearItems.find((item) => item.product === "Exos 58");

    expect((await demoClient.get(`/catalog/${backpack.catalogId}`)).body.product).toBe("Exos 58");
  });

  it("fills the upcoming trip from the trail lookup", async ({ demoClient }) => {
    const trips = await pullRecordsOfType(demoClient, "trip");

    expect(trips.filter((trip) => Date.parse(trip.startDate) > Date.now())).toMatchObject([
      {
        distanceKm: 67.6,
        autoFilled: ["distanceKm", "elevationGainM", "terrain", "tempMinC", "tempMaxC"],
      },
    ]);
  });

  it("leaves room for exactly one more pack on the free tier", async ({ demoClient }) => {
    const [trip] = await pullRecordsOfType(demoClient, "trip");

    const { rejectedRecords } = await demoClient.pushRecords(buildPack(trip), buildPack(trip));

    expect(rejectedRecords).toMatchObject([{ reason: "limit_reached" }]);
  });

  it("writes nothing on a second call", async ({ db, demoClient }) => {
    const { cursor } = await demoClient.pullRecords();

    await seedDemoAccount(db);

    expect((await demoClient.pullRecords(cursor)).records).toEqual([]);
  });
});
