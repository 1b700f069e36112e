import { buildEdit, buildHikerProfile, buildTombstone } from "@tareline/core/test";
import request from "supertest";
import { describe, expect } from "vitest";
import { it } from "./support/fixtures";
import { pushPack, pushSharedPack } from "./support/sharedPack";

const UNKNOWN_PATH = "/public/0123456789";

async function fetchList(app, publicPath) {
  return (await request(app).get(publicPath).accept("json").expect(200)).body;
}

describe("the JSON of GET /public/:slug", () => {
  it("holds the names, totals and items", async ({ app, client }) => {
    const gear = { brand: "Tern", product: "Shirt", category: "clothing", weightGrams: 150 };
    const packItem = { qty: 2, worn: true, wornQty: 1, consumable: false };
    const { publicPath } = await pushSharedPack(client, { lines: [{ gear, packItem }] });

    expect(await fetchList(app, publicPath)).toEqual({
      tripName: "Sierra loop",
      packName: "Fast and light",
      unitSystem: "metric",
      totals: {
        totalGrams: 300,
        baseGrams: 150,
        wornGrams: 150,
        consumableGrams: 0,
        packGrams: 150,
      },
      items: [{ ...gear, ...packItem }],
    });
  });

  it("orders items by descending line weight", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client, {
      lines: [
        { gear: { product: "Pole", weightGrams: 50 } },
        { gear: { product: "Stake", weightGrams: 10 }, packItem: { qty: 8 } },
      ],
    });

    const { items } = await fetchList(app, publicPath);

    expect(items.map((item) => item.product)).toEqual(["Stake", "Pole"]);
  });

  it("reflects an edit in the next response", async ({ app, client }) => {
    const { gearItems, publicPath } = await pushSharedPack(client, { lines: [{}] });
    await fetchList(app, publicPath);

    await client.pushRecords(buildEdit(gearItems[0], { weightGrams: 900 }));

    expect((await fetchList(app, publicPath)).totals.totalGrams).toBe(900);
  });

  it.for(["gearItems", "packItems"])("omits deleted %s", async (key, { app, client }) => {
    const sharedPack = await pushSharedPack(client, { lines: [{}] });

    await client.pushRecords(buildTombstone(sharedPack[key][0]));

    expect((await fetchList(app, sharedPack.publicPath)).items).toEqual([]);
  });

  it("omits the items of the owner's other packs", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client);

    await pushPack(client, { lines: [{}] });

    expect((await fetchList(app, publicPath)).items).toEqual([]);
  });

  it("omits another user's records that have the same ids", async ({
    app,
    client,
    otherClient,
  }) => {
    const { trip, pack, gearItems, publicPath } = await pushSharedPack(client, { lines: [{}] });
    const expectedList = await fetchList(app, publicPath);

    await pushPack(otherClient, {
      tripFields: { id: trip.id, name: "Other trip" },
      packFields: { id: pack.id },
      lines: [{ gear: { id: gearItems[0].id, product: "Other tent" } }],
    });

    expect(await fetchList(app, publicPath)).toEqual(expectedList);
  });
});

describe.for(["html", "json"])("GET /public/:slug as %s", (format) => {
  it("contains no owner details", async ({ app, client }) => {
    const profile = buildHikerProfile({ name: "Alexandra" });
    await client.pushRecords(profile);
    const { pack, publicPath } = await pushSharedPack(client, {
      tripFields: { startDate: "2031-07-01", endDate: "2031-07-03", trailName: "Rae Lakes" },
      packFields: { profileId: profile.id },
      lines: [{ gear: { notes: "Kept in the shed", priceCents: 876_500, currency: "EUR" } }],
    });

    const { text } = await request(app).get(publicPath).accept(format).expect(200);

    const { id, email } = client.user;
    const privateValues = [
      id,
      email,
      pack.id,
      "Alexandra",
      "2031",
      "Rae Lakes",
      "shed",
      "8765",
      "8,765",
      "EUR",
    ];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });

  it("forbids caching and indexing", async ({ app, client }) => {
    const { publicPath } = await pushSharedPack(client);

    const { headers } = await request(app).get(publicPath).accept(format);

    expect(headers).toMatchObject({ "cache-control": "no-store", "x-robots-tag": "noindex" });
  });

  it.for([UNKNOWN_PATH, "/public/short", "/public/012345678%00", "/public/"])(
    "returns “List not available” for %s",
    async (path, { app }) => {
      const { text } = await request(app).get(path).accept(format).expect(404);

      expect(text).toContain("List not available");
    },
  );

  it.for([
    ["a revocation", (client, { sharePath }) => client.delete(sharePath)],
    ["a pack deletion", (client, { pack }) => client.pushRecords(buildTombstone(pack))],
    ["a trip deletion", (client, { trip }) => client.pushRecords(buildTombstone(trip))],
    ["an account deletion", (client) => client.delete("/account")],
  ])("returns the 404 of an unknown slug after %s", async ([, endSharing], { app, client }) => {
    const sharedPack = await pushSharedPack(client);
    await request(app).get(sharedPack.publicPath).accept(format).expect(200);
    const expectedResponse = await request(app).get(UNKNOWN_PATH).accept(format);

    await endSharing(client, sharedPack);

    const response = await request(app).get(sharedPack.publicPath).accept(format).expect(404);
    expect(response.text).toBe(expectedResponse.text);
  });
});
