import { buildGearItem, buildKit, buildKitItem } from "@tareline/core/test";
import { fillFields, pressButton, pressControl, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const kit = buildKit();
const stove = buildGearItem({ product: "Stove", weightGrams: 70 });
const pot = buildGearItem({ product: "Pot", weightGrams: 100 });

function renderEditor() {
  return renderApp({
    records: [kit, stove, pot, buildKitItem(kit, stove)],
    path: `/kits/${kit.id}`,
  });
}

describe("Kit Editor", () => {
  it("adds an item from the closet", async () => {
    await renderEditor();
    await pressButton("Add gear");

    await pressControl("checkbox", /Pot/);
    await pressButton("Add 1 item");

    expect(screen.getByLabelText("Total weight, 170 g")).toBeOnTheScreen();
  });

  it("adds a new item together with the selection", async () => {
    await renderEditor();
    await pressButton("Add gear");
    await pressControl("checkbox", /Pot/);
    await pressButton("New item");

    await fillFields({ Product: "Spork", "Weight (g)": "12" });
    await pressButton("Save");

    expect(screen.getByLabelText("Total weight, 182 g")).toBeOnTheScreen();
  });

  it("updates the total weight with the quantity", async () => {
    await renderEditor();

    await pressButton("Increase quantity of Stove");

    expect(screen.getByLabelText("Total weight, 140 g")).toBeOnTheScreen();
  });

  it("removes a line", async () => {
    await renderEditor();

    await pressButton(/^Stove/);
    await pressButton("Remove from kit");

    expect(screen.getByText("This kit is empty")).toBeOnTheScreen();
  });

  it("renames the kit", async () => {
    await renderEditor();
    await pressButton("More actions");
    await pressButton("Rename");

    await fillFields({ Name: "Kitchen" });
    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Kitchen" })).toBeOnTheScreen();
  });

  it("deletes the kit after a confirmation", async () => {
    const { memoryApi } = await renderEditor();

    await pressButton("More actions");
    await pressButton("Delete kit");
    await pressButton("Delete kit");

    expect(memoryApi.listRecords("kit")).toEqual([]);
  });
});
