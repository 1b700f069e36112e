import { groupByCategory } from "@tareline/core";
import type {
  CatalogPage,
  CatalogProduct,
  CategoryStatsResponse,
  ProductDetail,
} from "@/api/schema.generated";

export function buildCatalogProduct(overrides = {}): CatalogProduct {
  return {
    id: crypto.randomUUID(),
    brand: "Tern",
    product: "Cirrus 2",
    category: "shelter",
    productType: "tent_2p",
    weightGrams: 900,
    priceCents: null,
    currency: null,
    specs: {},
    verified: true,
    manufacturerUrl: null,
    ...overrides,
  };
}

function buildWeightStat(sortedProducts) {
  const middleIndex = (sortedProducts.length - 1) / 2;
  const lowerGrams = sortedProducts[Math.floor(middleIndex)].weightGrams;
  const upperGrams = sortedProducts[Math.ceil(middleIndex)].weightGrams;
  return { medianGrams: (lowerGrams + upperGrams) / 2, count: sortedProducts.length };
}

function buildTypeStat(sortedProducts, productType) {
  return buildWeightStat(sortedProducts.filter((product) => product.productType === productType));
}

function buildPage(sortedProducts, { q = "", sort, limit = 50, cursor = "0" }): CatalogPage {
  const matches = sortedProducts.filter(({ brand, product }) =>
    `${brand} ${product}`.toLowerCase().includes(q.toLowerCase()),
  );
  if (sort === "verified") matches.sort((left, right) => right.verified - left.verified);
  const endIndex = Number(cursor) + limit;
  return {
    products: matches.slice(Number(cursor), endIndex),
    nextCursor: endIndex < matches.length ? String(endIndex) : null,
    totalCount: matches.length,
  };
}

function buildStats(sortedProducts): CategoryStatsResponse {
  return {
    categories: groupByCategory(sortedProducts).map(({ category, items }) => ({
      category,
      ...buildWeightStat(items),
      productTypes: [...new Set(items.map((item) => item.productType))].map((productType) => ({
        productType,
        ...buildTypeStat(items, productType),
      })),
    })),
  };
}

function buildDetail(sortedProducts, product): ProductDetail {
  const peers = sortedProducts.filter(({ category }) => category === product.category);
  const typeStat = buildTypeStat(peers, product.productType);
  return {
    ...product,
    categoryStat: buildWeightStat(peers),
    typeStat: typeStat.count >= 5 ? typeStat : null,
    weightDistribution: [
      { minGrams: peers[0].weightGrams, maxGrams: peers.at(-1).weightGrams, count: peers.length },
    ],
  };
}

/** Returns handlers that serve `products`, for the `routes` option of `renderApp`. */
export function buildCatalogRoutes(products: CatalogProduct[]) {
  const sortedProducts = [...products].sort((left, right) => left.weightGrams - right.weightGrams);
  return {
    "GET /catalog": ({ params }) => buildPage(sortedProducts, params),
    "GET /categories/stats": () => buildStats(sortedProducts),
    ...Object.fromEntries(
      products.map((product) => [
        `GET /catalog/${product.id}`,
        () => buildDetail(sortedProducts, product),
      ]),
    ),
  };
}
