import { describe, expect } from "vitest";
import { it } from "./support/seededFixtures";

async function searchProducts(client, q, filters = {}) {
  const response = await client
    .get("/catalog")
    .query({ q, ...filters })
    .expect(200);
  return response.body.products.map(({ product }) => product);
}

describe("GET /catalog?q=", () => {
  it.for([
    ["case", "BIG AGNES copper spur", "Copper Spur UL2"],
    ["accents", "pétzl bindí", "Bindi"],
    ["added punctuation", "neoair x-lite", "NeoAir XLite NXT (Regular)"],
    ["missing punctuation", "thermarest z seat", "Z Seat"],
    ["an added space", "jet boil stash", "Stash"],
    ["a missing space", "copperspur ul2", "Copper Spur UL2"],
    ["word order", "58 exos osprey", "Exos 58"],
    ["an incomplete word", "sawyer sque", "Squeeze"],
    ["a missing letter", "ula circut", "Circuit"],
    ["an added letter", "ula circuite", "Circuit"],
    ["a substituted letter", "catadyn befree", "BeFree (1L)"],
    ["transposed letters", "ospery exos", "Exos 58"],
    ["a spelling variant", "hyperlight southwest", "Southwest 55"],
    ["brand initials", "hmg southwest", "Southwest 55"],
    ["a product type", "nitecore powerbank", "NB Air"],
    ["a spec", "zpacks 2 person", "Duplex Lite"],
  ])("matches with %s", async ([_description, query, expectedProduct], { client }) => {
    expect(await searchProducts(client, query)).toContain(expectedProduct);
  });

  it("requires every word to match", async ({ client }) => {
    expect(await searchProducts(client, "toaks 650")).toEqual(["Ultralight Titanium 650 ml Pot"]);
  });

  it("does not treat another number as a typo", async ({ client }) => {
    expect(await searchProducts(client, "nitecore nb30000")).toEqual([]);
  });

  it("does not add similar words to an exact match", async ({ client }) => {
    expect(await searchProducts(client, "spork")).not.toContain("Spark (45°F)");
  });

  it("combines with the category filter", async ({ client }) => {
    expect(await searchProducts(client, "zpacks", { category: "first_aid" })).toEqual([
      "Tick Remover",
    ]);
  });

  it.for(["%", "_", "%_%", "'\\:*|!(", "\0"])("treats %j as text", async (query, { client }) => {
    expect(await searchProducts(client, query)).toEqual([]);
  });

  it("accepts a word that normalization expands past the lexeme limit", async ({ client }) => {
    expect(await searchProducts(client, "㌀".repeat(200))).toEqual([]);
  });

  it("ignores a blank query", async ({ client }) => {
    expect(await searchProducts(client, " ", { limit: 3 })).toHaveLength(3);
  });

  it("rejects a query of more than 200 characters", async ({ client }) => {
    expect((await client.get(`/catalog?q=${"a".repeat(201)}`)).status).toBe(400);
  });
});
