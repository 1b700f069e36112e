import { randomUUID } from "node:crypto";

/** Builds a product for `seedReferenceData`. Its default name is unique. */
export function buildSeedProduct(overrides = {}) {
  return {
    brand: "Northfell",
    product: `Ridge ${randomUUID()}`,
    category: "shelter",
    productType: "tent_2p",
    weightGrams: 1200,
    priceCents: null,
    currency: null,
    specs: {},
    verified: true,
    manufacturerUrl: null,
    ...overrides,
  };
}

/** Builds one product for each of `weights`, in grams. */
export function buildSeedProducts(weights, overrides = {}) {
  return weights.map((weightGrams) => buildSeedProduct({ weightGrams, ...overrides }));
}

/** Builds a trail for `seedReferenceData`. */
export function buildSeedTrail(overrides = {}) {
  return {
    name: "Granite Basin Trail",
    aliases: [],
    region: "California",
    country: "US",
    distanceKm: 66.5,
    elevationGainM: 2300,
    terrain: "rough",
    monthlyTempMinC: [-10, -8, -6, -3, 0, 4, 8, 7, 3, -1, -4, -6],
    monthlyTempMaxC: [2, 4, 7, 10, 14, 20, 24, 23, 19, 14, 9, 6],
    isRoughEstimate: false,
    ...overrides,
  };
}
