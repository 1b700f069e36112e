import { buildGearItem } from "@tareline/core/test";
import { buildCatalogProduct, buildCatalogRoutes } from "@test/catalog";
import { advanceTime, fillFields, pressButton, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const CIRRUS = buildCatalogProduct({ weightGrams: 900 });
const routes = buildCatalogRoutes([
  CIRRUS,
  buildCatalogProduct({ product: "Cirrus 1", weightGrams: 700, verified: false }),
]);

function renderForm({ gearItem, ...options } = {}) {
  const records = gearItem ? [gearItem] : [];
  return renderApp({ path: `/items/${gearItem?.id ?? "new"}`, records, routes, ...options });
}

async function searchCatalog() {
  await pressButton("Fill from catalog");
  await fillFields({ "Search the catalog": "cirrus" });
  await advanceTime();
}

async function fillFromCatalog() {
  await searchCatalog();
  await pressButton(/Cirrus 2/);
}

describe("Fill from catalog", () => {
  it("lists verified products first", async () => {
    await renderForm();

    await searchCatalog();

    expect(screen.getAllByText(/^Cirrus/)[0]).toHaveTextContent("Cirrus 2");
  });

  it("keeps the notes that were typed before", async () => {
    const { memoryApi } = await renderForm();
    await fillFields({ Notes: "Green" });

    await fillFromCatalog();
    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([
      { product: "Cirrus 2", category: "shelter", catalogId: CIRRUS.id, notes: "Green" },
    ]);
  });

  it.each([
    ["a new item", undefined],
    ["an item that shows the same ounces", buildGearItem({ weightGrams: 900.097 })],
  ])("stores the exact grams in imperial for %s", async (_description, gearItem) => {
    const { memoryApi } = await renderForm({ gearItem, unitPref: "imperial" });

    await fillFromCatalog();
    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([{ weightGrams: 900 }]);
  });

  it("stores a weight that is typed after the fill", async () => {
    const { memoryApi } = await renderForm();
    await fillFromCatalog();

    await fillFields({ "Weight (g)": "934" });
    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([{ weightGrams: 934 }]);
  });

  it("clears catalogId when the brand and product are rewritten", async () => {
    const { memoryApi } = await renderForm({ gearItem: buildGearItem({ catalogId: CIRRUS.id }) });

    await fillFields({ Brand: "Emberware", Product: "Stove" });
    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([{ catalogId: null }]);
  });

  it("clears the errors of a failed save", async () => {
    await renderForm();
    await pressButton("Save");

    await fillFromCatalog();

    expect(screen.queryByText("Enter a brand or a product")).toBeNull();
  });

  it("asks before discarding the filled values", async () => {
    await renderForm();
    await fillFromCatalog();

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("needs a connection if nothing is cached", async () => {
    const { memoryApi } = await renderForm();
    memoryApi.isReachable = false;

    await searchCatalog();

    expect(screen.getByText("The catalog needs a connection")).toBeOnTheScreen();
  });
});
