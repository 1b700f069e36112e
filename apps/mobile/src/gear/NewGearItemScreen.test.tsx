import { fillFields, pressButton, pressControl, renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const path = "/items/new";

describe("New item", () => {
  it("suggests a category from the product's name", async () => {
    await renderApp({ path });

    await fillFields({ Product: "Tent stakes" });

    expect(screen.getByRole("radio", { name: "Shelter" })).toBeChecked();
  });

  it("keeps the category that the user chose", async () => {
    await renderApp({ path });
    await pressControl("radio", "Pack");

    await fillFields({ Product: "Tent stakes" });

    expect(screen.getByRole("radio", { name: "Pack" })).toBeChecked();
  });

  it("stores ounces as grams", async () => {
    const { memoryApi } = await renderApp({ path, unitPref: "imperial" });

    await fillFields({ Product: "Stove", "Weight (oz)": "2" });
    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([{ weightGrams: 56.699 }]);
  });

  it("stores a price in cents, with the currency that the field shows", async () => {
    const { memoryApi } = await renderApp({ path });

    await fillFields({ Product: "Stove", "Weight (g)": "70", Price: "19,99" });
    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([
      { priceCents: 1999, currency: "USD" },
    ]);
  });

  it("shows every error beside its field", async () => {
    await renderApp({ path });

    await fillFields({ "Weight (g)": "50001", Price: "free" });
    await pressButton("Save");

    expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
      "Enter a brand or a product",
      "Enter a weight from 0 to 50,000 g",
      "Enter a price from 0 to 100,000",
    ]);
  });

  it("creates one item for a double tap on Save", async () => {
    const { memoryApi } = await renderApp({ path });
    await fillFields({ Product: "Stove", "Weight (g)": "70" });

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toHaveLength(1);
  });
});
