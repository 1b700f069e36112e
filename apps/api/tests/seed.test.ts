import { describe, expect } from "vitest";
import { catalogProducts } from "../src/db/schema/referenceData";
import { seedReferenceData } from "../src/services/seed/referenceData";
import { it } from "./support/fixtures";
import { buildSeedProduct, buildSeedTrail } from "./support/referenceData";

const TENT = buildSeedProduct({ product: "Ridge tent" });
const TARP = buildSeedProduct({ product: "Flat tarp" });

describe("seedReferenceData", () => {
  it("keeps a product's id when its weight and row index change", async ({ db }) => {
    await seedReferenceData(db, { products: [TENT] });
    const [{ id }] = await db.select().from(catalogProducts);

    await seedReferenceData(db, { products: [TARP, { ...TENT, weightGrams: 999 }] });

    expect(await db.select().from(catalogProducts)).toContainEqual(
      expect.objectContaining({ id, weightGrams: 999 }),
    );
  });

  it("removes a product that the data no longer has", async ({ db }) => {
    await seedReferenceData(db, { products: [TENT, TARP] });

    await seedReferenceData(db, { products: [TARP] });

    expect(await db.select().from(catalogProducts)).toMatchObject([TARP]);
  });

  it("changes nothing when a later insert fails", async ({ db }) => {
    await seedReferenceData(db, { products: [TENT] });
    const invalidData = { products: [TARP], trails: [buildSeedTrail({ distanceKm: -1 })] };

    await expect(seedReferenceData(db, invalidData)).rejects.toThrow();

    expect(await db.select().from(catalogProducts)).toMatchObject([TENT]);
  });

  it("can run concurrently", async ({ db }) => {
    const data = { products: [TENT, TARP] };

    await Promise.all([seedReferenceData(db, data), seedReferenceData(db, data)]);

    expect(await db.$count(catalogProducts)).toBe(2);
  });
});
