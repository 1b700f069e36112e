import { describe, expect } from "vitest";
import { seedReferenceData } from "../src/services/seed/referenceData";
import { it } from "./support/fixtures";
import { buildSeedTrail } from "./support/referenceData";

function getTrail(client, query = {}) {
  return client
    .get("/trail")
    .query({ name: "Granite Basin Trail", start: "2027-07-01", end: "2027-07-03", ...query });
}

const SIMILAR_TRAILS = [
  buildSeedTrail({ name: "Silverton Trail" }),
  buildSeedTrail({ name: "Silvertop Trail" }),
];

describe("GET /trail", () => {
  it("returns the trail's figures", async ({ db, client }) => {
    await seedReferenceData(db, { trails: [buildSeedTrail()] });

    expect((await getTrail(client)).body).toEqual({
      name: "Granite Basin Trail",
      region: "California",
      country: "US",
      distanceKm: 66.5,
      elevationGainM: 2300,
      terrain: "rough",
      tempMinC: 8,
      tempMaxC: 24,
      isRoughEstimate: false,
    });
  });

  it("weights two months by the trip's days in each", async ({ db, client }) => {
    await seedReferenceData(db, { trails: [buildSeedTrail()] });

    const response = await getTrail(client, { start: "2027-06-30", end: "2027-07-03" });

    expect(response.body).toMatchObject({ tempMinC: 7, tempMaxC: 23 });
  });

  it("averages temperatures across the new year", async ({ db, client }) => {
    await seedReferenceData(db, { trails: [buildSeedTrail()] });

    const response = await getTrail(client, { start: "2027-12-30", end: "2028-01-01" });

    expect(response.body).toMatchObject({ tempMinC: -7.3, tempMaxC: 4.7 });
  });

  it("returns null for unknown figures", async ({ db, client }) => {
    const trail = buildSeedTrail({
      elevationGainM: null,
      monthlyTempMinC: null,
      monthlyTempMaxC: null,
    });
    await seedReferenceData(db, { trails: [trail] });

    expect((await getTrail(client)).body).toMatchObject({
      elevationGainM: null,
      tempMinC: null,
      tempMaxC: null,
    });
  });

  it("responds with 404 to a typo that fits two trails", async ({ db, client }) => {
    await seedReferenceData(db, { trails: SIMILAR_TRAILS });

    expect((await getTrail(client, { name: "Silvertom Trail" })).status).toBe(404);
  });

  it("prefers an exact name to a similar one", async ({ db, client }) => {
    await seedReferenceData(db, { trails: SIMILAR_TRAILS });

    expect((await getTrail(client, { name: "Silvertop Trail" })).body.name).toBe("Silvertop Trail");
  });

  it.for([{ name: " " }, { start: "2027-02-30" }, { end: "2027-06-30" }, { end: "2029-07-01" }])(
    "rejects %j",
    async (query, { client }) => {
      expect((await getTrail(client, query)).status).toBe(400);
    },
  );
});
