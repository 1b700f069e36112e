import request from "supertest";
import { describe, expect } from "vitest";
import { seedReferenceData } from "../src/services/seed/referenceData";
import { it } from "./support/fixtures";
import { buildSeedProduct, buildSeedProducts } from "./support/referenceData";

async function getPage(client, query = {}) {
  return (await client.get("/catalog").query(query).expect(200)).body;
}

async function listAllProducts(client, query) {
  const products = [];
  let cursor: string | undefined;
  do {
    const page = await getPage(client, { ...query, cursor });
    products.push(...page.products);
    cursor = page.nextCursor;
  } while (cursor);
  return products;
}

async function listWeights(client, query) {
  return (await listAllProducts(client, query)).map((product) => product.weightGrams);
}

describe("GET /catalog", () => {
  it("returns the fields of a product", async ({ db, client }) => {
    const product = buildSeedProduct({
      priceCents: 54_900,
      currency: "USD",
      specs: { rValue: 4.5 },
    });
    await seedReferenceData(db, { products: [product] });

    expect(await getPage(client)).toEqual({
      products: [{ ...product, id: expect.any(String) }],
      nextCursor: null,
      totalCount: 1,
    });
  });

  it("lists one category, lightest first", async ({ db, client }) => {
    const products = [
      ...buildSeedProducts([900, 80, 1200]),
      buildSeedProduct({ category: "cook" }),
    ];
    await seedReferenceData(db, { products });

    expect(await listWeights(client, { category: "shelter" })).toEqual([80, 900, 1200]);
  });

  it("filters by product type", async ({ db, client }) => {
    const tarp = buildSeedProduct({ productType: "tarp", weightGrams: 240 });
    await seedReferenceData(db, { products: [tarp, buildSeedProduct()] });

    expect(await listWeights(client, { productType: "tarp" })).toEqual([240]);
  });

  it.for(["weight", "verified"])(
    "pages across equal weights with sort=%s",
    async (sort, { db, client }) => {
      const products = buildSeedProducts([0.1, 0.1, 0.1, 0.1, 0.1, 500, 500]);
      await seedReferenceData(db, { products });

      const listedProducts = await listAllProducts(client, { sort, limit: 2 });

      expect(listedProducts.map(({ product }) => product).sort()).toEqual(
        products.map(({ product }) => product).sort(),
      );
    },
  );

  it("lists verified products first with sort=verified", async ({ db, client }) => {
    const products = [
      ...buildSeedProducts([200, 100], { verified: false }),
      ...buildSeedProducts([900, 800]),
    ];
    await seedReferenceData(db, { products });

    expect(await listWeights(client, { sort: "verified", limit: 1 })).toEqual([800, 900, 100, 200]);
  });

  it("counts all matching products on a later page", async ({ db, client }) => {
    const products = [...buildSeedProducts([1, 2, 3]), buildSeedProduct({ category: "cook" })];
    await seedReferenceData(db, { products });
    const { nextCursor } = await getPage(client, { category: "shelter", limit: 2 });

    const page = await getPage(client, { category: "shelter", cursor: nextCursor });

    expect(page.totalCount).toBe(3);
  });

  it("has no cursor after a full last page", async ({ db, client }) => {
    await seedReferenceData(db, { products: buildSeedProducts([1, 2]) });

    expect((await getPage(client, { limit: 2 })).nextCursor).toBeNull();
  });

  it.for([
    "category=tents",
    "sort=price",
    "limit=0",
    "limit=1001",
    "cursor=true_1_x",
    "productType=%00",
  ])("rejects %s", async (query, { client }) => {
    expect((await client.get(`/catalog?${query}`)).status).toBe(400);
  });

  it("requires a session", async ({ app }) => {
    expect((await request(app).get("/catalog")).status).toBe(401);
  });
});
