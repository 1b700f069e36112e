import { renderImport } from "@test/importScreen";
import { pressButton, pressControl, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

async function changeMapping(rowName, optionName) {
  await pressButton(/Columns and categories/);
  await pressButton(rowName);
  await pressControl("radio", optionName);
  await pressButton("Done");
}

describe("a question", () => {
  it("applies the chosen unit", async () => {
    await renderImport("Item,Weight\nTent,32");

    await pressButton("Ounces");

    expect(screen.getByRole("checkbox")).toHaveTextContent(/907 g/);
  });

  it("applies the chosen decimal mark", async () => {
    await renderImport("Item;Weight (kg)\nTent;1,200");

    await pressButton("Comma");

    expect(screen.getByRole("checkbox")).toHaveTextContent(/1.20 kg/);
  });

  it("is asked again for the next file", async () => {
    await renderImport("Item,Weight\nTent,32");
    await pressButton("Ounces");

    await pressButton("Choose another file");

    expect(screen.getByText("Choose the unit")).toBeOnTheScreen();
  });
});

describe("Columns and categories", () => {
  it("moves a field to another column", async () => {
    await renderImport("Item,Nickname,Weight (g)\nTent,Palace,720");

    await changeMapping("Nickname", "Item name");

    expect(screen.getByRole("checkbox", { name: "Palace" })).toBeOnTheScreen();
  });

  it("changes the unit after it was chosen", async () => {
    await renderImport("Item,Weight\nTent,32");
    await pressButton("Ounces");

    await changeMapping("Weight unit", "Grams");

    expect(screen.getByRole("checkbox")).toHaveTextContent(/32 g/);
  });

  it("remaps a category", async () => {
    const { memoryApi } = await renderImport("Item,Category,Weight (g)\nKazoo,Whimsy,20");

    await changeMapping("Other", "Electronics");
    await pressButton("Import 1 item");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([{ category: "electronics" }]);
  });

  it("reads the first row as data when the header is switched off", async () => {
    await renderImport("Tent,heavy\nStove,70 g\nPot,120 g");

    await pressButton(/Columns and categories/);
    await pressControl("switch", /Header row/);
    await pressButton("Done");

    expect(screen.getByText("Row 1 · Tent")).toBeOnTheScreen();
  });

  it("redirects to the first step without a file", async () => {
    await renderApp({ path: "/import/mapping" });

    expect(screen.getByText("Bring your gear list")).toBeOnTheScreen();
  });
});
