import { buildCatalogProduct, buildCatalogRoutes } from "@test/catalog";
import { openPath, pressButton, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const TENTS = [900, 1200, 1500, 1600, 1700].map((weightGrams) =>
  buildCatalogProduct({ weightGrams }),
);
const TARPS = [200, 300].map((weightGrams) =>
  buildCatalogProduct({ weightGrams, productType: "tarp", verified: false }),
);
const routes = buildCatalogRoutes([...TENTS, ...TARPS]);

function renderProduct(product, options = {}) {
  return renderApp({ path: `/products/${product.id}`, routes, ...options });
}

describe("Product Detail", () => {
  it.each([
    ["300 g (25%) lighter than median", TENTS[0]],
    ["Same weight as median", TENTS[1]],
    ["300 g (25%) heavier than median", TENTS[2]],
    ["600 g (40%) lighter than type median", TENTS[0]],
    ["Verified", TENTS[0]],
  ])("shows %j", async (expectedText, product) => {
    await renderProduct(product);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the difference in the user's units", async () => {
    await renderProduct(TENTS[0], { unitPref: "imperial" });

    expect(screen.getByText("10.6 oz (25%) lighter than median")).toBeOnTheScreen();
  });

  it("does not tag an unverified product", async () => {
    await renderProduct(TARPS[0]);

    expect(screen.getByText("Tarp")).toBeOnTheScreen();
    expect(screen.queryByText("Verified")).toBeNull();
  });

  it("adds the product to the wishlist", async () => {
    const { memoryApi } = await renderProduct(TENTS[0]);

    await pressButton("Add to wishlist");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([{ isWishlist: true }]);
  });

  it("says that an unknown product is not found", async () => {
    await renderProduct(buildCatalogProduct());

    expect(screen.getByText("Product not found")).toBeOnTheScreen();
  });
});

describe("Product Detail offline", () => {
  async function renderCachedProduct() {
    const { memoryApi } = await renderApp({ path: "/research", routes });
    memoryApi.isReachable = false;
    await openPath(`/products/${TENTS[0].id}`);
  }

  it("compares the product with the cached median", async () => {
    await renderCachedProduct();

    expect(screen.getByText("300 g (25%) lighter than median")).toBeOnTheScreen();
  });

  it("adds the product to the closet", async () => {
    await renderCachedProduct();

    await pressButton("Add to closet");

    expect(screen.getByText("This is in your closet")).toBeOnTheScreen();
  });
});
