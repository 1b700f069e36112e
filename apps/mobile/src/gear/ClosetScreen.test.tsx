import { buildGearItem } from "@tareline/core/test";
import { throwErrorResponse } from "@test/memoryApi";
import { fillFields, pressButton, pressControl, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const records = [
  buildGearItem({ product: "Ridge tent", weightGrams: 1200 }),
  buildGearItem({ product: "Footprint", weightGrams: 150 }),
  buildGearItem({ product: "Kajka", brand: "Fjällräven", category: "pack" }),
  buildGearItem({
    product: "Tarp",
    isWishlist: true,
    weightGrams: 240,
    priceCents: 19_900,
    currency: "USD",
  }),
];

function listProducts() {
  return screen
    .queryAllByText(/^(Ridge tent|Footprint|Kajka|Tarp)$/)
    .map((text) => text.props.children);
}

describe("Closet", () => {
  it("shows the empty state of a new account", async () => {
    await renderApp();

    expect(screen.getByText("No gear yet")).toBeOnTheScreen();
  });

  it("shows a skeleton during the first pull", async () => {
    await renderApp({ routes: { "GET /sync": () => new Promise(() => {}) } });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("offers a retry when the first pull fails", async () => {
    await renderApp({ routes: { "GET /sync": () => throwErrorResponse("internal_error") } });

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("shows each category's count and subtotal", async () => {
    await renderApp({ records });

    expect(screen.getByText("2 · 1.35 kg")).toBeOnTheScreen();
  });

  it("searches without regard to case and accents", async () => {
    await renderApp({ records });

    await fillFields({ "Search your gear": "FJALLRAVEN" });

    expect(listProducts()).toEqual(["Kajka"]);
  });

  it("filters by category", async () => {
    await renderApp({ records });

    await pressControl("checkbox", "Pack");

    expect(listProducts()).toEqual(["Kajka"]);
  });

  it("shows the wishlist's weight and cost", async () => {
    await renderApp({ records });

    await pressControl("radio", "Wishlist");

    expect(screen.getByText("1 item · 240 g · $199")).toBeOnTheScreen();
  });

  it("starts a new item on the wishlist while the wishlist is shown", async () => {
    await renderApp({ records });
    await pressControl("radio", "Wishlist");

    await pressButton("New item");

    expect(screen.getByRole("switch", { name: "Wishlist" })).toBeChecked();
  });
});
