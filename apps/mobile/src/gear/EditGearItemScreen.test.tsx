import {
  buildEdit,
  buildGearItem,
  buildKit,
  buildKitItem,
  buildPack,
  buildPackItem,
  buildTombstone,
  buildTrip,
} from "@tareline/core/test";
import { advanceToNextSync, fillFields, pressButton, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const tent = buildGearItem({ weightGrams: 1200 });
const trip = buildTrip({ name: "Sierra loop" });
const pack = buildPack(trip, { name: "Comfort" });
const kit = buildKit({ name: "Camp" });
const records = [tent, trip, pack, kit, buildPackItem(pack, tent), buildKitItem(kit, tent)];
const path = `/items/${tent.id}`;

describe("Item Edit", () => {
  it("keeps the exact grams when only the notes change in imperial", async () => {
    const { memoryApi } = await renderApp({ records, path, unitPref: "imperial" });

    await fillFields({ Notes: "Seam sealed" });
    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([
      { notes: "Seam sealed", weightGrams: 1200 },
    ]);
  });

  it("keeps a field that another device changed while the form was open", async () => {
    const { memoryApi } = await renderApp({ records, path });
    await fillFields({ Notes: "Seam sealed" });
    memoryApi.storeRecord(buildEdit(tent, { weightGrams: 1150 }));
    await advanceToNextSync();

    await pressButton("Save");

    expect(memoryApi.listRecords("gearItem")).toMatchObject([
      { notes: "Seam sealed", weightGrams: 1150 },
    ]);
  });

  it("asks before leaving with unsaved changes", async () => {
    await renderApp({ records, path });
    await fillFields({ Notes: "Seam sealed" });

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("names the affected packs and kits before a deletion", async () => {
    await renderApp({ records, path });

    await pressButton("Delete item");

    expect(screen.getByText(/from: Comfort \(Sierra loop\), Camp \(Kit\)/)).toBeOnTheScreen();
  });

  it("removes a deleted item from its packs and kits", async () => {
    const { memoryApi } = await renderApp({ records, path });

    await pressButton("Delete item");
    await pressButton("Delete item");

    expect(["gearItem", "packItem", "kitItem"].flatMap(memoryApi.listRecords)).toEqual([]);
  });

  it("closes when another device deletes the item", async () => {
    const { memoryApi } = await renderApp({ records, path });
    await fillFields({ Notes: "Seam sealed" });

    memoryApi.storeRecord(buildTombstone(tent));
    await advanceToNextSync();

    expect(screen).toHavePathname("/");
  });
});
