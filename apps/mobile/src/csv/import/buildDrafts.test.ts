import { buildGearItem } from "@tareline/core/test";
import { importCsv, readFixture } from "@test/csvImport";
import { getLineId } from "@/store/lineId";

const TENT_CSV = "name,g,qty\nTent,900,1";

it("creates only gear unless a pack is requested", () => {
  expect(importCsv(TENT_CSV)).toMatchObject([{ type: "gearItem", product: "Tent" }]);
});

it.each([
  ["Sierra_loop.CSV", "Sierra loop"],
  [".csv", "Imported list"],
])("names the trip and the pack after %s", (fileName, name) => {
  const [, trip, pack] = importCsv(TENT_CSV, { shouldCreatePack: true, fileName });

  expect([trip, pack]).toMatchObject([
    { type: "trip", name, startDate: "2027-07-01", endDate: "2027-07-01" },
    { type: "pack", name, tripId: trip.id },
  ]);
});

it("adds rows with a quantity of 0 to the closet only", () => {
  const drafts = importCsv(readFixture("lighterpack-quantities.csv"), { shouldCreatePack: true });

  expect(drafts.filter((draft) => draft.type === "gearItem")).toHaveLength(13);
  expect(drafts.filter((draft) => draft.type === "packItem")).toHaveLength(10);
});

it("adds a row that is already in the closet to the pack only", () => {
  const tent = buildGearItem({ brand: "", product: "Tent", weightGrams: 900 });
  const drafts = importCsv(TENT_CSV, { shouldCreatePack: true, closetItems: [tent] });

  expect(drafts).toMatchObject([
    { type: "trip" },
    { type: "pack" },
    { type: "packItem", id: getLineId(drafts[1].id, tent.id), gearItemId: tent.id },
  ]);
});

it.each([
  ["20", "EUR", "EUR"],
  ["$20", "CAD", "CAD"],
  ["$20", "EUR", "USD"],
  ["", "EUR", null],
])(
  "gives the price %j, with the default %s, the currency %s",
  (price, defaultCurrency, currency) => {
    expect(importCsv(`name,g,price\nPot,80,${price}`, { defaultCurrency })).toMatchObject([
      { currency },
    ]);
  },
);
