import { buildGearItem } from "@tareline/core/test";
import { buildCatalogProduct, buildCatalogRoutes } from "@test/catalog";
import { throwErrorResponse } from "@test/memoryApi";
import { createMemoryStorage } from "@test/memoryStorage";
import {
  advanceTime,
  advanceToNextSync,
  fillFields,
  openPath,
  pressButton,
  pressControl,
  renderApp,
} from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

const CIRRUS = buildCatalogProduct();
const routes = buildCatalogRoutes([
  buildCatalogProduct({ product: "Basin 3", productType: "tent_3p", weightGrams: 1500 }),
  CIRRUS,
  buildCatalogProduct({ product: "Halo", category: "sleep", productType: "quilt" }),
]);
const path = "/research";

function listEntryTitles() {
  return screen
    .queryAllByText(/^(Cirrus 2|Basin 3|Halo|Median · .*)$/)
    .map((element) => element.props.children);
}

describe("browsing", () => {
  it("lists a category lightest first, around its median", async () => {
    await renderApp({ path, routes });

    expect(listEntryTitles()).toEqual(["Cirrus 2", "Median · 1.20 kg", "Basin 3"]);
  });

  it("filters by type", async () => {
    await renderApp({ path, routes });

    await pressButton("Type, All types");
    await pressControl("radio", /Three-person tent/);

    expect(listEntryTitles()).toEqual(["Basin 3"]);
  });

  it("searches every category", async () => {
    await renderApp({ path, routes });

    await fillFields({ "Search the catalog": "halo" });
    await advanceTime();

    expect(listEntryTitles()).toEqual(["Halo"]);
  });

  it("says that a category has no products", async () => {
    await renderApp({ path, routes });

    await pressControl("radio", "Food");

    expect(screen.getByText("No products here yet")).toBeOnTheScreen();
  });

  it("retries after a server error", async () => {
    const failingRoutes = { "GET /catalog": () => throwErrorResponse("internal_error") };
    const { memoryApi } = await renderApp({ path, routes: failingRoutes });
    Object.assign(memoryApi.routes, routes);

    await pressButton("Try again");

    expect(screen.getByText("25% lighter")).toBeOnTheScreen();
  });
});

describe("one-tap add", () => {
  it("creates one item for a double tap", async () => {
    const { memoryApi } = await renderApp({ path, routes });
    const addButton = screen.getByRole("button", { name: "Add Cirrus 2 to closet" });

    act(() => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });
    await advanceTime();

    expect(memoryApi.listRecords("gearItem")).toMatchObject([{ catalogId: CIRRUS.id }]);
  });

  it("marks a product that the user owns", async () => {
    await renderApp({ path, routes, records: [buildGearItem({ catalogId: CIRRUS.id })] });

    expect(screen.getByRole("button", { name: /^Cirrus 2/ })).toHaveTextContent(/In closet/);
  });

  it("deletes the new item on Undo", async () => {
    const { memoryApi } = await renderApp({ path, routes });
    await pressButton("Add Cirrus 2 to closet");

    await pressButton("Undo");

    expect(memoryApi.listRecords("gearItem")).toEqual([]);
  });

  it("returns a moved item to the wishlist on Undo", async () => {
    const records = [buildGearItem({ catalogId: CIRRUS.id, isWishlist: true })];
    const { memoryApi } = await renderApp({ path, routes, records });
    await pressButton("Add Cirrus 2 to closet");

    await pressButton("Undo");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([{ isWishlist: true }]);
  });
});

describe("offline", () => {
  async function renderOfflineResearch(services) {
    const { memoryApi } = await renderApp({ routes, services });
    memoryApi.isReachable = false;
    await openPath(path);
    return memoryApi;
  }

  it("needs a connection if nothing is cached", async () => {
    await renderOfflineResearch();

    expect(screen.getByText("Research needs a connection")).toBeOnTheScreen();
  });

  it("loads after the next successful sync", async () => {
    const memoryApi = await renderOfflineResearch();

    memoryApi.isReachable = true;
    await advanceToNextSync();
    await advanceTime();

    expect(screen.getByText("Cirrus 2")).toBeOnTheScreen();
  });

  it("shows the cached catalog after a restart", async () => {
    const services = { keyValueStorage: createMemoryStorage() };
    await renderApp({ path, routes, services });
    await advanceTime();
    screen.unmount();

    await renderOfflineResearch(services);

    expect(listEntryTitles()).toEqual(["Cirrus 2", "Median · 1.20 kg", "Basin 3"]);
  });

  it("searches the cached catalog", async () => {
    const { memoryApi } = await renderApp({ path, routes });
    memoryApi.isReachable = false;

    await fillFields({ "Search the catalog": "halo" });
    await advanceTime();

    expect(listEntryTitles()).toEqual(["Halo"]);
  });

  it("replaces an unreadable cache", async () => {
    // Outside production, the persistence library logs that it discards the value.
    for (const method of ["warn", "error"]) jest.spyOn(console, method).mockImplementation();
    const keyValueStorage = createMemoryStorage();
    await keyValueStorage.setItem("queryCache", '{"buster":');

    await renderApp({ path, routes, services: { keyValueStorage } });
    await advanceTime();

    expect(await keyValueStorage.getItem("queryCache")).toContain("Cirrus 2");
  });
});
