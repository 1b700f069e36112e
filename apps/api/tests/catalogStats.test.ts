import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { buildWeightHistogram } from "../src/services/catalog/histogram";
import { seedReferenceData } from "../src/services/seed/referenceData";
import { it } from "./support/fixtures";
import { buildSeedProducts } from "./support/referenceData";

async function getCategoryStats(client) {
  return (await client.get("/categories/stats").expect(200)).body.categories;
}

async function getLightestTent(client) {
  const { body: page } = await client.get("/catalog?productType=tent_2p");
  return (await client.get(`/catalog/${page.products[0].id}`).expect(200)).body;
}

const STAKES = buildSeedProducts([8, 10], { productType: "tent_stake" });
const POTS = buildSeedProducts([80], { category: "cook", productType: "pot" });

describe("GET /categories/stats", () => {
  it("takes the middle weight of an odd count as the median", async ({ db, client }) => {
    await seedReferenceData(db, { products: buildSeedProducts([900, 5000, 1200]) });

    expect(await getCategoryStats(client)).toMatchObject([{ medianGrams: 1200, count: 3 }]);
  });

  it("averages the two middle weights of an even count", async ({ db, client }) => {
    await seedReferenceData(db, { products: buildSeedProducts([900, 5000, 1201, 1000]) });

    expect(await getCategoryStats(client)).toMatchObject([{ medianGrams: 1100.5, count: 4 }]);
  });

  it("lists the product types of each category", async ({ db, client }) => {
    await seedReferenceData(db, { products: [...POTS, ...STAKES] });

    expect(await getCategoryStats(client)).toMatchObject([
      {
        category: "shelter",
        productTypes: [{ productType: "tent_stake", count: 2, medianGrams: 9 }],
      },
      { category: "cook", productTypes: [{ productType: "pot", count: 1, medianGrams: 80 }] },
    ]);
  });
});

describe("GET /catalog/:id", () => {
  it("returns the median of the product's category", async ({ db, client }) => {
    await seedReferenceData(db, { products: [...POTS, ...buildSeedProducts([900, 1200, 1500])] });

    expect(await getLightestTent(client)).toMatchObject({
      weightGrams: 900,
      categoryStat: { medianGrams: 1200, count: 3 },
    });
  });

  it("returns the median of a type with five products", async ({ db, client }) => {
    const tents = buildSeedProducts([500, 600, 700, 800, 900]);
    await seedReferenceData(db, { products: [...STAKES, ...tents] });

    expect((await getLightestTent(client)).typeStat).toEqual({ medianGrams: 700, count: 5 });
  });

  it("returns no median for a type with four products", async ({ db, client }) => {
    const tents = buildSeedProducts([500, 600, 700, 800]);
    await seedReferenceData(db, { products: [...STAKES, ...tents] });

    expect((await getLightestTent(client)).typeStat).toBeNull();
  });

  it("returns the category's histogram on a square-root scale", async ({ db, client }) => {
    await seedReferenceData(db, {
      products: [...POTS, ...buildSeedProducts([100, 399, 400, 1600])],
    });

    expect((await getLightestTent(client)).weightDistribution).toEqual([
      { minGrams: 100, maxGrams: 400, count: 2 },
      { minGrams: 400, maxGrams: 900, count: 1 },
      { minGrams: 900, maxGrams: 1600, count: 1 },
    ]);
  });

  it("responds with 404 to an unknown id", async ({ client }) => {
    expect((await client.get(`/catalog/${randomUUID()}`)).status).toBe(404);
  });
});

describe("buildWeightHistogram", () => {
  it("puts equal weights in one bin", () => {
    expect(buildWeightHistogram([50, 50, 50])).toEqual([{ minGrams: 50, maxGrams: 50, count: 3 }]);
  });

  it("leaves no empty bins before an outlier", () => {
    const weights = [...Array.from({ length: 100 }, (_, index) => 100 + index * 10), 40_000];

    expect(buildWeightHistogram(weights).map((bin) => bin.count)).not.toContain(0);
  });
});
